import { Text } from '@codemirror/state';
import * as fc from 'fast-check';
import { LONG_LINE_LENGTH, getHiddenRanges } from '../../surface/hiddenRanges';
import { hex } from '../support/texts';

const containsPosition = (ranges, position) =>
  ranges.some(({ from, to }) => position >= from && position < to);

const documentArbitrary = fc
  .array(fc.constantFrom(0, 7, LONG_LINE_LENGTH - 1, LONG_LINE_LENGTH, 50000), {
    minLength: 1,
    maxLength: 4,
  })
  .map((lineLengths) => Text.of(lineLengths.map((length) => 'א'.repeat(length))));

const rangesArbitrary = fc.array(
  fc.tuple(fc.nat(100000), fc.nat(30000)).map(([from, length]) => ({ from, to: from + length })),
  { maxLength: 4 },
);

test('a character is hidden exactly when its line is long and no rendered range contains it', () => {
  fc.assert(
    fc.property(documentArbitrary, rangesArbitrary, (doc, renderedRanges) => {
      const hiddenRanges = getHiddenRanges(doc, renderedRanges);
      const mismatchedPositions = [];
      for (let position = 0; position < doc.length; position += 1) {
        const line = doc.lineAt(position);
        const isInLongLine = line.length >= LONG_LINE_LENGTH && position < line.to;
        const expected = isInLongLine && !containsPosition(renderedRanges, position);
        if (containsPosition(hiddenRanges, position) !== expected)
          mismatchedPositions.push(position);
      }
      expect(mismatchedPositions).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

test('hidden ranges are sorted and do not overlap', () => {
  fc.assert(
    fc.property(documentArbitrary, rangesArbitrary, (doc, renderedRanges) => {
      const boundaries = getHiddenRanges(doc, renderedRanges).flatMap(({ from, to }) => [from, to]);
      expect(boundaries).toEqual([...boundaries].sort((a, b) => a - b));
    }),
  );
});

test('a hidden range does not separate a letter from its marks', () => {
  const doc = Text.of([hex('05D1 05BC 05B8 0591').repeat(10000)]);
  expect(getHiddenRanges(doc, [{ from: 102, to: 203 }])).toEqual([
    { from: 0, to: 100 },
    { from: 200, to: 40000 },
  ]);
});
