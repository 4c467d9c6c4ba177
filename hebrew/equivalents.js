// What Find treats as the same.

const YIDDISH_LIGATURES = { '\u05f0': 'וו', '\u05f1': 'וי', '\u05f2': 'יי' };
const COMPOSITE = /[\u05f0-\u05f2\ufb1d\ufb1f-\ufb4f]/g;

// A character equals all of each group that it is in: maqaf is a space or a hyphen, but a space
// is no hyphen.
const GROUPS = [
  '\u05be \u00a0',
  '\u05be-\u2010\u2011',
  "\u05f3'",
  '\u05f4"',
  '\u05b8\u05c7',
  '\u05b9\u05ba',
];

/** Spells ligatures and presentation forms as plain letters and marks. */
export const spellOut = (text) =>
  text.replace(COMPOSITE, (char) => {
    const [letter, ...rest] = char.normalize('NFKD');
    return (YIDDISH_LIGATURES[letter] ?? letter) + rest.join('');
  });

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset));

/** Each ligature and presentation form, with the one or two letters and the marks it stands for. */
export const COMPOSITES = [...range(0x05f0, 0x05f2), ...range(0xfb1d, 0xfb4f)]
  .filter((char) => spellOut(char) !== char)
  .map((char) => {
    const [, letters, marks] = spellOut(char).match(/(\P{M}+)(.*)/u);
    return { char, letters, marks };
  });

/** The characters that a query's `char` finds, itself included. */
export const equivalentsOf = (char) => {
  const cases = [char.toLowerCase(), char.toUpperCase()].filter((c) => c.length === char.length);
  const grouped = GROUPS.filter((group) => group.includes(char)).join('');
  return [...new Set([char, ...cases, ...grouped])];
};
