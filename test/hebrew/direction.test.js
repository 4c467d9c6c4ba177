import { paragraphsOf, strongDirection } from '../../hebrew/direction';

const directions = (text, setting) => paragraphsOf(text, setting).map(({ direction }) => direction);

test.each([
  ['12. שלום world', 'rtl'],
  ['(“world”) שלום', 'ltr'],
  ['\u200fworld', 'rtl'],
  ['\u200eשלום', 'ltr'],
  ['\ufb2ea', 'rtl'],
  ['\u05f3a', 'rtl'],
  ['سلام a', 'rtl'],
  ['Привет א', 'ltr'],
  ['\u05b8a', 'ltr'],
  ['\u202ba\u202c', 'ltr'],
  ['\u2066a\u2069א', 'rtl'],
  ['\u02b9א', 'rtl'],
  ['12 … 😀', null],
])('%j runs %s', (paragraph, direction) => {
  expect(strongDirection(paragraph)).toBe(direction);
});

test('a paragraph with no strong character follows the one before, and is RTL at the top', () => {
  expect(directions('מה?\nwhat?\n\n12', 'auto')).toEqual(['rtl', 'ltr', 'ltr', 'ltr']);
  expect(directions('12\n\na', 'auto')).toEqual(['rtl', 'rtl', 'ltr']);
});

test("a note's own direction overrides every paragraph's", () => {
  expect(directions('א\na', 'ltr')).toEqual(['ltr', 'ltr']);
  expect(directions('א\na', 'rtl')).toEqual(['rtl', 'rtl']);
});
