import { causeOf, checkWritten, ignore } from './failures';
import { freeFileName, nameKey, stemOf } from './fileNames';

/** Tries every file, and returns how many were `done`, and the name and cause of each `failed`. */
const tryEach = async (files, task, onProgress) => {
  const failed = [];
  for (const [index, file] of files.entries()) {
    onProgress({ finished: index, total: files.length });
    await task(file).catch((error) => failed.push({ name: file.name, cause: causeOf(error) }));
  }
  return { done: files.length - failed.length, failed };
};

/** Resolves to null if the user picks nothing. */
export const importNotes = async (store, pickers, onProgress = ignore) => {
  const picked = await pickers.pickFiles();
  return picked && tryEach(picked, store.importFile, onProgress);
};

/** Resolves to null if the user picks no folder. */
export const exportNotes = async (store, pickers, onProgress = ignore) => {
  const folder = await pickers.pickFolder();
  if (!folder) return null;
  const taken = new Set(folder.names.map(nameKey));

  // A note that has never been saved has no file name yet.
  const withName = async ({ id, fileName }) => ({
    id,
    name: store.isSaved(id) ? fileName : freeFileName((await store.read(id)).title, taken),
  });

  const exportNote = async ({ id, name }) => {
    const bytes = await store.readBytes(id);
    const freeName = freeFileName(stemOf(name), taken);
    taken.add(nameKey(freeName));
    const file = await folder.create(freeName);
    try {
      checkWritten(await file.write(bytes), bytes);
    } catch (error) {
      // Half a file would pass for a good copy.
      await file.remove().catch(ignore);
      throw error;
    }
  };

  return tryEach(await Promise.all(store.list().map(withName)), exportNote, onProgress);
};
