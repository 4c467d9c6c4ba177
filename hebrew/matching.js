import { CLINGING, INVISIBLE, clusterStart } from './clusters';
import { COMPOSITES, equivalentsOf, spellOut } from './equivalents';
import { kindOf } from './marks';

// The query becomes patterns that run on the note as it is, so no folded copy is ever made.

const SKIPPED = `[${CLINGING}${INVISIBLE}]`;
const REST_OF_LETTER = `(?:${SKIPPED}*[${CLINGING}])?`;
const ANY_LETTER = `[^${CLINGING}${INVISIBLE}\\n]`;
const IS_INVISIBLE = new RegExp(`[${INVISIBLE}]`);
const MAY_BE_IN_EMOJI = /[\p{Extended_Pictographic}\u{10000}-\u{10ffff}]/u;

// One pattern holds every way to pair its letters into ligatures, and those multiply. So a long
// query is matched piece by piece.
const PIECE_LETTERS = 6;

const anyOf = (chars) =>
  `[${chars.map((char) => `\\u{${char.codePointAt(0).toString(16)}}`).join('')}]`;

/** The query as `{ letter, marks }`. Marks at its very start have the letter '', meaning any. */
const unitsOf = (query) => {
  const units = [];
  for (const char of spellOut(query)) {
    if (IS_INVISIBLE.test(char) || kindOf(char) === 'joiner') continue;
    const isMark = /\p{M}/u.test(char);
    if (!isMark || units.length === 0) units.push({ letter: isMark ? '' : char, marks: [] });
    if (isMark) units[units.length - 1].marks.push(char);
  }
  return units;
};

const requiring = (marks) =>
  marks.map((mark) => `(?=${SKIPPED}*${anyOf(equivalentsOf(mark))})`).join('');

// A choice is `chars`, one of which stands in the note, and the `marks` that must follow it.

/** The single characters that stand for `letters`, bearing at least `marks`. */
const compositesFor = (letters, marks) =>
  COMPOSITES.flatMap((form) => {
    const isInside = (mark) => equivalentsOf(mark).some((same) => form.marks.includes(same));
    const fits = letters ? form.letters === letters : marks.some(isInside);
    return fits ? [{ chars: [form.char], marks: marks.filter((mark) => !isInside(mark)) }] : [];
  });

const singlesFor = ({ letter, marks }) => [
  { chars: letter && equivalentsOf(letter), marks },
  ...compositesFor(letter, marks),
];

/** A ligature's marks are those of its second letter. */
const ligaturesFor = (first, second) =>
  second && first.marks.length === 0
    ? compositesFor(first.letter + second.letter, second.marks)
    : [];

/** Choices that need the same marks share one class, which scans much faster than alternatives. */
const oneOf = (choices) => {
  const byMarks = new Map();
  for (const { chars, marks } of choices) {
    const after = requiring(marks);
    byMarks.set(after, byMarks.get(after)?.concat(chars) ?? chars);
  }
  return Array.from(byMarks, ([after, chars]) => (chars ? anyOf(chars) : ANY_LETTER) + after).join(
    '|',
  );
};

/** Matches units `from` to `to`. Where a ligature takes one unit more, an empty group says so. */
const patternFor = (units, from, to) => {
  if (from >= to) return from > to ? '()' : '';
  const ways = [singlesFor(units[from]), ligaturesFor(units[from], units[from + 1])].flatMap(
    (choices, extra) =>
      choices.length ? [`(?:${oneOf(choices)})${patternFor(units, from + 1 + extra, to)}`] : [],
  );
  return `${from > 0 ? `${SKIPPED}*` : ''}(?:${ways.join('|')})`;
};

/**
 * Returns `find(text, from)`, which gives the next match as `{ from, to }` or null.
 * Returns null for a query with nothing in it to find.
 */
export const createMatcher = (query) => {
  const units = unitsOf(query);
  if (units.length === 0) return null;

  const pieces = [];
  const pieceAt = (unit) =>
    (pieces[unit] ??= new RegExp(
      patternFor(units, unit, Math.min(units.length, unit + PIECE_LETTERS)) + REST_OF_LETTER,
      unit === 0 ? 'gu' : 'yu',
    ));

  const run = (unit, text, from) => {
    const piece = pieceAt(unit);
    piece.lastIndex = from;
    return piece.exec(text);
  };

  /** Where the whole query ends, given a match of the piece that starts at `unit`; or -1. */
  const endOf = (text, match, unit) => {
    if (!match) return -1;
    const end = match.index + match[0].length;
    const next = unit + PIECE_LETTERS + (match.includes('') ? 1 : 0);
    return next >= units.length ? end : endOf(text, run(next, text, end), next);
  };

  const splitsEmoji = MAY_BE_IN_EMOJI.test(query)
    ? (text, index) => clusterStart(text, index) !== index
    : () => false;

  return (text, start = 0) => {
    for (let match = run(0, text, start); match;) {
      const [from, to] = [match.index, endOf(text, match, 0)];
      if (to >= 0 && !splitsEmoji(text, from) && !splitsEmoji(text, to)) return { from, to };
      match = run(0, text, from + (text.codePointAt(from) > 0xffff ? 2 : 1));
    }
    return null;
  };
};

/** Every match of `find` in `text`, in order, none overlapping. */
export const findAll = (find, text) => {
  const matches = [];
  for (let match = find(text); match; match = find(text, match.to)) matches.push(match);
  return matches;
};
