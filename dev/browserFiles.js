const orNullIfMissing = (error) => {
  if (error.name === 'NotFoundError') return null;
  throw error;
};

export const namesIn = (directory) => Array.fromAsync(directory.keys());

export const writeTo = async (handle, bytes) => {
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
};

/** The files service over the browser's private file system, with the phone's faults. */
export const createBrowserFiles = () => {
  const folders = {};
  let isFull = false;

  const folderAt = (path) => {
    const [name] = path.split('/');
    folders[name] ??= navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle(name, { create: true }));
    return folders[name];
  };

  const nameAt = (path) => path.split('/')[1];
  const handleAt = async (path, options) =>
    (await folderAt(path)).getFileHandle(nameAt(path), options);
  const fileAt = async (path) => (await handleAt(path)).getFile();

  const files = {
    list: async (folder) => namesIn(await folderAt(folder)),

    async stat(path) {
      const file = await fileAt(path).catch(orNullIfMissing);
      return file && { size: file.size, modifiedAt: file.lastModified };
    },

    read: async (path, limit) =>
      new Uint8Array(await (await fileAt(path)).slice(0, limit).arrayBuffer()),

    // As on the phone, a full disk takes part of a write and reports nothing.
    write: async (path, bytes) =>
      writeTo(
        await handleAt(path, { create: true }),
        isFull ? bytes.slice(0, bytes.length / 2) : bytes,
      ),

    async move(from, to, { overwrite = false } = {}) {
      const source = await handleAt(from);
      if (overwrite) await files.remove(to);
      else if (await handleAt(to).catch(orNullIfMissing))
        throw new Error('Destination already exists');
      await source.move(await folderAt(to), nameAt(to));
    },

    async remove(path) {
      await (await folderAt(path)).removeEntry(nameAt(path)).catch(orNullIfMissing);
    },

    setFull(value) {
      isFull = value;
    },
  };
  return files;
};
