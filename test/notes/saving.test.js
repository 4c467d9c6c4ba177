import { createDevice, idOf, launch, textsOn } from '../support/memoryServices';
import { hex } from '../support/texts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The store with note A open. Set `faults.next` to act before each storage step. */
const openA = async (files = { 'notes/A.txt': 'A\n\nold' }) => {
  const device = createDevice(files);
  const faults = {};
  const store = await launch(device, (...step) => faults.next?.(...step));
  const id = idOf(store, 'A.txt');
  await store.open(id);
  const save = (body, title = 'A') => {
    store.edit(id, { title, body });
    return store.finishEdits();
  };
  return { device, faults, store, id, save };
};

const failAt = (name, message) => (step) => {
  if (step === name) throw new Error(message);
};

describe('autosave', () => {
  test('no edit waits 800 ms for its save, however steady the typing', async () => {
    const { device, store, id } = await openA();
    for (let keys = 1; keys <= 40; keys += 1) {
      store.edit(id, { title: 'A', body: 'x'.repeat(keys) });
      await jest.advanceTimersByTimeAsync(100);
      expect(textsOn(device)['notes/A.txt']).toContain('x'.repeat(Math.max(0, keys - 7)));
    }
  });

  test('going to the background saves at once, and so does an edit that arrives there', async () => {
    const { device, store, id } = await openA();
    store.edit(id, { title: 'A', body: 'one' });
    store.setInBackground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(textsOn(device)['notes/A.txt']).toBe('A\n\none');
    store.edit(id, { title: 'A', body: 'two' });
    await jest.advanceTimersByTimeAsync(0);
    expect(textsOn(device)['notes/A.txt']).toBe('A\n\ntwo');
  });

  test('a key that arrives during a save leaves the note unsaved', async () => {
    const { faults, store, id } = await openA();
    store.edit(id, { title: 'A', body: 'one' });
    faults.next = (step) => step === 'write' && store.edit(id, { title: 'A', body: 'two' });
    await store.flush();
    expect(store.isSaved(id)).toBe(false);
  });

  test('opening, resizing and backgrounding touch neither the file nor its edit time', async () => {
    const files = { 'notes/A.txt': '\ufeffOther title\r\n\r\nbody' };
    const { device, store, id } = await openA(files);
    store.open(id);
    store.setInBackground(true);
    store.setLook(id, { viewSize: 50.5, direction: 'ltr' });
    await store.finishEdits();
    expect(textsOn(device)).toEqual(files);
    expect((await launch(device)).list()).toMatchObject([
      { id, viewSize: 50.5, direction: 'ltr', updatedAt: 1000 },
    ]);
  });
});

describe('a failed save', () => {
  test.each([
    ['a short write', () => 'short', 'storage full'],
    ['ENOSPC', failAt('create', 'open failed: ENOSPC (No space left on device)'), 'storage full'],
    ['another error', failAt('move', 'Call rejected.\n→ Caused by: read-only'), 'read-only'],
  ])('by %s gives its cause, keeps both texts, and is retried', async (_, fault, cause) => {
    const { device, faults, store, id, save } = await openA();
    faults.next = fault;
    await save('new');
    expect([store.saveFailure(id), store.saveFailure()]).toEqual([cause, cause]);
    expect(textsOn(device)).toEqual({ 'notes/A.txt': 'A\n\nold' });
    expect((await store.open(id)).body).toBe('new');

    faults.next = null;
    store.setInBackground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(store.saveFailure()).toBeUndefined();
    expect(textsOn(device)).toEqual({ 'notes/A.txt': 'A\n\nnew', 'previous/A.txt': 'A\n\nold' });
  });

  test('is not caused by a record that cannot be written', async () => {
    const { faults, store, id, save } = await openA();
    faults.next = failAt('writeRecord', 'database is full');
    await save('new');
    expect(store.isSaved(id)).toBe(true);
  });
});

describe('the previous version', () => {
  test('is the file as it was opened, however many saves follow', async () => {
    const { device, save } = await openA();
    await save('one');
    await save('two');
    expect(textsOn(device)['previous/A.txt']).toBe('A\n\nold');
  });

  test('outlives a saved wipe, and the writing after it', async () => {
    const { store, id, save } = await openA();
    await save('');
    expect(await store.open(id)).toEqual({ title: 'A', body: '', hasNoBytes: false });
    await save('x');
    expect((await store.readPrevious(id)).body).toBe('old');
  });

  test('follows a rename, is not replaced by one from the list, and goes with its note', async () => {
    const { device, store, id, save } = await openA();
    await save('new');
    await store.open(id);
    await store.rename(id, 'B');
    expect(textsOn(device)).toEqual({ 'notes/B.txt': 'B\n\nnew', 'previous/B.txt': 'A\n\nold' });
    await store.remove(id);
    expect(device).toEqual(createDevice());
  });

  test("is never another note's, left under the same name", async () => {
    const { store } = await openA({ 'notes/A.txt': '', 'previous/Untitled.txt': 'gone' });
    expect(await store.hasPrevious(store.create())).toBe(false);
  });
});

describe('file names', () => {
  test.each([hex('05D1 05BC 05B8 0591').repeat(50), '[a]', '..', '50%', '???'])(
    'title %# is saved whole',
    async (title) => {
      const { device, id, save } = await openA();
      await save('body', title);
      expect(await (await launch(device)).read(id)).toMatchObject({ title, body: 'body' });
    },
  );

  test('a rename passes over a file that appeared while the app was running', async () => {
    const { device, save } = await openA();
    device.files.set('notes/B.txt', new Uint8Array([120]));
    await save('body', 'B');
    expect(textsOn(device)).toMatchObject({ 'notes/B.txt': 'x', 'notes/B (2).txt': 'B\n\nbody' });
  });
});
