import * as fc from 'fast-check';
import { fileNameFor, nameKey, stemOf } from '../../notes/fileNames';
import { awkwardText } from '../support/arbitraries';
import { createDevice, launch, toBytes } from '../support/memoryServices';
import { hex } from '../support/texts';

beforeEach(() => jest.useFakeTimers());

const TITLES = [
  '',
  'a',
  'A',
  'a (2)',
  'a?',
  '..',
  '[a]',
  '50%',
  'Untitled',
  hex('05D1 05BC 05B8'),
  hex('05D1 05B8 05BC'),
  'ש'.repeat(200),
  `${'ש'.repeat(199)}ת`,
];

// Each acts on the store and on `model`, a plain map of what the notes should be.
const ACTIONS = {
  create({ store, model }, text) {
    model.set(store.create(text), { ...text, viewSize: 20 });
  },
  async import({ store, model, isFull }, text) {
    const bytes = toBytes(`${text.title}\r\n\r\n${text.body}`);
    const imported = store.importFile({
      name: 'x.txt',
      size: bytes.length,
      read: async () => bytes,
    });
    if (isFull) return expect(imported).rejects.toThrow('storage full');
    await imported;
    return model.set(store.list().find(({ id }) => !model.has(id)).id, { ...text, viewSize: 20 });
  },
  async type({ store, model }, text, id) {
    await store.open(id);
    store.edit(id, text);
    Object.assign(model.get(id), text);
  },
  async rename({ store, model }, { title }, id) {
    await store.rename(id, title);
    model.get(id).title = title;
  },
  resize({ store, model }, { body }, id) {
    store.setLook(id, { viewSize: 12 + body.length });
    model.get(id).viewSize = 12 + body.length;
  },
  async remove({ store, model }, _, id) {
    await store.remove(id);
    model.delete(id);
  },
  wait: () => jest.advanceTimersByTimeAsync(800),
  leave: ({ store }) => store.finishEdits(),
  fillOrFreeDisk(world) {
    world.isFull = !world.isFull;
  },
  async restart(world) {
    world.isFull = false;
    await world.store?.finishEdits();
    world.store = await launch(world.device, () => world.isFull && 'short');
  },
};

const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS), 'create'),
  fc.record({ title: fc.constantFrom(...TITLES), body: awkwardText(8) }),
  fc.nat(),
);

const expectNotes = async ({ store, model }) => {
  expect(
    store
      .list()
      .map(({ id }) => id)
      .sort(),
  ).toEqual([...model.keys()].sort());
  for (const [id, note] of model) {
    expect({ ...store.record(id), ...(await store.read(id)) }).toMatchObject(note);
  }
};

test('after any sequence of actions, the notes and their files are what a plain model says', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const world = { device: createDevice(), model: new Map() };
      await ACTIONS.restart(world);
      for (const [name, text, pick] of steps) {
        const id = [...world.model.keys()][pick % world.model.size];
        const needsNote = ACTIONS[name].length === 3;
        if (id || !needsNote) await ACTIONS[name](world, text, id);
        await expectNotes(world);
      }

      await ACTIONS.restart(world);
      await expectNotes(world);
      const records = world.store.list();
      expect(new Set(records.map(({ fileName }) => nameKey(fileName))).size).toBe(records.length);
      for (const { id, fileName } of records) {
        const stem = stemOf(fileNameFor(world.model.get(id).title));
        expect(fileName.replace(stem, '')).toMatch(/^( \(\d+\))?\.txt$/);
      }
    }),
  );
});
