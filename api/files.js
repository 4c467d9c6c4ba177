import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** The library's own joining leaves "[" and "]" in a name for Android's URI parser to reject. */
export const fileIn = (directory, name) =>
  new File(directory.uri.replace(/\/?$/, '/') + encodeURIComponent(name));

const folderAt = (path) => new Directory(Paths.document, path.split('/')[0]);
const fileAt = (path) => fileIn(folderAt(path), path.split('/')[1]);

const targetAt = (path) => {
  folderAt(path).create({ idempotent: true });
  return fileAt(path);
};

/** Files in the app's document directory. A path is "folder/name". */
const files = {
  // `info` gives the names in one call, where `list` builds a native object for each.
  list: async (folder) => folderAt(folder).info().files ?? [],

  async stat(path) {
    const { exists, size, modificationTime } = fileAt(path).info();
    return exists ? { size, modifiedAt: modificationTime } : null;
  },

  async read(path, limit) {
    if (limit === undefined) return fileAt(path).bytes();
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(limit);
    } finally {
      handle.close();
    }
  },

  write: async (path, bytes) => targetAt(path).write(bytes),

  move: async (from, to, { overwrite = false } = {}) =>
    fileAt(from).move(targetAt(to), { overwrite }),

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
};

export default files;
