import * as fc from 'fast-check';
import { lettersOnly, withoutTrop } from '../../hebrew/stripping';
import { awkwardText } from '../support/arbitraries';
import { GENESIS, hex } from '../support/texts';

test.each([
  ['05D0 05B5 05A5 05EA', '05D0 05B5 05EA', '05D0 05EA'],
  [
    '05DB 05BC 05C7 05DC 05BE 05D4 05B7',
    '05DB 05BC 05C7 05DC 05BE 05D4 05B7',
    '05DB 05DC 05BE 05D4',
  ],
  ['05DC 05B8 0591 034F 05B4', '05DC 05B8 034F 05B4', '05DC'],
  ['05D0 05B2 200D 05BD 05C3', '05D0 05B2 05C3', '05D0 05C3'],
  ['05D5 05BC 05BD 034F 05B7', '05D5 05BC 05B7', '05D5'],
  ['05D3 05B4 0591 034F 05BD', '05D3 05B4', '05D3'],
  ['05D5 05A5 200C 05B9', '05D5 200C 05B9', '05D5'],
  ['05D0 20 05C0 20 05D1', '05D0 20 05D1', '05D0 20 05D1'],
  ['05D0 05C0 20 05D1', '05D0 20 05D1', '05D0 20 05D1'],
  ['FB2E FB1F FB21 FB4F', 'FB2E FB1F FB21 FB4F', '05D0 05F2 FB21 FB4F'],
  ['202B 05D0 0591 202C 05F3', '202B 05D0 202C 05F3', '202B 05D0 202C 05F3'],
])('%s is %s without trop, and %s as letters only', (text, vowelled, bare) => {
  expect(withoutTrop(hex(text))).toBe(hex(vowelled));
  expect(lettersOnly(hex(text))).toBe(hex(bare));
});

test('the marks and joiners of emoji and other scripts are untouched', () => {
  const text = hex('1F468 200D 1F469 20 65 0301 20 0645 200C 06CC');
  expect([withoutTrop(text), lettersOnly(text)]).toEqual([text, text]);
});

test('Genesis keeps every letter and vowel, and no trop', () => {
  const kept = /[א-ת\u05b0-\u05bc\u05be\u05c1-\u05c4\n]/g;
  expect(withoutTrop(GENESIS).replaceAll(' ', '')).toBe(GENESIS.match(kept).join(''));
  expect(lettersOnly(GENESIS)).toMatch(/^בראשית ברא אלהים[א-ת ־׃\n]+$/);
});

test('stripping removes only marks and joiners, and all the marks that it should', () => {
  const rest = (text) => text.normalize('NFD').replace(/[\u0591-\u05bd\u034f\u200d]/g, '');
  fc.assert(
    fc.property(awkwardText(30), (text) => {
      expect([rest(withoutTrop(text)), rest(lettersOnly(text))]).toEqual([rest(text), rest(text)]);
      expect(withoutTrop(text)).not.toMatch(/[\u0591\u05bd]/);
      expect(lettersOnly(text).normalize('NFD')).not.toMatch(/[\u0591-\u05bd]/);
    }),
  );
});
