import { CLINGING, CLUSTER_REACH, INVISIBLE } from './clusters';

/** For a character class: the letters, the Yiddish ligatures and the presentation forms. */
export const LETTERS = '\\u05d0-\\u05ea\\u05ef-\\u05f2\\ufb1d\\ufb1f-\\ufb28\\ufb2a-\\ufb4f';

const LETTER = new RegExp(`[${LETTERS}]`);
const LAST_LETTER = new RegExp(`[${LETTERS}][^${LETTERS}]*$`);
const CONTROLS_BEFORE = new RegExp(`[${INVISIBLE}\\u034f\\u200c\\u200d]*$`);
const MARKS_AFTER = new RegExp(`^.[${CLINGING}${INVISIBLE}]*`, 'u');
const STRIDE = 512;

/** U+FB2E as alef and patah. Wide letters and ligatures hold no mark, and stay as they are. */
export const openLetter = (letter) => letter.normalize('NFD');

// Below, `text` is anything with a string's `length` and `slice`, so a long note is never copied.

/** The position of the first letter at or after `from`, or null. */
export const letterFrom = (text, from) => {
  for (let start = from; start < text.length; start += STRIDE) {
    const found = text.slice(start, start + STRIDE).search(LETTER);
    if (found >= 0) return start + found;
  }
  return null;
};

/** The position of the last letter before `to`, or null. */
export const letterBefore = (text, to) => {
  for (let end = to; end > 0; end -= STRIDE) {
    const start = Math.max(0, end - STRIDE);
    const found = text.slice(start, end).search(LAST_LETTER);
    if (found >= 0) return start + found;
  }
  return null;
};

/** The letter at `at` with all that trails it (`pointed`), and the controls that lead up to it. */
export const readLetter = (text, at) => ({
  before: text.slice(Math.max(0, at - CLUSTER_REACH), at).match(CONTROLS_BEFORE)[0],
  pointed: text.slice(at, at + CLUSTER_REACH).match(MARKS_AFTER)[0],
});

/** The letter that a mark typed at the caret would land on; failing that, the nearest one. */
export const letterAtCaret = (text, caret) => {
  const before = letterBefore(text, caret);
  const after = letterFrom(text, caret);
  if (before === null || after === null) return before ?? after;
  const gapBefore = caret - before - readLetter(text, before).pointed.length;
  return gapBefore <= after - caret ? before : after;
};
