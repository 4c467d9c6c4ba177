import { checkWritten, ignore } from './failures';
import { checkFileSize, decodeNote } from './fileFormat';
import { nameKey } from './fileNames';
import { NOTES, PREVIOUS, READY, SAVING, pathIn } from './folders';

/**
 * One note's file, previous version and record. Every method keeps the note whole wherever a crash
 * or an error stops it, and `settle` finishes what that left. Calls must not overlap.
 */
export class StoredNote {
  #files;
  #records;
  #storedRecord;
  #name;

  /** Whether the next save turns the file that it replaces into the previous version. */
  keepsOldFile = false;

  /** The newest saved text is the file `name` in `folder`. A note never saved has neither. */
  constructor({ files, noteRecords }, record, { folder, name, isRecorded } = {}) {
    this.#files = files;
    this.#records = noteRecords;
    this.#storedRecord = isRecorded ? record : null;
    this.record = record;
    this.folder = folder;
    this.name = name;
  }

  get name() {
    return this.#name;
  }

  set name(name) {
    this.#name = name;
    this.nameKey = name && nameKey(name);
  }

  update(changes) {
    this.record = { ...this.record, ...changes };
  }

  get hasUnstoredRecord() {
    return Boolean(this.name) && this.record !== this.#storedRecord;
  }

  async storeRecord() {
    if (!this.hasUnstoredRecord) return;
    const { record } = this;
    await this.#records.write(record);
    this.#storedRecord = record;
  }

  readBytes() {
    return this.#files.read(pathIn(this.folder, this.name));
  }

  /** `{ title, body, size }`, from no more than `limit` bytes. Rejects with the cause. */
  async read({ folder = this.folder, limit } = {}) {
    const path = pathIn(folder, this.name);
    const file = await this.#files.stat(path);
    if (!file) throw new Error('Its file is missing.');
    checkFileSize(file.size);
    const bytes = await this.#files.read(path, limit);
    return { ...decodeNote(bytes, this.name, { partial: file.size > limit }), size: file.size };
  }

  async hasPrevious() {
    return Boolean(this.folder && (await this.#files.stat(pathIn(PREVIOUS, this.name))));
  }

  /** The record goes first, so that the file is never without it. A failure frees the name again. */
  async saveNew(fileName, bytes) {
    await this.#files.remove(pathIn(PREVIOUS, fileName));
    this.name = fileName;
    this.update({ fileName });
    await this.storeRecord().catch(ignore);
    try {
      await this.save(bytes);
    } finally {
      if (!this.folder) {
        this.name = undefined;
        await this.#records.remove(this.record);
      }
    }
  }

  async save(bytes) {
    await this.settle();
    const saving = pathIn(SAVING, this.name);
    try {
      await this.#files.write(saving, bytes);
      checkWritten((await this.#files.stat(saving))?.size, bytes);
      await this.#files.move(saving, pathIn(READY, this.name));
    } catch (error) {
      await this.#files.remove(saving).catch(ignore);
      throw error;
    }
    this.folder = READY;
    await this.#finishSave();
  }

  async rename(pendingName) {
    // To iOS, a name that differs only in the order of its marks is this note's own.
    const isOwn = nameKey(pendingName) === this.nameKey;
    if (!isOwn) await this.#files.remove(pathIn(PREVIOUS, pendingName));
    this.update({ pendingName });
    await this.#finishRename();
  }

  async settle() {
    if (this.folder === READY) await this.#finishSave();
    if (this.record.pendingName) await this.#finishRename();
  }

  async remove() {
    await this.settle();
    if (this.folder) {
      await this.#files.remove(pathIn(PREVIOUS, this.name));
      await this.#files.remove(pathIn(NOTES, this.name));
    }
    await this.#records.remove(this.record);
  }

  async #moveIfThere(from, to, options) {
    if (await this.#files.stat(from)) await this.#files.move(from, to, options);
  }

  async #finishSave() {
    const file = pathIn(NOTES, this.name);
    if (this.keepsOldFile) {
      await this.#moveIfThere(file, pathIn(PREVIOUS, this.name), { overwrite: true });
      this.keepsOldFile = false;
    }
    await this.#files.move(pathIn(READY, this.name), file, { overwrite: true });
    this.folder = NOTES;
  }

  async #finishRename() {
    const { fileName, pendingName } = this.record;
    if (this.name !== pendingName) {
      try {
        // Without the pending name on record, a crash would part the file from its record.
        await this.storeRecord();
        await this.#files.move(pathIn(NOTES, fileName), pathIn(NOTES, pendingName));
      } catch (error) {
        // The old name still works, and a rename that cannot be made must not hold up saves.
        this.update({ pendingName: undefined });
        throw error;
      }
      this.name = pendingName;
    }
    await this.#moveIfThere(pathIn(PREVIOUS, fileName), pathIn(PREVIOUS, pendingName));
    this.update({ fileName: pendingName, pendingName: undefined });
  }
}
