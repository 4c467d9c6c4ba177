import { ignore } from './failures';
import { nameKey } from './fileNames';
import { NOTES, READY, SAVING, pathIn } from './folders';
import { StoredNote } from './storedNote';

const emptySaving = async (files) => {
  for (const name of await files.list(SAVING)) await files.remove(pathIn(SAVING, name));
};

/** Maps each note's file name to the folder with its newest text. */
const locateFiles = async (files) => {
  const located = new Map();
  for (const name of await files.list(NOTES)) located.set(name, NOTES);
  for (const name of await files.list(READY)) {
    // No save is empty, but a power cut can leave one so.
    const path = pathIn(READY, name);
    if ((await files.stat(path)).size === 0) await files.remove(path);
    else located.set(name, READY);
  }
  return located;
};

const settle = async (note) => {
  // The crash may have come after the previous version was deleted to make way for the next.
  note.keepsOldFile = note.folder === READY && !(await note.hasPrevious());
  await note.settle();
};

// Where two records name one file, a finished one beats a half-renamed one, then the newer wins.
const byClaim = (a, b) =>
  Boolean(a.pendingName) - Boolean(b.pendingName) || (b.updatedAt ?? 0) - (a.updatedAt ?? 0);

/**
 * Finishes what the last run left half done, and squares the records with the folder.
 * Returns every note. Rejects, having dropped nothing, if the folder cannot be listed.
 */
export const recoverNotes = async (storage) => {
  const { files, noteRecords } = storage;
  const [unclaimed, records] = await Promise.all([
    locateFiles(files),
    noteRecords.readAll().catch(ignore),
    emptySaving(files).catch(ignore),
  ]);
  const listed = new Set(unclaimed.keys());
  const notes = [];
  const unsettled = [];

  const modifiedAt = async (name) => {
    const file = await files.stat(pathIn(unclaimed.get(name), name)).catch(ignore);
    return file?.modifiedAt ?? Date.now();
  };

  const fileOf = async ({ fileName, pendingName }) => {
    const names = [fileName, pendingName].filter(Boolean);
    const exact = names.find((name) => unclaimed.has(name));
    if (exact) return exact;
    for (const name of names.filter((other) => !listed.has(other))) {
      const respelt = [...listed].find((other) => nameKey(other) === nameKey(name));
      if (respelt) {
        const isSpokenFor = records.some((record) => record.fileName === respelt);
        if (unclaimed.has(respelt) && !isSpokenFor) return respelt;
      } else if (await files.stat(pathIn(NOTES, name)).catch(() => true)) {
        // Android lists a folder that it cannot read as empty.
        listed.add(name);
        unclaimed.set(name, NOTES);
        return name;
      }
    }
    return null;
  };

  const claim = (record, name, isRecorded) => {
    const note = new StoredNote(storage, record, { folder: unclaimed.get(name), name, isRecorded });
    notes.push(note);
    unclaimed.delete(name);
    return note;
  };

  for (const record of records?.sort(byClaim) ?? []) {
    const name = record.fileName && (await fileOf(record));
    if (!name) {
      await noteRecords.remove(record);
      continue;
    }
    const updatedAt = record.updatedAt ?? (await modifiedAt(name));
    const note = claim(record, name, true);
    if (name !== record.fileName && name !== record.pendingName) note.update({ fileName: name });
    if (updatedAt !== record.updatedAt) note.update({ updatedAt });
    if (note.record !== record || record.pendingName || note.folder === READY) unsettled.push(note);
  }

  const strays = [...unclaimed.keys()];
  const times = await Promise.all(strays.map(modifiedAt));
  // Records that could not be read may be there next time, so none are written over them now.
  strays.forEach((fileName, index) => {
    const record = { ...noteRecords.fresh(times[index]), fileName };
    unsettled.push(claim(record, fileName, !records));
  });

  for (const note of unsettled) {
    await settle(note).catch(ignore);
    await note.storeRecord().catch(ignore);
  }
  return notes;
};
