import * as fc from 'fast-check';

export const textFrom = (pieces, maxLength = 12) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((parts) => parts.join(''));

/** Letters, marks, joiners, controls, emoji and line ends, in any order. */
export const awkwardText = (maxLength) =>
  textFrom(
    [...'אבש a1.\n\u05bc\u05b8\u05b0\u0591\u05bd\u034f\u200d\u200f\u202b\ufb2e\u05f2\ufeff\0😀'],
    maxLength,
  );

/** A function that makes some edit record fit to whatever text it is given. */
export const anyEdit = fc
  .tuple(fc.nat(), fc.nat(3), awkwardText(3))
  .map(([at, length, insertedText]) => (text) => {
    const start = at % (text.length + 1);
    const deletedText = text.slice(start, start + length);
    return { start, deletedText, insertedText, caretAfter: start + insertedText.length };
  });

export const edited = (text, { start, deletedText, insertedText }) => {
  expect(text.slice(start, start + deletedText.length)).toBe(deletedText);
  return text.slice(0, start) + insertedText + text.slice(start + deletedText.length);
};
