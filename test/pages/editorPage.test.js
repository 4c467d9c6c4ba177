import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';
import { START_MS } from '../../components/BodySurface';
import { renderApp, renderEditor, startSurface, tap, wait } from './renderApp';

const emit = (name, event) => act(async () => DeviceEventEmitter.emit(name, event));

test("a new note raises Android's keyboard", async () => {
  await renderApp();
  await tap('New');
  expect((await startSurface()).native.requestFocus).toHaveBeenCalled();
});

test('a web view that dies is replaced by a new one, which gets the newest text', async () => {
  const { surface } = await renderEditor('אב');
  await surface.type('ג');
  fireEvent(screen.getByTestId('web view'), 'renderProcessGone');
  const next = await startSurface();
  expect(next.native).not.toBe(surface.native);
  expect(next.text).toBe('גאב');
});

test('a surface that never starts says so, touches nothing, and can be tried again', async () => {
  const files = { 'notes/a.txt': 'a\r\n\r\nhello' };
  const { texts } = await renderApp(files);
  fireEvent.press(await screen.findByText(/hello/));
  await screen.findByTestId('web view');
  await wait(START_MS);
  expect(screen.getByText("The editor didn't start")).toBeOnTheScreen();
  await tap('Try again');
  expect((await startSurface()).text).toBe('hello');
  expect(texts()).toEqual(files);
});

test("Android's Back closes the panel first, then saves and leaves", async () => {
  const { surface, texts } = await renderEditor('אב');
  await surface.type('ג');
  await tap('Point');
  expect(screen.getByLabelText('kamatz')).toBeOnTheScreen();
  await emit('hardwareBackPress');
  expect(screen.queryByLabelText('kamatz')).toBeNull();
  expect(screen.getByLabelText('Note title')).toBeOnTheScreen();
  await emit('hardwareBackPress');
  await wait();
  expect(screen.getByLabelText('New')).toBeOnTheScreen();
  expect(texts()['notes/Note.txt']).toBe('Note\n\nגאב');
});

test('the background saves at once, a failure is announced, and the foreground retries', async () => {
  AppState.addEventListener.mockClear();
  const { surface, disk, texts } = await renderEditor('אב');
  const enter = async (state) => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    await wait();
  };
  disk.isFull = true;
  await surface.type('ג');
  await enter('background');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not saved – storage full',
  );
  disk.isFull = false;
  await enter('active');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(texts()['notes/Note.txt']).toBe('Note\n\nגאב');
});

test('the editor makes room for the keyboard', async () => {
  await renderEditor('אב');
  const hasRoom = () =>
    screen.root.findAll(({ props }) => props.style?.[0]?.height === 301).length > 0;
  await emit('keyboardDidShow', { endCoordinates: { height: 301 } });
  expect(hasRoom()).toBe(true);
  await emit('keyboardDidHide');
  expect(hasRoom()).toBe(false);
});

test('a page that fails to render shows a way back, and loses no text', async () => {
  const { surface, sharing, texts } = await renderEditor('אב');
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await surface.type('ג');
  sharing.failure = new Error('busy');
  AccessibilityInfo.announceForAccessibility.mockImplementationOnce(() => {
    throw new Error('broken');
  });
  await tap('Share', 'Share as text', 'Back to notes');
  log.mockRestore();
  expect(await screen.findByText(/גאב/)).toBeOnTheScreen();
  expect(texts()['notes/Note.txt']).toBe('Note\n\nגאב');
});
