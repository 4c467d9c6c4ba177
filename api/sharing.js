import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { checkWritten } from '../notes/failures';
import { fileIn } from './files';

const copies = () => new Directory(Paths.cache, 'shared');

/** The system's share sheet. Backing out of it is no failure. */
const sharing = {
  shareText: ({ title, text }) => Share.share({ title, message: text }),

  async shareFile({ name, bytes }) {
    // The receiver may read its copy at any later time, so each has its own folder.
    const folder = new Directory(copies(), randomUUID());
    folder.create({ intermediates: true });
    const file = fileIn(folder, name);
    file.write(bytes);
    checkWritten(file.size, bytes);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  },

  /** Removes the copies that earlier runs shared. */
  async sweep() {
    if (copies().exists) copies().delete();
  },
};

export default sharing;
