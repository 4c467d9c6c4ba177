import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

const pickDirectory = () =>
  Directory.pickDirectoryAsync().catch((error) => {
    if (/cancelled/i.test(error.message)) return null;
    throw error;
  });

/** The system's pickers. Each resolves to null when the user backs out. */
const pickers = {
  // expo-file-system's picker gives a document's id for its name, and hides errors as cancels.
  async pickFiles() {
    const { canceled, assets } = await getDocumentAsync({
      type: 'text/plain',
      multiple: true,
      copyToCacheDirectory: false,
    });
    if (canceled) return null;
    return assets.map(({ name, size, uri }) => ({
      name,
      size,
      read: async () => new File(uri).bytes(),
    }));
  },

  async pickFolder() {
    const directory = await pickDirectory();
    return (
      directory && {
        names: directory.list().map(({ name }) => name),

        async create(name) {
          const file = directory.createFile(name, 'text/plain');
          return {
            /** Resolves to the size that the file then has. */
            async write(bytes) {
              file.write(bytes);
              return file.size;
            },
            remove: async () => file.delete(),
          };
        },
      }
    );
  },
};

export default pickers;
