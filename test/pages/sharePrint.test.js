import { screen } from '@testing-library/react-native';
import { renderEditor, tap, wait } from './renderApp';

test('text is shared with its last key, even when the disk is full', async () => {
  const { surface, sharing, disk } = await renderEditor('אב');
  disk.isFull = true;
  await surface.type('ג');
  await wait(800);
  await tap('Share', 'Share as text');
  expect(sharing.received).toEqual([{ title: 'Note', text: 'Note\n\nגאב' }]);
});

test('a note too long to travel as text says so, and goes as a file', async () => {
  const { sharing } = await renderEditor('a'.repeat(50000));
  await tap('Share', 'Share as text');
  expect(screen.getByRole('alert')).toHaveTextContent(/too long to send as text/);
  await tap('Share as file');
  expect(sharing.received).toMatchObject([{ name: 'Note.txt', bytes: { length: 50006 } }]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed share says why', async () => {
  const { sharing } = await renderEditor('אב');
  sharing.failure = new Error('no app can receive it');
  await tap('Share', 'Share as file');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not shared – no app can receive it/);
});

test('Print hands over the document on the chosen paper and margins', async () => {
  const { printing, surface } = await renderEditor('אב');
  await tap('Print', 'Letter', 'Wide', 'Print');
  expect(surface.native.injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('"blur"'));
  expect(printing.received).toEqual([
    {
      width: 612,
      height: 792,
      margin: 90,
      html: expect.stringMatching(/margin: 90pt.*<p dir="rtl">אב/s),
    },
  ]);
});

test.each([
  ['No print service available', { canPrint: async () => false }],
  ['Not printed – spooler stopped', { failure: new Error('spooler stopped') }],
])('"%s" offers Share', async (message, fault) => {
  const { printing, sharing } = await renderEditor('אב');
  Object.assign(printing, fault);
  await tap('Print', 'Print');
  expect(screen.getByText(message)).toBeOnTheScreen();
  await tap('Share', 'Share as text');
  expect([printing.received.length, sharing.received.length]).toEqual([0, 1]);
});
