import { MARKS, charNamed, kindOf, onDottedCircle } from './marks';
import { MEDIAL_METEG, RIGHT_METEG } from './pointing';

const keyNamed = (name) => {
  const mark = charNamed(name);
  return { name, mark, kind: kindOf(mark), cap: onDottedCircle(mark) };
};

const metegKey = (name, mark, example) => ({
  name,
  mark,
  kind: 'meteg',
  cap: onDottedCircle(example),
});

/** The first page, in reading order: the points, then the Torah's 14 commonest accents. */
export const COMMON_KEYS = [
  ['sheva', 'hiriq', 'tsere', 'segol', 'patah', 'kamatz', 'holam', 'kubutz'],
  ['dagesh', 'shin dot', 'sin dot', 'hataf segol', 'hataf patah', 'hataf kamatz'],
  ['kamatz katan', 'meteg'],
  ['tipeha', 'munah', 'merkha', 'zakef katan', 'etnahta', 'pashta', 'mahapakh', 'kadma'],
  ['tevir', 'revia', 'geresh', 'darga', 'zakef gadol', 'gershayim'],
]
  .flat()
  .map(keyNamed);

const LONG_NAME = 'holam haser for vav';
const OTHERS = MARKS.map(({ name }) => name)
  .filter((name) => name !== LONG_NAME && !COMMON_KEYS.some((key) => key.name === name))
  .map(keyNamed);

/** The second page: every other mark. Its last row is short, so its keys have room for long names. */
export const MORE_KEYS = [
  ...OTHERS.filter(({ kind }) => kind === 'accent'),
  ...OTHERS.filter(({ kind }) => kind !== 'accent'),
  keyNamed(LONG_NAME),
  metegKey('medial meteg', MEDIAL_METEG, charNamed('hataf patah') + MEDIAL_METEG),
  metegKey('right meteg', RIGHT_METEG, RIGHT_METEG + charNamed('patah')),
];
