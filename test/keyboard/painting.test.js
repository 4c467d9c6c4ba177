import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import config from '../../assets/keyboard/config.json';
import { LAYOUTS, keysOf } from './support/layouts';
import { PORTRAIT, setUpPhone } from './support/phone';

const phone = setUpPhone();

const within =
  ({ left, top, right, bottom }) =>
  ({ x, y }) =>
    x >= left && x <= right && y >= top && y <= bottom;

const expectCaps = (painted, cells, keys) => {
  expect(cells.map(({ name }) => name)).toEqual(keys.map(({ name }) => name));
  cells.forEach(({ box }, index) => {
    const { icon, label } = keys[index];
    const text = /[\u0590-\u05ff]/.test(label) ? `\u200f${label}` : label;
    const cap = icon ? { line: expect.any(String) } : { text, face: 'BUNDLED' };
    expect(painted.filter(within(box))).toContainEqual(expect.objectContaining(cap));
  });
};

const expectInside = (inner, outer) => {
  const margins = [inner.left - outer.left, inner.top - outer.top];
  margins.push(outer.right - inner.right, outer.bottom - inner.bottom);
  expect(Math.min(...margins)).toBeGreaterThan(-0.01);
};

const keepPicture = async (name) => {
  const folder = process.env.KEYBOARD_PICTURES;
  if (!folder) return;
  mkdirSync(folder, { recursive: true });
  await phone.send('picture', { file: join(folder, `${name}.svg`) });
};

describe.each(Object.keys(config.themes))('in the %s theme', (theme) => {
  test.each(LAYOUTS)('$id paints each cap on its key, and a popup over them', async (layout) => {
    await phone.mirror({ theme });
    await phone.goTo(layout.id);
    const painted = await phone.send('painted');
    expect(painted[0].fill).toBe(config.themes[theme].background);
    expectCaps(painted, await phone.send('keys'), keysOf(layout));

    const key = keysOf(layout).find(({ alternatives }) => alternatives.length > 1);
    await phone.hold(key.name);
    const { frame, cells } = await phone.send('popup');
    const held = await phone.send('painted');
    const popupStart = held.findIndex(({ box }) => box?.top === frame.top);
    expectCaps(held.slice(popupStart), cells, key.alternatives);
    await keepPicture(`${layout.id}-${theme}`);
  });
});

test('keys stay clear of the system bars, and popups stay in the view, on any screen', async () => {
  const screens = fc.record({
    width: fc.integer({ min: 320, max: 1280 }),
    height: fc.integer({ min: 300, max: 1280 }),
    insetLeft: fc.nat(48),
    insetRight: fc.nat(48),
    insetBottom: fc.nat(48),
  });
  const heights = fc.constantFrom(...Object.keys(config.rowHeights));
  const check = async (screen, keyHeight, layout) => {
    await phone.mirror({ keyHeight });
    await phone.send('resize', screen);
    await phone.goTo(layout.id);
    const { height, headroom } = await phone.send('size');
    const safe = {
      left: screen.insetLeft,
      right: screen.width - screen.insetRight,
      bottom: height - screen.insetBottom,
    };
    expect(height).toBeLessThan(screen.height);
    for (const { box } of await phone.send('keys')) expectInside(box, { ...safe, top: headroom });
    for (const key of keysOf(layout).filter(({ output }) => output.trim())) {
      await phone.hold(key.name);
      expectInside((await phone.send('popup')).frame, { ...safe, top: 0 });
      await phone.send('cancel');
    }
  };
  await fc.assert(fc.asyncProperty(screens, heights, fc.constantFrom(...LAYOUTS), check), {
    numRuns: 25,
  });
});

test.each(Object.entries(config.rowHeights))(
  'key height %s gives rows of %d',
  async (keyHeight, row) => {
    const before = await phone.send('size');
    await phone.mirror({ keyHeight });
    const [{ box }] = await phone.send('keys');
    expect(box.bottom - box.top).toBe(row);
    expect((await phone.send('size')).height - before.height).toBe(5 * (row - config.rowHeights.m));
  },
);

test.each([
  ['portrait', PORTRAIT],
  ['landscape', { width: 740, height: 336, insetLeft: 30, insetRight: 48 }],
])('the preview names a mark that looks like another, in %s', async (name, screen) => {
  await phone.mirror({ keyHeight: 's' });
  await phone.send('resize', screen);
  await phone.goTo('he-trop');
  await phone.send('down', await phone.placeOf('yerah ben yomo'));
  expect((await phone.send('painted')).map(({ text }) => text)).toContain('yerah ben yomo');
  await keepPicture(`preview-${name}`);
});

test('lifting the finger leaves the picture as it was', async () => {
  const before = await phone.send('painted');
  const place = await phone.hold('vav');
  expect(await phone.send('painted')).not.toEqual(before);
  await phone.send('up', place);
  expect(await phone.send('painted')).toEqual(before);
});

test("Enter's icon tells a line break, Go, Search, Send, Done and Previous apart", async () => {
  const { box } = (await phone.send('keys')).at(-1);
  const drawings = new Set();
  for (const imeOptions of [1, 2, 3, 4, 6, 7]) {
    await phone.focus({ imeOptions });
    const lines = (await phone.send('painted')).filter(within(box)).filter(({ line }) => line);
    expect(lines).not.toEqual([]);
    drawings.add(JSON.stringify(lines));
    await keepPicture(`enter-${imeOptions}`);
  }
  expect(drawings.size).toBe(6);
});
