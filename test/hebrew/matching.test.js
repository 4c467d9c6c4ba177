import * as fc from 'fast-check';
import { createMatcher, findAll } from '../../hebrew/matching';
import { textFrom } from '../support/arbitraries';
import { GENESIS, YIDDISH, hex } from '../support/texts';
import { slowFindAll } from './slowMatcher';

const matchesOf = (query, text) => {
  const find = createMatcher(query);
  return find ? findAll(find, text) : [];
};
const hitsOf = (query, text) => matchesOf(query, text).map(({ from, to }) => text.slice(from, to));

test('bare letters find exactly the pointed word, with its marks', () => {
  const [verse] = GENESIS.split('\n');
  expect(hitsOf('הארץ', verse)).toEqual([verse.split(' ').pop().slice(0, -1)]);
});

test.each([
  ['05D1 05B0 05BC', '05D1 05BC 05B0', 1],
  ['05D1 05B0 05BC', '05D1 05BC 05B8', 0],
  ['05D1 05B0', '05D1 05E8 05B0', 0],
  ['05D0 05B7', 'FB2E', 1],
  ['05F2 05B7', 'FB1F', 1],
  ['05D5 05D5', '05F0', 1],
  ['FB2E', '05D0 05B7', 1],
  ['FB1F', '05F2 05B7', 1],
  ['05F0', '05D5 05D5', 1],
  ['05F1', '05F0 05D9', 0],
  ['05D5', '05F0', 0],
  ['05DB 05B8', '05DB 05C7', 1],
  ['05D5 05BA', '05D5 05B9', 1],
  ['05D0 200F 05D1', '05D0 200B 05D1', 1],
  ['0591', '05D0 05B8 0591 05D1 05D2 0591', 2],
  ['1F469', '1F468 200D 1F469 20 1F469', 1],
  ['200F', '200F', 0],
])('%s is in %s %i times', (query, text, count) => {
  expect(matchesOf(hex(query), hex(text))).toHaveLength(count);
});

test.each([
  ['על פני', hex('05E2 05B7 05DC 05BE 05E4 05BC 05B0 05E0 05B5 05D9'), 1],
  ['על-פני', 'על־פני', 1],
  ['a-b', 'a b', 0],
  ['רש"י', 'רש״י', 1],
  ['ז׳', "ז'", 1],
  ['Été', 'éTÉ', 1],
  ['.*', 'a.*b', 1],
  ['([\\', 'a([\\', 1],
])('%s is in %s %i times', (query, text, count) => {
  expect(matchesOf(query, text)).toHaveLength(count);
});

test('a match leaves out the controls around it, so replacing it keeps them', () => {
  expect(matchesOf('א', hex('202B 05D0 05B8 202C'))).toEqual([{ from: 1, to: 3 }]);
});

test('a query may be long, however its letters pair into ligatures', () => {
  expect(matchesOf('ו'.repeat(301), `ו${'װ'.repeat(150)}`)).toEqual([{ from: 0, to: 151 }]);
  const passage = GENESIS.split('\n').slice(0, 20).join(' ');
  expect(hitsOf(passage, passage)).toEqual([passage]);
});

test.each([
  [
    'anything',
    [...'אבל aA-"\u05be\u05f4\u05b7\u05b8\u05c7\u05bc\u0591\u200d\u034f\u200f\ufb2e\ufb31\ufb4f'],
    3,
  ],
  ['vavs and yods', [...'ווויי\u05f0\u05f1\u05f2\u05b7\ufb1f\ufb35'], 4],
  ['runs of vav', [...'ווו\u05f0\u05f0\u05bc'], 10],
])('the matcher agrees with a slow and obvious one on %s', (_, alphabet, queryLength) => {
  fc.assert(
    fc.property(textFrom(alphabet, queryLength), textFrom(alphabet, 60), (query, text) => {
      expect(matchesOf(query, text)).toEqual(slowFindAll(query, text));
    }),
    { numRuns: 300 },
  );
});

test('Yiddish words are found alike in ligatures, letter pairs and presentation forms', () => {
  const respell = (text, pairs) =>
    pairs.reduce((all, [from, to]) => all.replaceAll(from, to), text);
  const forms = [...hex('FB2E FB2F FB1F FB1D FB35 FB44 FB4E FB4C FB4A')].map((form) => [
    form.normalize('NFD'),
    form,
  ]);
  const page = YIDDISH.slice(0, 700);
  const spellings = [
    page,
    respell(page, forms),
    respell(page, [
      ['װ', 'וו'],
      ['ױ', 'וי'],
      ['ײ', 'יי'],
    ]),
  ];
  const words = spellings.map((text) => text.trim().split(/\s+/));
  words[0].forEach((_, index) => {
    const alike = words.map((spelling) => spelling[index]);
    for (const query of new Set(alike)) expect(hitsOf(query, alike.join('\n'))).toEqual(alike);
  });
});
