import { fileNameFor } from './fileNames';
import { formatNumber } from './wording';

// Shared text travels in an Android Intent, and the whole app has about 1 MB for those.
const SHARED_TEXT_LIMIT = 50000;

export const shareAsText = async (store, sharing, id) => {
  const { title, body } = await store.read(id);
  const text = title ? `${title}\n\n${body}` : body;
  if (text.length > SHARED_TEXT_LIMIT) {
    const limit = formatNumber(SHARED_TEXT_LIMIT);
    throw new Error(`it is too long to send as text (over ${limit} characters). Send the file.`);
  }
  if (!text) throw new Error('it is empty.');
  await sharing.shareText({ title, text });
};

export const shareAsFile = async (store, sharing, id) => {
  const { title } = await store.readOpening(id);
  await sharing.shareFile({ name: fileNameFor(title), bytes: await store.readBytes(id) });
};
