import { createNoteStore } from '../../notes/noteStore';
import { createAppSettings } from '../../notes/settings';
import { readSummary } from '../../notes/summaries';
import { createDevice, createStorage, idOf, launch, textsOn } from '../support/memoryServices';
import { hex } from '../support/texts';

const record = (fileName, rest) =>
  JSON.stringify({ fileName, createdAt: 1, updatedAt: 2, viewSize: 30, direction: 'ltr', ...rest });

const FILES = { 'notes/A.txt': 'A\n\na', 'notes/B.txt': 'B\n\nb' };

const bodiesIn = async (store) =>
  (await Promise.all(store.list().map(({ id }) => store.read(id)))).map(({ body }) => body).sort();

test.each([
  ['lost', {}],
  ['not JSON', { 'note:1': '{"fileNa', 'note:2': 'null' }],
  [
    'full of wrong types',
    { 'note:1': record('A.txt', { updatedAt: 'x', viewSize: 500, direction: 7 }) },
  ],
  ['stale', { 'note:1': record('Gone.txt'), 'note:2': record('../previous/A.txt') }],
  ['doubled', { 'note:1': record('A.txt'), 'note:2': record('A.txt') }],
  ['renaming onto another note', { 'note:1': record('A.txt', { pendingName: 'B.txt' }) }],
])('with the records %s, each file is listed once and opens', async (_, records) => {
  const device = createDevice(FILES, records);
  const store = await launch(device);
  expect(await bodiesIn(store)).toEqual(['a', 'b']);
  for (const { updatedAt, viewSize } of store.list()) {
    expect([2, 1000]).toContain(updatedAt);
    expect([20, 30]).toContain(viewSize);
  }
  expect(textsOn(device)).toEqual(FILES);
  expect(device.records.size).toBe(2);
});

test('a failed listing drops nothing, lets no new note take a name, and can be tried again', async () => {
  const device = createDevice(
    { 'notes/untitled.txt': '\n\na' },
    { 'note:1': record('untitled.txt') },
  );
  const before = structuredClone([[...device.files], [...device.records]]);
  let isBroken = true;
  const store = await launch(device, (step) => {
    if (isBroken && step === 'list') throw new Error('I/O error');
  });
  store.create({ title: '', body: 'b' });
  await store.flush();
  expect([store.startFailure(), store.saveFailure()]).toEqual(['I/O error', 'I/O error']);
  expect(JSON.stringify([[...device.files], [...device.records]])).toBe(JSON.stringify(before));

  isBroken = false;
  await store.start();
  await store.flush();
  expect(textsOn(device)).toEqual({
    'notes/untitled.txt': '\n\na',
    'notes/Untitled (2).txt': '\n\nb',
  });
});

test('a save that a power cut emptied does not replace the note', async () => {
  const device = createDevice({ ...FILES, 'ready/A.txt': '' });
  await launch(device);
  expect(textsOn(device)).toEqual(FILES);
});

test('a listing that is wrongly empty drops nothing', async () => {
  const storage = createStorage(createDevice(FILES, { 'note:1': record('A.txt') }));
  storage.files.list = async () => [];
  const store = createNoteStore(storage, createAppSettings(storage.records));
  await store.start();
  expect(store.list()).toMatchObject([{ id: '1', viewSize: 30 }]);
});

test('a file whose name the system respelt keeps its record', async () => {
  const device = createDevice(
    { [`notes/${hex('05D1 05B8 05BC')}.txt`]: 'a' },
    { 'note:1': record(`${hex('05D1 05BC 05B8')}.txt`) },
  );
  const store = await launch(device);
  expect(store.list()).toMatchObject([{ id: '1', viewSize: 30 }]);
  expect(await bodiesIn(store)).toEqual(['a']);
});

test('an unreadable file is listed with its cause, left as it is, and can be deleted', async () => {
  const bytes = [0xf9, 0xec, 0xe5, 0xed];
  const device = createDevice({ ...FILES, 'notes/Old.txt': bytes });
  const store = await launch(device);
  const id = idOf(store, 'Old.txt');
  expect(await readSummary(store, store.record(id))).toMatchObject({
    heading: { text: 'Old' },
    failure: expect.stringContaining('not UTF-8'),
  });
  await expect(store.open(id)).rejects.toThrow('not UTF-8');
  await expect(store.rename(id, 'New')).rejects.toThrow('not UTF-8');
  expect([...(await store.readBytes(id))]).toEqual(bytes);
  await store.remove(id);
  expect(textsOn(device)).toEqual(FILES);
});

test('an oversized file is refused without being read', async () => {
  const steps = [];
  const store = await launch(
    createDevice({ 'notes/Big.txt': 'a'.repeat(4e6) }),
    (step) => void steps.push(step),
  );
  await expect(store.open(idOf(store, 'Big.txt'))).rejects.toThrow('1,000,000');
  expect(steps).not.toContain('read');
});
