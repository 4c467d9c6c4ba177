import { openLetter } from './letters';
import { charNamed, kindOf } from './marks';

// `pointed` is one letter and its marks; `marks` is an array of those marks and their joiners.

const CGJ = charNamed('CGJ');
const ZWJ = charNamed('ZWJ');
const METEG = charNamed('meteg');

export const MEDIAL_METEG = ZWJ + METEG;
export const RIGHT_METEG = METEG + CGJ;

const ORDER = ['dot', 'dagesh', 'rafe', 'vowel', 'meteg', 'accent', 'punctum'];
const LAST = ORDER.length;

const isVowel = (mark) => kindOf(mark) === 'vowel';
const isJoiner = (mark) => kindOf(mark) === 'joiner';
const rankOf = (mark) => (ORDER.includes(kindOf(mark)) ? ORDER.indexOf(kindOf(mark)) : LAST);
const followsVowel = (marks, index) => marks.slice(0, index).some(isVowel);

const splice = (marks, index, count, added) => [
  ...marks.slice(0, index),
  ...added,
  ...marks.slice(index + count),
];

const endsRightMeteg = (marks, index) =>
  marks[index] === CGJ && marks[index - 1] === METEG && !followsVowel(marks, index);

/** A joiner ranks with the mark that it serves, so nothing new comes between them. */
const rankAt = (marks, index) => {
  if (isJoiner(marks[index])) return rankAt(marks, index + (endsRightMeteg(marks, index) ? -1 : 1));
  return isVowel(marks[index]) && followsVowel(marks, index) ? LAST : rankOf(marks[index]);
};

const placeFor = (marks, mark) => {
  const rightMeteg = marks.findIndex((_, index) => endsRightMeteg(marks, index));
  if (isVowel(mark) && rightMeteg >= 0) return rightMeteg + 1;
  const later = marks.findIndex((_, index) => rankAt(marks, index) > rankOf(mark));
  return later < 0 ? marks.length : later;
};

const insert = (marks, mark) => splice(marks, placeFor(marks, mark), 0, mark);

/** Removes the marks that `isDropped(mark, index)` picks, and joiners left with nothing to join. */
export const dropMarks = (marks, isDropped) => {
  const dropped = marks.map(isDropped);
  const kept = (from, to) => marks.slice(from, to).filter((_, offset) => !dropped[from + offset]);
  const stillJoins = (joiner, index) =>
    isVowel(kept(index + 1)[0]) && (joiner !== CGJ || kept(0, index).some(isVowel));

  return marks.filter((mark, index) => {
    if (dropped[index]) return false;
    const lostNeighbour = dropped[index - 1] || dropped[index + 1];
    return !isJoiner(mark) || !lostNeighbour || stillJoins(mark, index);
  });
};

const hasMetegForm = (marks, form) => {
  const index = marks.indexOf(METEG);
  return form === MEDIAL_METEG ? marks[index - 1] === ZWJ : endsRightMeteg(marks, index + 1);
};

const isReadyMade = (mark) => mark === MEDIAL_METEG || mark === RIGHT_METEG;

const toggleMetegForm = (marks, form) => {
  const rest = dropMarks(marks, (mark) => mark === METEG);
  if (hasMetegForm(marks, form)) return rest;
  const vowel = rest.findIndex(isVowel);
  if (vowel < 0) return splice(rest, placeFor(rest, METEG), 0, form);
  return splice(rest, form === MEDIAL_METEG ? vowel + 1 : vowel, 0, form);
};

const placesOfKind = (marks, kind) =>
  marks.flatMap((mark, index) => (kindOf(mark) === kind ? [index] : []));

const toggle = (marks, mark) => {
  if (isReadyMade(mark)) return toggleMetegForm(marks, mark);
  if (marks.includes(mark)) return dropMarks(marks, (_, at) => at === marks.lastIndexOf(mark));
  const [rival] = placesOfKind(marks, kindOf(mark));
  const replaces = rival !== undefined && kindOf(mark) !== 'punctum';
  return replaces ? splice(marks, rival, 1, mark) : insert(marks, mark);
};

export const takesSecond = (mark) => isVowel(mark) || kindOf(mark) === 'accent';

const add = (marks, mark) => {
  if (!takesSecond(mark)) return toggle(marks, mark);
  if (marks.includes(mark)) return marks;
  const [first, second] = placesOfKind(marks, kindOf(mark));
  if (second !== undefined) return splice(marks, second, 1, mark);
  if (first === undefined || !isVowel(mark)) return insert(marks, mark);
  const afterLastMark = marks.map((other) => rankOf(other) < LAST).lastIndexOf(true) + 1;
  return splice(marks, afterLastMark, marks[afterLastMark] === CGJ ? 1 : 0, CGJ + mark);
};

/** The bare letter and its marks, with those inside a presentation form first. */
export const splitLetter = (pointed) => {
  const [letter, ...inside] = openLetter(pointed[0]);
  return { letter, marks: [...inside.reduce(insert, []), ...pointed.slice(1)] };
};

const editMarks = (pointed, edit) => {
  const { letter, marks } = splitLetter(pointed);
  const edited = edit(marks);
  return edited === marks ? pointed : letter + edited.join('');
};

export const hasMark = (pointed, mark) => {
  const { marks } = splitLetter(pointed);
  return isReadyMade(mark) ? hasMetegForm(marks, mark) : marks.includes(mark);
};

export const hasVowel = (pointed) => splitLetter(pointed).marks.some(isVowel);

/** A tap: removes the mark if it is set, else puts it in its rival's place or where it belongs. */
export const toggleMark = (pointed, mark) => editMarks(pointed, (marks) => toggle(marks, mark));

/** A long press: adds a second vowel or accent, where a tap would replace the first. */
export const addMark = (pointed, mark) => editMarks(pointed, (marks) => add(marks, mark));

/** Removes one of the marks that `splitLetter` lists. */
export const removeMarkAt = (pointed, index) =>
  editMarks(pointed, (marks) => dropMarks(marks, (_, at) => at === index));
