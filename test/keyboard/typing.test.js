import * as fc from 'fast-check';
import { GENESIS, YIDDISH, hex } from '../support/texts';
import { LAYOUTS, keysOf, layoutWithId } from './support/layouts';
import { setUpPhone } from './support/phone';

const phone = setUpPhone();

/** Each tap and long press of a layout that types something, the longest output first. */
const gesturesOn = (layout) =>
  [
    ...keysOf(layout).map(({ name, output, action }) => ({
      output: action === 'enter' ? '\n' : output,
      make: () => phone.tap(name),
    })),
    ...keysOf(layout).flatMap((key) =>
      key.alternatives.map(({ name, output }) => ({
        output,
        make: () => phone.pick(key.name, name),
      })),
    ),
  ]
    .filter(({ output }) => output)
    .sort((a, b) => b.output.length - a.output.length);

const type = async (text, ids) => {
  const gestures = ids.flatMap((id) =>
    gesturesOn(layoutWithId(id)).map((each) => ({ ...each, id })),
  );
  let shown;
  for (let at = 0; at < text.length;) {
    const { id, make, output } = gestures.find((each) => text.startsWith(each.output, at));
    if (id !== shown) await phone.goTo((shown = id));
    await make();
    at += output.length;
  }
};

test('long-pressing vav and picking shuruq types it as one edit', async () => {
  await phone.send('down', { x: 233, y: 172 });
  await phone.wait(400);
  await phone.send('move', { x: 235, y: 115 });
  await phone.send('up', { x: 235, y: 115 });
  expect(await phone.events('commit')).toEqual([hex('05D5 05BC')]);
});

test('bet, then etnahta from the trop layout', async () => {
  await phone.tap('bet', 'Trop', 'etnahta');
  expect(await phone.text()).toBe(hex('05D1 0591'));
});

test('long-pressing tsadi in Yiddish offers its geresh form', async () => {
  await phone.tap('Language');
  await phone.pick('tsadek', 'tsadek with geresh');
  expect(await phone.text()).toBe(hex('05E6 05F3'));
});

test('the Format layout types RLM', async () => {
  await phone.tap('Trop', 'Format', 'RLM');
  expect(await phone.text()).toBe(hex('200F'));
});

test.each(LAYOUTS)('every gesture on $id commits its output as one edit', async (layout) => {
  await phone.goTo(layout.id);
  const gestures = gesturesOn(layout);
  for (const { make } of gestures) await make();
  expect(await phone.events('commit')).toEqual(gestures.map(({ output }) => output));
});

test('each Yiddish form is one gesture, whatever came before', async () => {
  const forms = [
    ...['05D0 05B7', '05D0 05B8', '05D1 05BF', '05D5 05BC', '05D9 05B4', '05F2 05B7', '05DB 05BC'],
    ...['05E4 05BC', '05E4 05BF', '05E9 05C2', '05EA 05BC', '05F0', '05F1', '05F2'],
  ].map(hex);
  const pairs = forms.flatMap((first) => forms.flatMap((second) => [first, second]));
  for (const form of pairs) await type(form, ['yi-letters']);
  expect(await phone.events('commit')).toEqual(pairs);
});

describe.each(['he', 'yi'])('brackets in %s', (language) => {
  test.each(['()', '[]', '{}', '<>'])(
    '%s type in logical order, with mirrored caps',
    async (pair) => {
      const [opening, closing] = pair;
      const symbols = layoutWithId(`${language}-symbols`);
      const keyShowing = (shape) => keysOf(symbols).find(({ label }) => label === shape).name;
      expect(keyShowing(closing)).toMatch(/^opening/);
      await phone.goTo(symbols.id);
      await phone.tap(keyShowing(closing));
      await type('אבג', [`${language}-letters`]);
      await phone.tap('Symbols', keyShowing(opening));
      expect(await phone.text()).toBe(opening + hex('05D0 05D1 05D2') + closing);
    },
  );
});

test.each([
  ['the first chapter of Genesis', GENESIS, 31, ['he-letters', 'he-trop']],
  ['a page of Yiddish', YIDDISH, 30, ['yi-letters']],
])('%s is typed code point for code point', async (_, source, lines, layouts) => {
  const text = source.split('\n').slice(0, lines).join('\n');
  expect(text.length).toBeGreaterThan(3000);
  await type(text, layouts);
  expect(await phone.text()).toBe(text);
});

describe('Backspace', () => {
  const after = async (field) => {
    await phone.send('fill', field);
    await phone.tap('Backspace');
    return phone.text();
  };

  test('takes a pointed letter one code point at a time, the letter last', async () => {
    await phone.tap('bet', 'dagesh', 'kamatz', 'Trop', 'etnahta');
    for (const left of [hex('05D1 05BC 05B8'), hex('05D1 05BC'), hex('05D1'), '']) {
      await phone.tap('Backspace');
      expect(await phone.text()).toBe(left);
    }
  });

  test('takes exactly the last code point or whole emoji of any text', async () => {
    const single = [
      '05D0',
      '05B2',
      '05BD',
      '034F',
      '200F',
      '0020',
      '000A',
      '0031',
      '0301',
      '10900',
    ];
    const emoji = [
      ...['1F600', '2721 FE0F', '1F44D 1F3FD', '0031 FE0F 20E3', '1F1EE 1F1F1', '00A9 FE0F'],
      '1F468 200D 1F469 200D 1F467 200D 1F466',
      '1F469 1F3FB 200D 2764 FE0F 200D 1F48B 200D 1F468 1F3FF',
      '1F3F4 E0067 E0062 E0077 E006C E0073 E007F',
    ];
    const texts = fc.array(fc.constantFrom(...single, ...emoji).map(hex), {
      minLength: 1,
      size: 'medium',
    });
    await fc.assert(
      fc.asyncProperty(texts, async (pieces) => {
        expect(await after({ before: pieces.join('') })).toBe(pieces.slice(0, -1).join(''));
      }),
      { numRuns: 300 },
    );
  });

  test.each([
    ['05D0 05B2 200D 05BD', '05D0 05B2 200D'],
    ['05D0 05B2 200D', '05D0 05B2'],
    ['05D0 200D 1F600', '05D0 200D'],
    ['05D0 FE0F', '05D0'],
    ['0031 1F3FD', '0031'],
    ['1F1EE 1F1F1 1F1FA', '1F1EE 1F1F1'],
  ])('leaves of %s only %s', async (before, left) => {
    expect(await after({ before: hex(before) })).toBe(hex(left));
  });

  test('takes one flag from a run longer than it reads', async () => {
    const flag = hex('1F1EE 1F1F1');
    expect(await after({ before: flag.repeat(41) })).toBe(flag.repeat(40));
  });

  test('takes a selection and nothing more', async () => {
    expect(await after({ before: 'ab', selected: 'cd' })).toBe('ab');
  });

  test('sends the Delete key to a field that hides its text', async () => {
    expect(await after({ before: 'ab', unreadable: true })).toBe('ab');
    expect(await phone.events('deleteKey')).toHaveLength(1);
  });
});
