import * as fc from 'fast-check';
import keyboard from '../../api/keyboard';
import config from '../../assets/keyboard/config.json';
import { hex } from '../support/texts';
import { setUpPhone } from './support/phone';

const phone = setUpPhone();
const mockMirror = (json) => phone.send('mirror', { json });

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ mirror: (json) => mockMirror(json) }),
}));

const background = async () => (await phone.send('painted'))[0].fill;
const layoutId = async () => (await phone.layout()).id;

const feedbackOnPress = async () => {
  await phone.send('down', await phone.placeOf('comma'));
  return {
    sound: (await phone.events('sound')).length > 0,
    vibrate: (await phone.events('vibrate')).length > 0,
    popupPreview: (await phone.send('popup')) !== null,
  };
};

test('the gear opens the settings, and choosing dark there redraws the keyboard', async () => {
  await phone.pick('comma', 'Keyboard settings');
  expect(await phone.events('link')).toEqual(['pintele://keyboard-settings']);
  expect(await background()).toBe(config.themes.light.background);
  await keyboard.mirror({ ...config.defaults, theme: 'dark' });
  expect(await background()).toBe(config.themes.dark.background);
});

test.each([
  ['the app was never opened', null],
  ['the settings are cut short', '{"theme":"da'],
  ['the settings are unknown', '{"theme":"pink","keyHeight":7,"languages":["fr"]}'],
])('the defaults hold when %s', async (_, json) => {
  if (json) await phone.send('mirror', { json });
  expect(await background()).toBe(config.themes[config.defaults.theme].background);
  expect(await layoutId()).toBe(`${config.defaults.lastLanguage}-letters`);
  expect(config.defaults).toMatchObject(await feedbackOnPress());
});

test.each(['sound', 'vibrate', 'popupPreview'])('%s can be on by itself', async (name) => {
  const feedback = { sound: false, vibrate: false, popupPreview: false, [name]: true };
  await keyboard.mirror(feedback);
  expect(await feedbackOnPress()).toEqual(feedback);
});

test('the core reads any JSON that JavaScript writes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async (json) => {
      const value = [JSON.parse(json), '"\\\b\f\n\r\t\u0001'];
      expect(await phone.send('echo', { value })).toEqual(value);
    }),
  );
});

describe('languages', () => {
  test('the last one outlives the process and a mirror of older settings', async () => {
    await phone.tap('Language');
    await keyboard.mirror({ ...config.defaults, lastLanguage: 'he' });
    await phone.launch();
    expect(await layoutId()).toBe('yi-letters');
  });

  test.each(['he', 'yi'])('with only %s enabled the Language key is hidden', async (language) => {
    await phone.tap('Language');
    await keyboard.mirror({ languages: [language] });
    expect(await layoutId()).toBe(`${language}-letters`);
    expect((await phone.send('keys')).map(({ name }) => name)).not.toContain('Language');
  });
});

describe('fields', () => {
  test.each([
    ['number', 0x2002, 'he-symbols'],
    ['phone', 0x3, 'he-symbols'],
    ['date', 0x14, 'he-symbols'],
    ['mail address', 0x21, 'he-letters'],
  ])('a %s field (type %d) opens on %s', async (_, inputType, id) => {
    await phone.tap('Trop');
    await phone.focus({ inputType });
    expect(await layoutId()).toBe(id);
  });

  test('a restart keeps the layout, unless the field has become numeric', async () => {
    await phone.tap('Trop');
    await phone.focus({ restarting: true });
    expect(await layoutId()).toBe('he-trop');
    await phone.focus({ restarting: true, inputType: 2 });
    expect(await layoutId()).toBe('he-symbols');
  });

  test.each([
    ['text', 0x80081],
    ['visible', 0x91],
    ['web', 0xe1],
    ['number', 0x12],
  ])('a %s password has no sound and no preview', async (_, inputType) => {
    await keyboard.mirror({ sound: true });
    await phone.focus({ inputType });
    expect(await feedbackOnPress()).toEqual({ sound: false, vibrate: true, popupPreview: false });
  });

  test('a password can hold alternatives, and nothing of it is stored or spoken', async () => {
    await phone.focus({ inputType: 0x81 });
    await phone.tap('alef');
    await phone.pick('kamatz', '6');
    expect(await phone.text()).toBe(hex('05D0 0036'));
    expect(await phone.send('preferences')).toEqual({});
    expect(await phone.events('speak')).toEqual([]);
  });

  test.each([
    ['runs Search', 0x2000003, [3], ''],
    ['leaves an unspecified action to the field', 0, [0], ''],
    ['breaks the line where there is no action', 1, [], '\n'],
    ['breaks the line where the action is kept off Enter', 0x40000004, [], '\n'],
  ])('Enter %s', async (_, imeOptions, actions, text) => {
    await phone.focus({ imeOptions });
    await phone.tap('Enter');
    expect(await phone.events('action')).toEqual(actions);
    expect(await phone.text()).toBe(text);
  });
});
