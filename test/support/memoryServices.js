import { createNoteStore } from '../../notes/noteStore';
import { createAppSettings } from '../../notes/settings';

export const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);

export const toText = (bytes) => Buffer.from(bytes).toString();

let ids = 0;

/** What outlasts a run of the app: files by path, and records by key. */
export const createDevice = (files = {}, records = {}) => ({
  files: new Map(Object.entries(files).map(([path, content]) => [path, toBytes(content)])),
  records: new Map(Object.entries(records)),
});

export const textsOn = ({ files }) =>
  Object.fromEntries([...files].map(([path, bytes]) => [path, toText(bytes)]));

/**
 * Files and records over a device. `before(step, path)` runs ahead of each step that the phone
 * would take. It may throw, or return 'short' to have a write stop halfway without a word.
 */
export const createStorage = (device, before = () => {}) => {
  const step =
    (name, action) =>
    async (...args) => {
      await null;
      before(name, args[0]);
      return action(...args);
    };

  const existing = (path) => {
    if (!device.files.has(path)) throw new Error(`No such file: ${path}`);
    return device.files.get(path);
  };

  const put = (path, bytes) => {
    if (toBytes(path.split('/')[1]).length > 255) throw new Error('File name too long');
    device.files.set(path, bytes);
  };

  return {
    newId: () => `id-${++ids}`,
    files: {
      list: step('list', (folder) =>
        [...device.files.keys()]
          .filter((path) => path.startsWith(`${folder}/`))
          .map((path) => path.split('/')[1]),
      ),
      stat: step('stat', (path) =>
        device.files.has(path) ? { size: existing(path).length, modifiedAt: 1000 } : null,
      ),
      read: step('read', (path, limit) => existing(path).slice(0, limit)),
      write: step('create', (path, bytes) => {
        put(path, bytes.slice(0, bytes.length / 2));
        if (before('write', path) !== 'short') put(path, bytes.slice());
      }),
      move: step('move', (from, to, { overwrite } = {}) => {
        const bytes = existing(from);
        if (device.files.has(to) && !overwrite) throw new Error('Destination already exists');
        if (device.files.delete(to)) before('rename', from);
        put(to, bytes);
        device.files.delete(from);
      }),
      remove: step('remove', (path) => void device.files.delete(path)),
    },
    records: {
      keys: step('keys', () => [...device.records.keys()]),
      read: step('readRecords', (keys) => keys.map((key) => device.records.get(key) ?? null)),
      write: step('writeRecord', (key, value) => void device.records.set(key, value)),
      remove: step('removeRecord', (key) => void device.records.delete(key)),
    },
  };
};

/** One run of the app's store. */
export const launch = async (device, before) => {
  const storage = createStorage(device, before);
  const settings = createAppSettings(storage.records);
  const store = createNoteStore(storage, settings);
  await settings.load();
  await store.start();
  return store;
};

export const idOf = (store, fileName) =>
  store.list().find((record) => record.fileName === fileName)?.id;

/** Pickers that choose `folder`, a map of names to bytes, or all the files in it. Null cancels. */
export const createPickers = (folder, room = Infinity) => ({
  pickFiles: async () =>
    folder &&
    [...folder].map(([name, bytes]) => ({ name, size: bytes.length, read: async () => bytes })),

  pickFolder: async () =>
    folder && {
      names: [...folder.keys()],
      create: async (name) => ({
        write: async (bytes) => folder.set(name, bytes.slice(0, room)).get(name).length,
        remove: async () => folder.delete(name),
      }),
    },
});

const recorder = (service) => async (item) => {
  if (service.failure) throw service.failure;
  service.received.push(item);
};

/** Keeps what it is given in `received`, or throws `failure` if that is set. */
export const createSharing = () => {
  const sharing = { received: [], sweep: async () => {} };
  return Object.assign(sharing, { shareText: recorder(sharing), shareFile: recorder(sharing) });
};

export const createPrinting = () => {
  const printing = { received: [], canPrint: async () => true, readFont: async () => 'Zm9udA==' };
  return Object.assign(printing, { print: recorder(printing) });
};
