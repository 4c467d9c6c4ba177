import * as fc from 'fast-check';
import { fileNameFor, freeFileName, nameKey } from '../../notes/fileNames';
import { hex } from '../support/texts';

const POINTED = hex('05D1 05BC 05B8');

test.each([
  ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij'],
  ['[a]', '[a]'],
  ['50%', '50%'],
  ['..', 'Untitled'],
  ['???', 'Untitled'],
  ['', 'Untitled'],
  [' . a.b . ', 'a.b'],
  ['\u202ea\u0000\tb\u200f\ud800', 'ab'],
  [POINTED.repeat(66), POINTED.repeat(33)],
])('the title %j names its file', (title, stem) => {
  expect(fileNameFor(title)).toBe(`${stem}.txt`);
});

test('any title gives a legal name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100, size: 'max' }), (title) => {
      const name = fileNameFor(title);
      expect(name).toMatch(/^(?![.\s])[^/\\:*?"<>|\p{Cc}\p{Cs}]+(?<![.\s])\.txt$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(204);
    }),
  );
});

test('a clash is judged without regard to case or the order of marks', () => {
  const taken = new Set(['note.txt', 'NOTE (2).txt', `${hex('05D1 05B8 05BC')}.txt`].map(nameKey));
  expect(freeFileName('Note', taken)).toBe('Note (3).txt');
  expect(freeFileName(POINTED, taken)).toBe(`${POINTED} (2).txt`);
});
