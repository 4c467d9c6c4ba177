import { cutToLength } from '../hebrew/clusters';
import { stemOf } from './fileNames';
import { BODY_LIMIT, TITLE_LIMIT } from './limits';
import { formatNumber } from './wording';

const BOM = '\ufeff';
const TOO_LONG = `It is longer than the ${formatNumber(BODY_LIMIT)} characters that a note holds.`;
const NOT_UTF8 = 'It is not UTF-8 text: it is damaged, or was saved in another encoding.';

// Three bytes for each UTF-16 unit, a BOM, and two CRLFs after the title.
const MOST_BYTES = 3 * (TITLE_LIMIT + BODY_LIMIT) + 3 + 4;

/** Refuses a file that cannot be a note, before it is read. */
export const checkFileSize = (size) => {
  if (size > MOST_BYTES) throw new Error(TOO_LONG);
};

export const oneLine = (text) => text.replace(/\r\n|[\n\r\u0085\u2028\u2029]/g, ' ');

export const encodeNote = ({ title, body }) => {
  // Reading drops one BOM, so a title that starts with U+FEFF needs one to spare.
  const spare = title.startsWith(BOM) ? BOM : '';
  return new TextEncoder().encode(`${spare}${title}\n\n${String(body)}`);
};

const decode = (bytes, stream) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream });
  } catch {
    throw new Error(NOT_UTF8);
  }
};

/** Throws with the cause if the bytes are no note. `partial` bytes are only the file's start. */
export const decodeNote = (bytes, fileName, { partial = false } = {}) => {
  const text = decode(bytes, partial).replace(/\r\n?/g, '\n');
  const titleEnd = text.indexOf('\n');
  const note =
    titleEnd >= 0 && titleEnd <= TITLE_LIMIT && text[titleEnd + 1] === '\n'
      ? { title: text.slice(0, titleEnd), body: text.slice(titleEnd + 2) }
      : {
          title: cutToLength(oneLine(stemOf(fileName)), TITLE_LIMIT),
          body: text,
        };
  if (note.body.length > BODY_LIMIT) throw new Error(TOO_LONG);
  return note;
};
