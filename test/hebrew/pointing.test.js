import * as fc from 'fast-check';
import { clustersOf } from '../../hebrew/clusters';
import { MARKS, codePointsOf, kindOf } from '../../hebrew/marks';
import { addMark, hasMark, removeMarkAt, toggleMark } from '../../hebrew/pointing';
import { COMMON_KEYS, MORE_KEYS } from '../../hebrew/pointingKeys';
import { pressesFor } from '../support/panelPlan';
import { GENESIS, hex } from '../support/texts';

const KEYS = [...COMMON_KEYS, ...MORE_KEYS];
const keyNamed = (name) => KEYS.find((key) => key.name === name).mark;
const press = (pointed, { mark, isSecond }) => (isSecond ? addMark : toggleMark)(pointed, mark);
const ofKinds = (pointed, isWanted) => [...pointed].filter((mark) => isWanted(kindOf(mark)));

test.each([
  ['patah', '05DE 05B8 0596', '05DE 05B7 0596'],
  ['munah', '05DE 0596 05B8', '05DE 05A3 05B8'],
  ['sin dot', '05E9 05B8 05C1', '05E9 05B8 05C2'],
  ['kamatz', '05DE 05B8 0596', '05DE 0596'],
  ['shin dot', '05E9 05BC 05B8', '05E9 05C1 05BC 05B8'],
  ['meteg', '05D0 05B2 200D 05BD', '05D0 05B2'],
  ['dagesh', '05D5 05BD 034F 05B7', '05D5 05BC 05BD 034F 05B7'],
  ['meteg', '05D5 05BC 05BD 034F 05B7', '05D5 05BC 05B7'],
  ['revia', '05D5 05BD 034F 05B7', '05D5 05BD 034F 05B7 0597'],
  ['etnahta', '05DC 05B8 034F 05B4', '05DC 05B8 0591 034F 05B4'],
  ['hiriq', '05DC 05B8 0591 034F 05B4', '05DC 05B8 0591'],
  ['kamatz', '05DC 05B8 034F 05B4', '05DC 05B4'],
  ['medial meteg', '05D0 05B2 05BD 0596', '05D0 05B2 200D 05BD 0596'],
  ['right meteg', '05D5 05BC 05B7', '05D5 05BC 05BD 034F 05B7'],
  ['right meteg', '05D5 05BD 034F 05B7', '05D5 05B7'],
  ['right meteg', '05D5 200D 05BD 034F 05B7', '05D5 05B7'],
  ['patah', '05D5 05BD 034F', '05D5 05BD 034F 05B7'],
  ['lower dot', '05DC 05C4', '05DC 05C4 05C5'],
  ['kamatz', '05D0 202C', '05D0 05B8 202C'],
  ['kamatz', 'FB2E', '05D0 05B8'],
  ['patah', 'FB1F', '05F2'],
  ['hiriq', 'FB2C', '05E9 05C1 05BC 05B4'],
  ['hiriq', 'FB21', 'FB21 05B4'],
])('a tap on %s turns %s into %s', (name, before, after) => {
  expect(codePointsOf(toggleMark(hex(before), keyNamed(name)))).toBe(codePointsOf(hex(after)));
});

test.each([
  ['hiriq', '05DC 05B8 0591', '05DC 05B8 0591 034F 05B4'],
  ['hiriq', '05DC 05B8 200F', '05DC 05B8 034F 05B4 200F'],
  ['sheva', '05DC 05B8 034F 05B4', '05DC 05B8 034F 05B0'],
  ['hiriq', '05DC 0591', '05DC 05B4 0591'],
  ['tipeha', '05DC 05B9 05A5', '05DC 05B9 05A5 0596'],
  ['patah', 'FB2E', 'FB2E'],
])('a long press on %s turns %s into %s', (name, before, after) => {
  expect(codePointsOf(addMark(hex(before), keyNamed(name)))).toBe(codePointsOf(hex(after)));
});

test('a chip removes its own mark or control', () => {
  expect(removeMarkAt(hex('05D0 05B2 200D 05BD'), 1)).toBe(hex('05D0 05B2 05BD'));
  expect(removeMarkAt(hex('05D0 05B2 200D 05BD'), 2)).toBe(hex('05D0 05B2'));
  expect(removeMarkAt(hex('FB2E 0591'), 0)).toBe(hex('05D0 0591'));
});

test('every mark has exactly one key', () => {
  const single = KEYS.map(({ mark }) => mark).filter(({ length }) => length === 1);
  expect(single.sort()).toEqual(MARKS.map(({ char }) => char).sort());
});

test('a tap flips its mark, and no mark of another kind moves or changes', () => {
  const marks = fc.uniqueArray(
    fc.constantFrom(...MARKS.map(({ char }) => char), '\u034f', '\u200d'),
  );
  fc.assert(
    fc.property(marks, fc.constantFrom(...KEYS), (present, { mark, kind }) => {
      const before = `ל${present.join('')}`;
      const after = toggleMark(before, mark);
      const isOther = (other) => other !== kind && other !== 'joiner';
      expect(hasMark(after, mark)).toBe(!hasMark(before, mark));
      expect(ofKinds(after, isOther)).toEqual(ofKinds(before, isOther));
    }),
    { numRuns: 3000 },
  );
});

test('marks land in one order, whatever order they are tapped in', () => {
  const marks = [...hex('05C1 05BC 05BF 05B8 05BD 0591 05C4')];
  fc.assert(
    fc.property(fc.shuffledSubarray(marks), (taps) => {
      expect(taps.reduce(toggleMark, 'ש')).toBe(
        `ש${marks.filter((mark) => taps.includes(mark)).join('')}`,
      );
    }),
  );
});

test('every pointed letter of Genesis can be built from its bare letter', () => {
  const shape = (pointed) => [
    ofKinds(pointed, (kind) => kind !== 'joiner').sort(),
    ofKinds(pointed, (kind) => kind === 'vowel' || kind === 'meteg'),
  ];
  const letters = [...new Set(clustersOf(GENESIS))].filter((cluster) => /^[א-ת]/.test(cluster));
  const built = letters.map((pointed) => pressesFor(pointed).reduce(press, pointed[0]));
  expect(letters.length).toBeGreaterThan(2000);
  expect(built.map(shape)).toEqual(letters.map(shape));
});
