import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const read = (name) => readFileSync(join(__dirname, '..', 'fixtures', name), 'utf8');

export const GENESIS = read('genesis.txt');
export const YIDDISH = read('yiddish.txt');

/** Text from code points in hex, which no editor or tool can reorder: hex('05D1 05BC'). */
export const hex = (codePoints) =>
  String.fromCodePoint(...codePoints.split(' ').map((digits) => parseInt(digits, 16)));
