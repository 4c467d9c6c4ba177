import { CONTROLS, MARKS, charNamed, codePointsOf, nameOf } from '../../hebrew/marks';

test('the table holds every combining mark of the Hebrew script, once', () => {
  const inUnicode = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
    (char) => /(?=\p{Script=Hebrew})\p{M}/u.test(char) && !/[\u05c8-\u05cf]/.test(char),
  );
  expect(MARKS.map(({ char }) => char).sort()).toEqual(inUnicode);
});

test('names and characters map one to one', () => {
  for (const { char } of [...MARKS, ...CONTROLS]) expect(charNamed(nameOf(char))).toBe(char);
});

test('other characters are named by code point', () => {
  expect(nameOf('\u2067')).toBe('U+2067');
  expect(codePointsOf('\u05d5\u{1f600}')).toBe('U+05D5 U+1F600');
});
