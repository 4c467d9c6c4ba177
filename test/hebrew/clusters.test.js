import * as fc from 'fast-check';
import {
  backspaceLength,
  clusterStart,
  clustersOf,
  cutToFit,
  cutToLength,
} from '../../hebrew/clusters';
import { awkwardText } from '../support/arbitraries';
import { GENESIS, hex } from '../support/texts';

const EMOJI = [
  '1F600',
  '1F468 200D 1F469 200D 1F467',
  '1F44D 1F3FD',
  '1F1EE 1F1F1',
  '31 FE0F 20E3',
  '2764 FE0F',
].map(hex);

test("clusters are Unicode's graphemes, in scripture and in emoji", () => {
  const text = GENESIS.slice(0, 3000) + EMOJI.join('') + hex('05D0 05B2 200D 05BD 05E9');
  const graphemes = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  expect(clustersOf(text)).toEqual(graphemes);
});

test('a cut is the longest that fits, and never parts a letter from its marks', () => {
  fc.assert(
    fc.property(awkwardText(20), fc.nat(24), (text, length) => {
      const cut = cutToLength(text, length);
      expect(cut).toBe(text.slice(0, clusterStart(text, length)));
      expect(cut.isWellFormed()).toBe(true);
      expect(clustersOf(cut)).toEqual(clustersOf(text).slice(0, clustersOf(cut).length));
    }),
  );
  expect(cutToFit(hex('05D1 05BC 05B0 05E8 05B5 05D0'), 2)).toBe(hex('05D1 05BC 05B0 05E8 05B5'));
});

test('Backspace takes one code point of a letter, and an emoji whole', () => {
  expect(
    ['', hex('05D1 05BC 05B8'), hex('05D0 05B2 200D'), hex('1D400')].map(backspaceLength),
  ).toEqual([0, 1, 1, 2]);
  for (const emoji of EMOJI) expect(backspaceLength(`א${emoji}${emoji}`)).toBe(emoji.length);
});
