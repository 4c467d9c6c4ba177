import { lettersOnly } from '../../hebrew/stripping';
import { createSearch } from '../../notes/search';
import { createDevice, launch } from '../support/memoryServices';
import { GENESIS } from '../support/texts';

const FILES = {
  'notes/Bad.txt': [0xff],
  'notes/G.txt': `G\n\n${GENESIS}`,
  'notes/T.txt': 'בארון\n\nx',
};

const hitsFor = async (search, query, stop = new AbortController()) => {
  const hits = [];
  await search(query, (hit) => hits.push(hit), stop.signal);
  return hits;
};

test('search finds titles and bodies to their very end, past a note that cannot be read', async () => {
  const [inBody, inTitle] = await hitsFor(createSearch(await launch(createDevice(FILES))), 'בארון');
  const { before, match, after } = inBody.passage;
  expect(lettersOnly(`${before}[${match}]${after}`)).toBe('…ויחנטו אתו ויישם [בארון] במצרים׃');
  expect(GENESIS.startsWith(match, inBody.found.at)).toBe(true);
  expect(inTitle).toEqual({ record: expect.objectContaining({ fileName: 'T.txt' }) });
});

test('a search sees a note as it is after an edit', async () => {
  const store = await launch(createDevice({ 'notes/A.txt': 'A\n\nold' }));
  const search = createSearch(store);
  expect(await hitsFor(search, 'old')).toHaveLength(1);
  store.edit(store.list()[0].id, { title: 'A', body: 'new' });
  await store.flush();
  expect(await hitsFor(search, 'old')).toEqual([]);
});

test('a search that is stopped reports no more', async () => {
  const stop = new AbortController();
  const hits = hitsFor(createSearch(await launch(createDevice(FILES))), 'א', stop);
  stop.abort();
  expect(await hits).toEqual([]);
});
