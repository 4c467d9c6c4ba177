import { INVISIBLE, cutToFit } from '../hebrew/clusters';
import { UNTITLED } from './wording';

// A name holds 255 bytes; this leaves room for a number and ".txt".
const STEM_BYTES = 200;
const FORBIDDEN = new RegExp(`[/\\\\:*?"<>|\\p{Cc}\\p{Cs}\\u2028\\u2029${INVISIBLE}]`, 'gu');

const trim = (text) => text.replace(/^[.\s]+|[.\s]+$/g, '');
const byteLength = (text) => new TextEncoder().encode(text).length;

const stemFor = (title) =>
  trim(cutToFit(trim(title.replace(FORBIDDEN, '')), STEM_BYTES, byteLength)) || UNTITLED;

export const stemOf = (fileName) => fileName.replace(/\.txt$/i, '');

export const fileNameFor = (title) => `${stemFor(title)}.txt`;

/** Names with one key clash: shared storage ignores case, and iOS the order of marks. */
export const nameKey = (fileName) => fileName.normalize('NFD').toLowerCase();

/** "Title.txt", "Title (2).txt" and so on: the first whose key is not in `takenKeys`. */
export const freeFileName = (title, takenKeys) => {
  const stem = stemFor(title);
  let fileName = `${stem}.txt`;
  for (let copy = 2; takenKeys.has(nameKey(fileName)); copy += 1) {
    fileName = `${stem} (${copy}).txt`;
  }
  return fileName;
};
