import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, tap, wait } from './renderApp';

test('rows are in the bundled font, aligned and marked for their direction', async () => {
  await renderApp({ 'notes/a.txt': 'שלום\n\nhello' });
  expect(await screen.findByText('\u200fשלום')).toHaveStyle({
    fontFamily: 'EzraSILSR',
    textAlign: 'right',
  });
  expect(screen.getByText('\u200ehello')).toHaveStyle({ textAlign: 'left' });
});

test("a screen reader reaches a row's actions, and a failed delete says why", async () => {
  const { files, texts } = await renderApp({ 'notes/a.txt': 'a\n\nhello' });
  files.remove = () => Promise.reject(new Error('read-only'));
  fireEvent(await screen.findByText(/hello/), 'accessibilityAction');
  await tap('Delete', 'Delete');
  expect(screen.getByRole('alert')).toHaveTextContent(/Delete failed – read-only/);
  expect(Object.keys(texts())).toEqual(['notes/a.txt']);
});

test('with no system keyboard, as on iOS, its pages are not offered', async () => {
  await renderApp();
  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  await tap('Menu');
  expect(screen.queryByLabelText(/keyboard/i)).toBeNull();
  await tap('Settings');
  expect(screen.getByLabelText('Default editor size')).toHaveAccessibilityValue({ text: '20 pt' });
});

test('a cancelled export claims nothing', async () => {
  await renderApp({ 'notes/a.txt': 'a' });
  await tap('Menu', 'Export all');
  expect(screen.queryByText(/export/i)).toBeNull();
});

test('a double tap on New makes one note', async () => {
  const { texts } = await renderApp();
  const button = await screen.findByLabelText('New');
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await wait();
  expect(texts()).toEqual({ 'notes/Untitled.txt': '\n\n' });
});
