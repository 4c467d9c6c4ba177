import * as fc from 'fast-check';
import config from '../../assets/keyboard/config.json';
import { hex } from '../support/texts';
import { PORTRAIT, centreOf, setUpPhone } from './support/phone';

const phone = setUpPhone();
const { send } = phone;

describe('a tap', () => {
  test('at the very edge of the screen reaches the nearest key', async () => {
    const { y } = await phone.placeOf('shin');
    await phone.tapAt({ x: 0, y });
    await phone.tapAt({ x: PORTRAIT.width, y });
    expect(await phone.text()).toBe(hex('05E9 05E3'));
  });

  test('above the keys or on the navigation bar does nothing', async () => {
    const { height, headroom } = await send('size');
    await phone.tapAt({ x: 100, y: headroom - 1 });
    await phone.tapAt({ x: 100, y: height - 1 });
    expect(await send('events')).toEqual([]);
  });

  test.each([
    [22, '05D1'],
    [40, '05D4'],
  ])('on bet that slides %d points types %s', async (distance, typed) => {
    const { x, y } = await phone.placeOf('bet');
    await send('down', { x, y });
    await send('up', { x: x + distance, y });
    expect(await phone.text()).toBe(hex(typed));
  });

  test('may be as slow as it likes on a key with no alternatives', async () => {
    await send('up', await phone.hold('ayin'));
    expect(await phone.text()).toBe(hex('05E2'));
  });
});

describe('a second finger', () => {
  const overlap = async (names, liftOrder) => {
    const places = [];
    for (const name of names)
      places.push({ ...(await phone.placeOf(name)), finger: places.length });
    for (const place of places) await send('down', place);
    for (const place of places) await send('move', place);
    for (const finger of liftOrder) await send('up', places[finger]);
  };

  test.each([[[0, 1]], [[1, 0]]])(
    'keeps the order pressed when fingers lift as %j',
    async (order) => {
      await overlap(['alef', 'bet'], order);
      expect(await phone.text()).toBe(hex('05D0 05D1'));
    },
  );

  test('lands on the layout that the first one chose', async () => {
    await overlap(['Symbols', 'sheva'], [0, 1]);
    expect(await phone.text()).toBe('1');
  });
});

describe('a long press', () => {
  test('types the first alternative if the finger stays, even at an edge', async () => {
    const { y } = await phone.placeOf('shin');
    await send('down', { x: 1, y });
    await phone.wait(config.holdMs);
    await send('up', { x: 3, y });
    expect(await phone.text()).toBe(hex('05E9 05C1'));
  });

  test('follows a finger that slides along below the strip', async () => {
    const { y } = await phone.hold('kamatz');
    const { x } = centreOf((await send('popup')).cells[2].box);
    await send('up', { x, y });
    expect(await phone.text()).toBe('6');
  });

  test.each([-160, 80])('types nothing if the finger leaves by %d points', async (distance) => {
    const { x, y } = await phone.hold('bet');
    await send('up', { x, y: y + distance });
    expect(await phone.text()).toBe('');
  });

  test('on space opens the picker and types nothing', async () => {
    await send('up', await phone.hold('Space'));
    expect(await phone.events('picker')).toHaveLength(1);
    expect(await phone.text()).toBe('');
  });

  test('on comma leads to the help page', async () => {
    await phone.pick('comma', 'Keyboard help');
    expect(await phone.events('link')).toEqual(['pintele://keyboard-help']);
    expect(await phone.text()).toBe('');
  });

  test('on Backspace repeats until the finger lifts, through a restart of the field', async () => {
    await send('fill', { before: 'abcdefgh' });
    const place = await phone.hold('Backspace');
    await phone.focus({ restarting: true });
    await phone.wait(3 * config.repeatMs);
    await send('up', place);
    await phone.wait(1000);
    expect(await phone.text()).toBe('abcd');
  });
});

test.each([
  ['the system cancels it', () => send('cancel')],
  ['another field takes the focus', () => phone.focus()],
  ['the phone turns', () => send('resize', { width: 740, height: 360 })],
])('a touch types nothing once %s', async (_, interrupt) => {
  const place = await phone.hold('bet');
  await interrupt();
  await send('up', place);
  expect(await phone.text()).toBe('');
});

test('any storm of touches types at most once a finger, and leaves nothing running', async () => {
  const step = fc.record({
    kind: fc.constantFrom('down', 'move', 'up', 'wait'),
    finger: fc.nat(1),
    x: fc.integer({ min: -20, max: 380 }),
    y: fc.integer({ min: 0, max: 400 }),
    ms: fc.nat(800),
  });
  const check = async (steps) => {
    await phone.install();
    for (const each of steps) await send(each.kind, each);
    for (const finger of [0, 1]) await send('up', { finger, x: 180, y: 200 });
    const events = await send('events');
    await phone.wait(5000);
    expect(await send('events')).toEqual(events);
    expect(await send('popup')).toBeNull();
    const fingers = steps.filter(({ kind }) => kind === 'down');
    expect((await phone.events('commit')).length).toBeLessThanOrEqual(fingers.length);
  };
  await fc.assert(fc.asyncProperty(fc.array(fc.noBias(step), { minLength: 20 }), check));
});

describe('under a screen reader', () => {
  const explore = async (name) => {
    const place = await phone.placeOf(name);
    await send('explore', place);
    await send('explore', place);
    return place;
  };

  test('each key passed is named once, and lifting types the last', async () => {
    await explore('bet');
    await phone.wait(1000);
    await send('stopExploring', await explore('kamatz'));
    expect(await phone.events('speak')).toEqual(['bet', 'kamatz']);
    expect(await phone.text()).toBe(hex('05B8'));
  });

  test('resting on a key offers its alternatives by name', async () => {
    const { y } = await explore('vav');
    await phone.wait(2000);
    const { x } = centreOf((await send('popup')).cells[1].box);
    await send('explore', { x, y });
    await send('stopExploring', { x, y });
    expect(await phone.events('speak')).toEqual(['vav', 'shuruq', 'holam male']);
    expect(await phone.text()).toBe(hex('05D5 05B9'));
  });

  test('sliding off the top types nothing', async () => {
    const { x } = await explore('kamatz');
    await send('stopExploring', { x, y: (await send('size')).headroom + 1 });
    expect(await phone.text()).toBe('');
  });

  test('listening to Backspace deletes nothing', async () => {
    await send('fill', { before: 'abc' });
    await explore('Backspace');
    await phone.wait(5000);
    expect(await phone.text()).toBe('abc');
  });

  test("a new layout and the field's action are named", async () => {
    await phone.focus({ imeOptions: 3 });
    await send('stopExploring', await explore('Trop'));
    await explore('Enter');
    expect(await phone.events('speak')).toEqual(['Trop', 'Hebrew trop', 'Search']);
  });
});
