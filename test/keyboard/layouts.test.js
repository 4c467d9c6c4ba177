import config from '../../assets/keyboard/config.json';
import { CONTROLS, MARKS } from '../../hebrew/marks';
import { hex } from '../support/texts';
import { LAYOUTS, choicesOf, keysOf, layoutWithId, routeBetween } from './support/layouts';

const CHOICES = LAYOUTS.flatMap(choicesOf);
const outputsOf = (keys) => keys.map(({ output }) => output);
const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));
const alternativesOf = (id, output) =>
  outputsOf(keysOf(layoutWithId(id)).find((key) => key.output === output).alternatives);

test('there are seven layouts', () => {
  expect(LAYOUTS.map(({ id }) => id).join(' ')).toBe(
    'he-format he-letters he-symbols he-trop yi-format yi-letters yi-symbols',
  );
});

describe.each(LAYOUTS)('$id', (layout) => {
  const keys = keysOf(layout);

  test('gives each key its own id and name', () => {
    expect(new Set(keys.map(({ id }) => id)).size).toBe(keys.length);
    expect(new Set(keys.map(({ name }) => name)).size).toBe(keys.length);
  });

  test('gives each key and alternative a cap, a name, and either an output or an action', () => {
    const whole = ({ label, icon, name, output, action }) =>
      (label || icon) && name && Boolean(output) !== Boolean(action);
    expect(choicesOf(layout).filter((choice) => !whole(choice))).toEqual([]);
  });

  test('has five rows, Backspace, and the bottom row', () => {
    expect(layout.rows).toHaveLength(5);
    expect(layout.rows[3].at(-1).action).toBe('backspace');
    const switches = ['Symbols', layout.id === 'he-letters' ? 'Trop' : 'Format'].filter(
      (name) => !layout.id.endsWith(name.toLowerCase()),
    );
    expect(layout.rows[4].map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Language', ...switches, 'comma', 'Space', 'Enter']),
    );
  });

  test('is one tap from its letters at most', () => {
    const letters = layoutWithId(`${layout.language}-letters`);
    expect(routeBetween(layout, letters).length).toBeLessThan(2);
  });
});

test('the layouts type all 88 code points of the Hebrew block, each by itself', () => {
  const block = [...range(0x591, 0x5c7), ...range(0x5d0, 0x5ea), ...range(0x5ef, 0x5f4)];
  expect(block).toHaveLength(88);
  expect(outputsOf(CHOICES)).toEqual(expect.arrayContaining(block));
});

test('no output holds a dotted circle or a presentation form', () => {
  expect(outputsOf(CHOICES).join('')).not.toMatch(/[\u25cc\ufb1d-\ufb4f]/);
});

test('marks have their names from the table, and sit on a dotted circle', () => {
  for (const { char, name } of MARKS) {
    for (const choice of CHOICES.filter(({ output }) => output === char)) {
      expect(choice).toMatchObject({ name, label: `\u25cc\u200c${char}` });
    }
  }
});

test.each(['he-format', 'yi-format'])('%s has the 12 controls by name', (id) => {
  for (const { char, name, fullName } of CONTROLS) {
    expect(keysOf(layoutWithId(id))).toContainEqual(
      expect.objectContaining({ output: char, label: name, name, caption: fullName }),
    );
  }
});

test.each(['he-letters', 'yi-letters'])('%s is in the standard Israeli order', (id) => {
  const letters = (row) => outputsOf(row).filter((output) => /^[\u05d0-\u05ea]$/.test(output));
  const [, upper, middle, lower] = layoutWithId(id).rows;
  expect(letters(upper).join('')).toBe('קראטוןםפ');
  expect(letters(middle).join('')).toBe('שדגכעיחלךף');
  expect(letters(lower).join('')).toBe('זסבהנמצתץ');
});

test('the digits are the top row in Yiddish, and behind ten vowels in Hebrew', () => {
  const [top] = layoutWithId('he-letters').rows;
  const vowels = MARKS.filter(({ kind }) => kind === 'vowel').map(({ char }) => char);
  expect(vowels).toEqual(expect.arrayContaining(outputsOf(top)));
  expect(top.map(({ alternatives }) => alternatives.at(-1).output).join('')).toBe('1234567890');
  expect(outputsOf(layoutWithId('yi-letters').rows[0]).join('')).toBe('1234567890');
});

test('every trop mark, paseq and medial meteg is a single tap', () => {
  expect(outputsOf(keysOf(layoutWithId('he-trop')))).toEqual(
    expect.arrayContaining([...range(0x591, 0x5af), hex('05C0'), hex('200D 05BD')]),
  );
});

test('the Hebrew letters have the lone dots, meteg, maqaf and sof pasuq', () => {
  expect(outputsOf(choicesOf(layoutWithId('he-letters')))).toEqual(
    expect.arrayContaining([...hex('05BC 05C1 05C2 05BD 05BE 05C3')]),
  );
});

test('vav and kamatz offer their three other forms', () => {
  expect(alternativesOf('he-letters', 'ו')).toEqual(
    ['05D5 05BC', '05D5 05B9', '05D5 05BA'].map(hex),
  );
  expect(alternativesOf('he-letters', hex('05B8'))).toEqual([...hex('05C7 05B3 0036')]);
});

test.each([
  ['he-letters', '05BC', 'אבגדהוזטיךכלמנסףפצקרשת'],
  ['yi-letters', '05BC', 'בכפ'],
  ['yi-letters', '05BF', 'בכפ'],
  ['yi-letters', '05F3', 'גזחצת'],
])('%s offers %s on each of %s', (id, mark, letters) => {
  for (const letter of letters) expect(alternativesOf(id, letter)).toContain(letter + hex(mark));
});

test('in Yiddish the quotes offer geresh and gershayim, and the digits offer symbols', () => {
  const first = (output) => alternativesOf('yi-letters', output)[0];
  expect([...`'"1234567890`].map(first).join('')).toBe('\u05f3\u05f4!@#$%^&*)(');
});

test.each(Object.entries(config.themes))('text in the %s theme passes WCAG AA', (_, theme) => {
  const luminance = (colour) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);
  for (const { fill, ink, hint } of Object.values(theme.styles)) {
    for (const text of [ink, hint]) {
      const ratio = (luminance(text) + 0.05) / (luminance(fill) + 0.05);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
