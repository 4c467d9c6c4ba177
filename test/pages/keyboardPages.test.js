import { act, fireEvent, screen } from '@testing-library/react-native';
import layouts from '../../assets/keyboardLayouts';
import { renderApp, renderEditor, tap, wait } from './renderApp';

const withKeyboard = (firstLink) => {
  const status = { enabled: false, selected: false };
  const keyboard = {
    status: async () => status,
    openInputSettings: jest.fn(),
    showPicker: jest.fn(),
    mirror: jest.fn(),
  };
  const links = { subscribe: jest.fn((listener) => void listener(firstLink)) };
  return { keyboard, links, status };
};

const linkNamed = (name) =>
  layouts[0].rows
    .flat()
    .flatMap((key) => key.alternatives)
    .find((entry) => entry.name === name).url;

test('setup ticks each step when the system reports it, and not before', async () => {
  const { keyboard, status } = await renderApp({}, withKeyboard());
  const ticksSoon = () => wait(500).then(() => screen.queryAllByLabelText(/Step . done/).length);
  await tap('Set up the keyboard', 'Open input settings');
  expect([keyboard.openInputSettings.mock.calls.length, await ticksSoon()]).toEqual([1, 0]);
  status.enabled = true;
  expect(await ticksSoon()).toBe(1);
  await tap('Choose keyboard');
  status.selected = true;
  expect([keyboard.showPicker.mock.calls.length, await ticksSoon()]).toEqual([1, 2]);
  fireEvent.changeText(screen.getByLabelText('Test field'), 'א');
  expect(await ticksSoon()).toBe(3);
});

test('the gear opens settings from cold; changes are stored and mirrored; a language stays', async () => {
  const { keyboard, device } = await renderApp({}, withKeyboard(linkNamed('Keyboard settings')));
  await tap('Dark', 'Large', 'Sound', 'Hebrew', 'Yiddish');
  const settings = {
    theme: 'dark',
    keyHeight: 'l',
    sound: true,
    vibrate: true,
    popupPreview: true,
    languages: ['yi'],
  };
  expect(keyboard.mirror).toHaveBeenLastCalledWith(settings);
  expect(JSON.parse(device.records.get('keyboardSettings'))).toEqual(settings);
  await tap('Back');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('"?" opens help over a note, which keeps its web view', async () => {
  const { links, surface } = await renderEditor('אב', withKeyboard());
  await act(async () => links.subscribe.mock.lastCall[0](linkNamed('Keyboard help')));
  for (const { name } of layouts) expect(screen.getByLabelText(name)).toBeOnTheScreen();
  await tap('Hebrew letters');
  expect(screen.getAllByText(/^Hold: /)).toHaveLength(
    layouts[0].rows.flat().flatMap((key) => key.alternatives).length,
  );
  expect(screen.getByText('RLM · U+200F')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByTestId('web view').props.native).toBe(surface.native);
});
