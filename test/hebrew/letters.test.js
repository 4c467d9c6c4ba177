import { letterAtCaret, letterBefore, letterFrom, readLetter } from '../../hebrew/letters';
import { hex } from '../support/texts';

test('steps pass marks, Latin and lines, and stop on ligatures and presentation forms', () => {
  const text = `${hex('05D1 05BC 05BE 05F0')}${'a\n'.repeat(1000)}${hex('FB2E FB1E')}`;
  expect([1, 4, 2005].map((from) => letterFrom(text, from))).toEqual([3, 2004, null]);
  expect([2006, 2004, 3, 0].map((to) => letterBefore(text, to))).toEqual([2004, 3, 0, null]);
});

test.each([
  ['at the start', 'אב גד', 0, 0],
  ['just typed', 'אב גד', 2, 1],
  ['at the start of a word', 'אב גד', 3, 3],
  ['among its marks', hex('05D1 05BC 05B8 05E8'), 2, 0],
  ['nearest', 'א 12345 ב', 7, 8],
  ['absent', 'abc', 1, null],
])('the letter at the caret: %s', (_, text, caret, letter) => {
  expect(letterAtCaret(text, caret)).toBe(letter);
});

test('a letter is read with the controls on both sides of it', () => {
  expect(readLetter(hex('20 202B 05D0 05B8 202C 20'), 2)).toEqual({
    before: hex('202B'),
    pointed: hex('05D0 05B8 202C'),
  });
});
