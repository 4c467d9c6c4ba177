import { namesIn, writeTo } from './browserFiles';

const picked = (file) => ({
  name: file.name,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

const pickers = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.txt,text/plain',
        multiple: true,
        onchange: () => resolve(Array.from(input.files, picked)),
        oncancel: () => resolve(null),
      });
      input.click();
    }),

  async pickFolder() {
    if (!window.showDirectoryPicker) throw new Error('This browser cannot pick a folder.');
    const directory = await window.showDirectoryPicker({ mode: 'readwrite' }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
    if (!directory) return null;
    return {
      names: await namesIn(directory),
      async create(name) {
        const handle = await directory.getFileHandle(name, { create: true });
        return {
          write: (bytes) => writeTo(handle, bytes).then(async () => (await handle.getFile()).size),
          remove: () => directory.removeEntry(name),
        };
      },
    };
  },
};

export default pickers;
