import { requireOptionalNativeModule } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pickers from '../../api/pickers';
import printing from '../../api/printing';
import sharing from '../../api/sharing';
import { Directory, File, Paths, disk } from './fileSystemDouble';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./fileSystemDouble'));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({}));

const bytes = new Uint8Array([1, 2, 3]);

beforeEach(() => jest.resetAllMocks());

test('each shared file is its own copy, which stays until the next start sweeps it', async () => {
  await sharing.shareFile({ name: '[a].txt', bytes });
  await sharing.shareFile({ name: '[a].txt', bytes: bytes.slice(1) });
  const first = new File(shareAsync.mock.calls[0][0]);
  expect([first.name, await first.bytes()]).toEqual(['[a].txt', bytes]);
  await sharing.sweep();
  await sharing.sweep();
  expect(Paths.cache.list()).toEqual([]);
});

test('half a file is never shared', async () => {
  disk.room = 1;
  await expect(sharing.shareFile({ name: 'a.txt', bytes })).rejects.toThrow('storage full');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a picked folder takes new files, and picked files can be read', async () => {
  Directory.pickDirectoryAsync = async () => Paths.cache;
  const file = await (await pickers.pickFolder()).create('[a].txt');
  expect(await file.write(bytes)).toBe(3);
  expect((await pickers.pickFolder()).names).toEqual(['[a].txt']);

  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'Shown.txt', size: 3, uri: Paths.cache.list()[0].uri }],
  });
  const [picked] = await pickers.pickFiles();
  expect([picked.name, await picked.read()]).toEqual(['Shown.txt', bytes]);
});

test('backing out of a picker is no failure, and a failure is no cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickFiles()).toBeNull();
  Directory.pickDirectoryAsync = () =>
    Promise.reject(new Error('The file picker was cancelled by the user'));
  expect(await pickers.pickFolder()).toBeNull();
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('No activity'));
  await expect(pickers.pickFolder()).rejects.toThrow('No activity');
});

test('printing asks Android whether it can, and takes a closed dialog for no failure', async () => {
  expect(await printing.canPrint()).toBe(true);
  requireOptionalNativeModule.mockReturnValue({ canPrint: () => false });
  expect(await printing.canPrint()).toBe(false);

  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('jam'));
  await printing.print({ html: 'x', width: 595, height: 842, margin: 36 });
  expect(printAsync.mock.calls[0][0]).toMatchObject({
    width: 595,
    textZoom: 100,
    margins: { left: 36 },
  });
  await expect(printing.print({ html: 'x' })).rejects.toThrow('jam');
});
