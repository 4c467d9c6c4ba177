import { exportNotes, importNotes } from '../../notes/transfer';
import { createDevice, createPickers, launch, textsOn, toBytes } from '../support/memoryServices';
import { GENESIS } from '../support/texts';

const folderOf = (files) => createDevice(files).files;
const textsIn = (files) => textsOn({ files });

test('import copies files in byte for byte, and names each that it refuses, with the cause', async () => {
  const device = createDevice({ 'notes/T.txt': 'T\n\nmine' });
  const picked = folderOf({
    'a.txt': '\ufeffT\r\n\r\nbody',
    'old.txt': [0xf9, 0xec],
    'list.txt': 'a\nb',
    'big.txt': 'a'.repeat(1000001),
  });
  expect(await importNotes(await launch(device), createPickers(picked))).toEqual({
    done: 2,
    failed: [
      { name: 'old.txt', cause: expect.stringContaining('not UTF-8') },
      { name: 'big.txt', cause: expect.stringContaining('1,000,000') },
    ],
  });
  expect(textsOn(device)).toEqual({
    'notes/T.txt': 'T\n\nmine',
    'notes/T (2).txt': '\ufeffT\r\n\r\nbody',
    'notes/list.txt': 'a\nb',
  });
});

test('export, then import on a clean install, gives the same files', async () => {
  const files = {
    'notes/Genesis.txt': GENESIS,
    'notes/a.txt': 'a?\n\none',
    'notes/Untitled.txt': '\n\n',
  };
  const pickers = createPickers(new Map());
  const progress = [];
  const result = await exportNotes(
    await launch(createDevice(files)),
    pickers,
    ({ finished, total }) => progress.push(`${finished}/${total}`),
  );
  expect([result, progress]).toEqual([{ done: 3, failed: [] }, ['0/3', '1/3', '2/3']]);
  const clean = createDevice();
  await importNotes(await launch(clean), pickers);
  expect(textsOn(clean)).toEqual(files);
});

test('export overwrites nothing, and takes unreadable files and unsaved text too', async () => {
  const store = await launch(createDevice({ 'notes/Old.txt': [0xf9] }), () => 'short');
  store.create({ title: 'New', body: 'unsaved' });
  const folder = folderOf({ 'old.TXT': 'theirs' });
  expect((await exportNotes(store, createPickers(folder))).done).toBe(2);
  expect(textsIn(folder)).toMatchObject({ 'old.TXT': 'theirs', 'New.txt': 'New\n\nunsaved' });
  expect(folder.get('Old (2).txt')).toEqual(toBytes([0xf9]));
});

test('a copy that does not fit is not counted, and no half of it is left', async () => {
  const store = await launch(createDevice({ 'notes/Short.txt': 'a', 'notes/Long.txt': GENESIS }));
  const folder = new Map();
  expect(await exportNotes(store, createPickers(folder, 100))).toEqual({
    done: 1,
    failed: [{ name: 'Long.txt', cause: 'storage full' }],
  });
  expect([...folder.keys()]).toEqual(['Short.txt']);
});

test('a cancelled picker claims nothing', async () => {
  const store = await launch(createDevice({ 'notes/A.txt': 'a' }));
  expect(await exportNotes(store, createPickers(null))).toBeNull();
  expect(await importNotes(store, createPickers(null))).toBeNull();
});
