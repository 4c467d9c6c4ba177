import { createDevice, createPickers, launch, toBytes } from '../support/memoryServices';
import { importNotes } from '../../notes/transfer';

// Each scenario is stopped at every one of its storage steps, in every way that a phone stops.

beforeEach(() => jest.useFakeTimers());

const LOOK = { viewSize: 33.5, direction: 'ltr' };
const record = (fileName, rest) =>
  JSON.stringify({ fileName, createdAt: 1, updatedAt: 2, ...LOOK, ...rest });

const FILES = {
  'notes/A.txt': 'A\n\nold',
  'previous/A.txt': 'A\n\nolder',
  'notes/B.txt': 'B\n\nother',
  'previous/B.txt': 'B\n\nother before',
};
const RECORDS = { 'note:a': record('A.txt'), 'note:b': record('B.txt') };

const edit = (text) => async (store) => {
  await store.open('a');
  store.edit('a', text);
  await store.finishEdits();
  return store.isSaved('a');
};

// `act` resolves to true once the user has been told that it is done. A note is "title:body".
const SCENARIOS = {
  create: {
    after: ['A:old', 'B:new', 'B:other'],
    async act(store) {
      const id = store.create({ title: 'B', body: 'new' }, LOOK);
      await store.finishEdits();
      return store.isSaved(id);
    },
  },
  save: { after: ['A:new', 'B:other'], act: edit({ title: 'A', body: 'new' }) },
  'save and rename': { after: ['B:other', 'b:new'], act: edit({ title: 'b', body: 'new' }) },
  rename: {
    after: ['B:other', 'C:old'],
    act: (store) => store.rename('a', 'C').then(() => store.isSaved('a')),
  },
  delete: { after: ['B:other'], act: (store) => store.remove('a').then(() => true) },
  'save and delete': {
    between: ['A:new', 'B:other'],
    after: ['B:other'],
    async act(store) {
      await edit({ title: 'A', body: 'new' })(store);
      await store.remove('a');
      await store.flush();
      return true;
    },
  },
  import: {
    after: ['A:imported', 'A:old', 'B:other'],
    async act(store) {
      const picked = new Map([['x.txt', toBytes('A\r\n\r\nimported')]]);
      return (await importNotes(store, createPickers(picked))).done === 1;
    },
  },
  'start-up recovery': {
    files: { 'ready/B.txt': 'B\n\nnewer', 'saving/A.txt': 'A\n\nha', 'notes/A.txt': 'C\n\nold' },
    records: { 'note:a': record('A.txt', { pendingName: 'C.txt' }) },
    after: ['B:newer', 'C:old'],
    act: async () => true,
  },
};

const fail = () => {
  throw new Error('stopped');
};

// Nothing reaches storage after a crash, which is the same as every later step failing.
const FAULTS = {
  crash: (step, at) => step >= at && fail(),
  error: (step, at) => step === at && fail(),
  'three errors': (step, at) => step >= at && step < at + 3 && fail(),
  'short write': (step, at) => step >= at && 'short',
};

const run = async ({ files, records, act }, fault) => {
  const device = createDevice({ ...FILES, ...files }, { ...RECORDS, ...records });
  let steps = 0;
  const store = await launch(device, () => fault(steps++));
  const isAcknowledged = await act(store).catch(() => false);
  jest.clearAllTimers();
  return { device, steps, isAcknowledged };
};

const notesAfterRestart = async (device) => {
  const store = await launch(device);
  const read = async (found) => ({ ...found, ...(await store.read(found.id)) });
  return Promise.all(store.list().map(read));
};

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  test.each(Object.keys(FAULTS))('survives a %s at every step', async (kind) => {
    const { steps, isAcknowledged: works } = await run(scenario, () => {});
    expect(works).toBe(true);

    for (let at = 0; at <= steps; at += 1) {
      const { device, isAcknowledged } = await run(scenario, (step) => FAULTS[kind](step, at));
      const notes = await notesAfterRestart(device);
      const allowed = isAcknowledged
        ? [scenario.after]
        : [['A:old', 'B:other'], scenario.between, scenario.after];
      expect(allowed).toContainEqual(notes.map(({ title, body }) => `${title}:${body}`).sort());
      for (const note of notes.filter(({ body }) => body !== 'imported'))
        expect(note).toMatchObject(LOOK);

      // Nothing is left but each note's previous version, which a delete removes first.
      const others = [...device.files.keys()].filter((path) => !path.startsWith('notes/'));
      const ids = scenario.after.length === 1 && others.length === 1 ? ['b'] : ['a', 'b'];
      const kept = notes.filter(({ id }) => ids.includes(id));
      expect(others.sort()).toEqual(kept.map(({ fileName }) => `previous/${fileName}`).sort());
      expect(device.records.size).toBe(notes.length);
    }
  });
});
