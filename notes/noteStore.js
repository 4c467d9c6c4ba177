import { causeOf, ignore } from './failures';
import { checkFileSize, decodeNote, encodeNote } from './fileFormat';
import { freeFileName, nameKey } from './fileNames';
import { NOTES, PREVIOUS, pathIn } from './folders';
import { createListeners } from './listeners';
import { createNoteRecords } from './noteRecords';
import { recoverNotes } from './recovery';
import { StoredNote } from './storedNote';
import { OPENING_LENGTH } from './summaries';

// Counted from the first unsaved edit, so steady typing cannot put the save off. It leaves the
// write time to finish inside the 800 ms that a force-stop may cost.
const AUTOSAVE_MS = 700;

/** All notes, by id. Edits are taken at once; whatever touches storage waits in one queue. */
export const createNoteStore = ({ files, records, newId }, settings) => {
  const storage = { files, noteRecords: createNoteRecords({ records, settings, newId }) };
  const { subscribe, notify } = createListeners();
  const notes = new Map();
  const unsaved = new Map();
  const failures = new Map();
  const namesToCheck = new Set();
  let isRecovered = false;
  let startFailure = null;
  let isInBackground = false;
  let queue = Promise.resolve();
  let autosave = null;
  let list = null;

  const publish = () => {
    list = null;
    notify();
  };

  const enqueue = (task) => {
    const result = queue.then(task);
    queue = result.catch(ignore);
    return result;
  };

  const recover = async () => {
    if (isRecovered) return;
    for (const note of await recoverNotes(storage)) notes.set(note.record.id, note);
    isRecovered = true;
    startFailure = null;
    publish();
  };

  const withNote = (id, task) =>
    enqueue(async () => {
      const note = notes.get(id);
      if (!note) throw new Error('It has been deleted.');
      await note.settle().catch(ignore);
      return task(note);
    });

  const nameFor = async (note, title) => {
    // Until the folder has been listed, no name is known to be free.
    await recover();
    const taken = new Set();
    for (const other of notes.values()) {
      if (other === note || !other.folder) continue;
      taken.add(other.nameKey);
      if (other.record.pendingName) taken.add(nameKey(other.record.fileName));
    }
    for (;;) {
      const name = freeFileName(title, taken);
      const isOwn = note.folder && nameKey(name) === note.nameKey;
      if (isOwn || !(await files.stat(pathIn(NOTES, name)))) return name;
      taken.add(nameKey(name));
    }
  };

  const write = async (note, title, bytes) =>
    note.folder ? note.save(bytes) : note.saveNew(await nameFor(note, title), bytes);

  const saveText = async (note) => {
    const { id } = note.record;
    const text = unsaved.get(id);
    if (!text) return;
    note.update({ updatedAt: text.editedAt });
    try {
      await write(note, text.title, encodeNote(text));
      failures.delete(id);
      if (unsaved.get(id) === text) unsaved.delete(id);
    } catch (error) {
      failures.set(id, causeOf(error));
    }
    publish();
  };

  const saveAll = async () => {
    clearTimeout(autosave);
    autosave = null;
    for (const id of [...unsaved.keys()]) await saveText(notes.get(id));
    for (const note of [...notes.values()]) {
      if (note.hasUnstoredRecord) await note.storeRecord().catch(ignore);
    }
  };

  const flush = () => enqueue(saveAll);

  const saveSoon = () => {
    // Android stops timers in the background.
    if (isInBackground) flush();
    else autosave ??= setTimeout(flush, AUTOSAVE_MS);
  };

  /** `body` is a string or a rope. */
  const edit = (id, { title, body }) => {
    if (!notes.has(id)) return;
    const wasSaved = !unsaved.has(id);
    unsaved.set(id, { title, body, editedAt: Date.now() });
    namesToCheck.add(id);
    saveSoon();
    if (wasSaved) notify();
  };

  const readText = async (note, options) => {
    const text = unsaved.get(note.record.id);
    return text ? { title: text.title, body: String(text.body) } : note.read(options);
  };

  const followTitle = async (note) => {
    const { id } = note.record;
    if (unsaved.has(id)) return;
    await note.settle();
    const name = await nameFor(note, (await note.read({ limit: OPENING_LENGTH })).title);
    if (name !== note.name) await note.rename(name);
    if (!unsaved.has(id)) namesToCheck.delete(id);
  };

  const finishEdits = () =>
    enqueue(async () => {
      await saveAll();
      for (const id of [...namesToCheck]) await followTitle(notes.get(id)).catch(ignore);
      await saveAll();
      publish();
    });

  const newNote = (look) =>
    new StoredNote(storage, { ...storage.noteRecords.fresh(Date.now()), ...look });

  /** The note exists at once, even if the disk then refuses it. */
  const create = (text = { title: '', body: '' }, look = {}) => {
    const note = newNote(look);
    notes.set(note.record.id, note);
    edit(note.record.id, text);
    publish();
    flush();
    return note.record.id;
  };

  return {
    subscribe,
    create,
    edit,

    /** Saves all that is unsaved, now. A failure shows in `saveFailure`, and never rejects. */
    flush,

    /** Like `flush`, and then brings the edited notes' file names in line with their titles. */
    finishEdits,

    start: () =>
      enqueue(recover).catch((error) => {
        startFailure = causeOf(error);
        notify();
      }),

    isStarted: () => isRecovered,
    startFailure: () => startFailure,

    /** Leaving saves at once, and coming back retries what failed. */
    setInBackground(isIn) {
      isInBackground = isIn;
      flush();
    },

    /** The records, newest edit first. The same array until something changes. */
    list: () =>
      (list ??= Array.from(notes.values(), ({ record }) => record).sort(
        (a, b) => b.updatedAt - a.updatedAt,
      )),

    record: (id) => notes.get(id)?.record,
    isSaved: (id) => !unsaved.has(id),

    /** Why that note, or with no `id` any note, could not be saved. */
    saveFailure: (id) => (id ? failures.get(id) : failures.values().next().value),

    /** `{ title, body }`. Rejects with the cause if the file is no note. */
    read: (id) => withNote(id, readText),

    /** Like `read`, but the body may be only its start. */
    readOpening: (id) => withNote(id, (note) => readText(note, { limit: OPENING_LENGTH })),

    readBytes: (id) =>
      withNote(id, (note) => (unsaved.has(id) ? encodeNote(unsaved.get(id)) : note.readBytes())),

    /** Reads a note for editing: its next save keeps today's file as the previous version. */
    open: (id) =>
      withNote(id, async (note) => {
        const { title, body, size } = await readText(note);
        if (!unsaved.has(id)) note.keepsOldFile = body !== '';
        return { title, body, hasNoBytes: size === 0 };
      }),

    /** Saves first, since a pending save is about to make a previous version. */
    hasPrevious: (id) =>
      withNote(id, (note) => saveText(note).then(() => note.hasPrevious())).catch(() => false),

    readPrevious: (id) => withNote(id, (note) => note.read({ folder: PREVIOUS })),

    /** Sets `viewSize` or `direction`, which is no edit. */
    setLook(id, look) {
      notes.get(id)?.update(look);
      saveSoon();
    },

    async rename(id, title) {
      await withNote(id, async (note) => {
        const text = await readText(note);
        if (!unsaved.has(id)) note.keepsOldFile = false;
        if (text.title !== title) edit(id, { ...text, title });
      });
      await finishEdits();
    },

    remove: (id) =>
      withNote(id, async (note) => {
        await note.remove();
        for (const known of [notes, unsaved, failures, namesToCheck]) known.delete(id);
        publish();
      }),

    /** Copies a picked file in, byte for byte. Rejects with the cause, having added nothing. */
    async importFile({ name, size, read }) {
      checkFileSize(size);
      const bytes = await read();
      const { title } = decodeNote(bytes, name);
      await enqueue(async () => {
        const note = newNote();
        await write(note, title, bytes).catch((error) => {
          if (!note.folder) throw error;
        });
        notes.set(note.record.id, note);
        publish();
      });
    },
  };
};
