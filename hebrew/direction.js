// JavaScript has no bidi classes, so strong characters are told by general category and block.
const NEUTRAL_LETTERS = '\\u02b9\\u02ba\\u02c6-\\u02cf\\u02ec\\u0374';
const STRONG_SIGNS = '\\u05be\\u05c0\\u05c3\\u05c6\\u05f3\\u05f4\\u061b-\\u061f\\u200e\\u200f';
const STRONG_OR_ISOLATE = new RegExp(
  `(?![${NEUTRAL_LETTERS}])[\\p{L}\\p{Nl}${STRONG_SIGNS}\\u2066-\\u2069]`,
  'gu',
);
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const OPENS_ISOLATE = '\u2066\u2067\u2068';
const CLOSES_ISOLATE = '\u2069';

export const DIRECTIONS = ['auto', 'rtl', 'ltr'];

/** 'rtl' or 'ltr' by the first strong character outside any isolate; null if there is none. */
export const strongDirection = (paragraph) => {
  let isolates = 0;
  STRONG_OR_ISOLATE.lastIndex = 0;
  for (let match; (match = STRONG_OR_ISOLATE.exec(paragraph));) {
    const [char] = match;
    if (OPENS_ISOLATE.includes(char)) isolates += 1;
    else if (char === CLOSES_ISOLATE) isolates = Math.max(0, isolates - 1);
    else if (isolates === 0) return RIGHT_TO_LEFT.test(char) ? 'rtl' : 'ltr';
  }
  return null;
};

/** A paragraph's direction, given the note's setting and the direction of the one before it. */
export const paragraphDirection = (paragraph, setting = 'auto', before = 'rtl') =>
  setting === 'auto' ? (strongDirection(paragraph) ?? before) : setting;

/** Splits a text into `{ text, direction }` paragraphs. */
export const paragraphsOf = (text, setting) => {
  let direction;
  return text.split('\n').map((paragraph) => {
    direction = paragraphDirection(paragraph, setting, direction);
    return { text: paragraph, direction };
  });
};
