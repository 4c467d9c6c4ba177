import * as fc from 'fast-check';
import { checkFileSize, decodeNote, encodeNote, oneLine } from '../../notes/fileFormat';
import { awkwardText } from '../support/arbitraries';
import { toBytes } from '../support/memoryServices';

const read = (content) => decodeNote(toBytes(content), 'Name.TXT');

test('any title and body come back code point for code point', () => {
  fc.assert(
    fc.property(awkwardText(5).map(oneLine), awkwardText(30), (title, body) => {
      expect(read(encodeNote({ title, body }))).toEqual({ title, body });
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['\ufeffT\r\n\r\nbody', 'T', 'body'],
  ['T\r\ra\rb', 'T', 'a\nb'],
  ['T\n\n\n a \n', 'T', '\n a \n'],
  ['\n\n', '', ''],
  ['a\nb\nc', 'Name', 'a\nb\nc'],
  ['one line', 'Name', 'one line'],
  ['one line\n', 'Name', 'one line\n'],
  [`${'a'.repeat(200)}\n\nb`, 'a'.repeat(200), 'b'],
  [`${'a'.repeat(201)}\n\nb`, 'Name', `${'a'.repeat(201)}\n\nb`],
  ['', 'Name', ''],
])('file %# reads as a title and a body', (content, title, body) => {
  expect(read(content)).toEqual({ title, body });
});

test.each([
  ['Windows-1255', [0xf9, 0xec, 0xe5, 0xed]],
  ['UTF-16', [0xff, 0xfe, 0xd0, 0x05]],
  ['a file cut inside a letter', [0xd7, 0x90, 0xd7]],
])('%s is refused as not UTF-8', (_, bytes) => {
  expect(() => read(bytes)).toThrow('not UTF-8');
});

test('the largest possible note is read, and one character more is not', () => {
  const largest = toBytes(`\ufeff${'\ufb2e'.repeat(200)}\r\n\r\n${'\ufb2e'.repeat(1000000)}`);
  expect(() => checkFileSize(largest.length)).not.toThrow();
  expect(read(largest).body).toHaveLength(1000000);
  expect(() => checkFileSize(largest.length + 1)).toThrow('1,000,000');
  expect(() => read('a'.repeat(1000001))).toThrow('1,000,000');
});

test('a line break in a title becomes one space', () => {
  expect(oneLine('a\r\nb\nc\u2028d')).toBe('a b c d');
});
