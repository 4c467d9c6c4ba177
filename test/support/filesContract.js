// What every files service must do, as the phone does it. It imports nothing, so that a browser
// can load it too. Each case is [what it shows, what to do, the result].

const bytes = (...values) => new Uint8Array(values);
const read = async (files, path, limit) => [...(await files.read(path, limit))];
const outcome = (promise) =>
  promise.then(
    () => 'done',
    () => 'refused',
  );

const NAMES = [
  '[a].txt',
  '50%.txt',
  '%41.txt',
  'a #1 & b+c;.txt',
  '{a}^`.txt',
  '\u05d1\u05bc\u05b8 😀.txt',
  `${'ש'.repeat(125)}.txt`,
].sort();

export const filesContract = [
  ['a folder never written to is empty', (files) => files.list('notes'), []],
  [
    'bytes come back as written, all of them or the first few',
    async (files) => {
      await files.write('notes/a', bytes(0, 255, 13, 10));
      return [
        await read(files, 'notes/a'),
        await read(files, 'notes/a', 2),
        await read(files, 'notes/a', 9),
      ];
    },
    [
      [0, 255, 13, 10],
      [0, 255],
      [0, 255, 13, 10],
    ],
  ],
  [
    'a write replaces the whole file',
    async (files) => {
      await files.write('notes/a', bytes(1, 2, 3));
      await files.write('notes/a', bytes(4));
      const { size, modifiedAt } = await files.stat('notes/a');
      return [size, modifiedAt > 0];
    },
    [1, true],
  ],
  [
    'awkward names are kept as they are, through a move too',
    async (files) => {
      for (const name of NAMES) {
        await files.write(`saving/${name}`, bytes());
        await files.move(`saving/${name}`, `notes/${name}`);
      }
      return [await files.list('saving'), (await files.list('notes')).sort()];
    },
    [[], NAMES],
  ],
  [
    'a missing file has no stat, cannot be read or moved, and may be removed',
    async (files) => [
      await files.stat('notes/a'),
      await outcome(files.read('notes/a')),
      await outcome(files.read('notes/a', 1)),
      await outcome(files.move('notes/a', 'notes/b')),
      await outcome(files.remove('notes/a')),
    ],
    [null, 'refused', 'refused', 'refused', 'done'],
  ],
  [
    'a move overwrites only when told to, and removing its source then removes nothing',
    async (files) => {
      await files.write('ready/a', bytes(1));
      await files.write('notes/a', bytes(2));
      const refused = [
        await outcome(files.move('ready/a', 'notes/a')),
        await read(files, 'notes/a'),
      ];
      await files.move('ready/a', 'notes/a', { overwrite: true });
      await files.remove('ready/a');
      return [...refused, await read(files, 'notes/a')];
    },
    ['refused', [2], [1]],
  ],
  [
    'a removed file is gone',
    async (files) => {
      await files.write('notes/a', bytes(1));
      await files.remove('notes/a');
      return files.list('notes');
    },
    [],
  ],
];
