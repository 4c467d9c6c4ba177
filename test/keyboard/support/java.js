import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..', '..');
export const MODULE = join(ROOT, 'modules', 'keyboard', 'android', 'src', 'main');
export const SHELL = join(MODULE, 'java', 'app', 'pintele', 'keyboard');
export const CORE = join(SHELL, 'core');

export const sourcesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.java'))
    .map((name) => join(folder, name));

/** A folder that lasts as long as the test file. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'pintele-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
};

/** Compiles as Java 8, which keeps out most of what Android 7 lacks. Returns the complaints. */
export const javac = (...args) => {
  const options = ['-J-XX:TieredStopAtLevel=1', '--release', '8', '-Xlint:all,-options'];
  const { error, stderr } = spawnSync('javac', [...options, ...args], { encoding: 'utf8' });
  if (error) throw new Error("The keyboard's tests need a JDK on the PATH.", { cause: error });
  // The JVM mentions options that it takes from the environment.
  return stderr.replace(/^(NOTE: )?Picked up .*\r?\n/gm, '');
};
