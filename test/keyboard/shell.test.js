import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CORE, SHELL, javac, scratchFolder, sourcesIn } from './support/java';

// What the shell overrides or inherits from Android's View and InputMethodService. Nothing here can
// check these names: read a member's reference page before adding it.
const INHERITED = `
  onCreate onDestroy onSharedPreferenceChanged onCreateInputView onStartInputView onFinishInputView
  onEvaluateFullscreenMode onComputeInsets onAttachedToWindow onApplyWindowInsets onMeasure onDraw
  onTouchEvent onHoverEvent announceForAccessibility getLocationInWindow getResources invalidate
  isShown requestApplyInsets requestLayout setMeasuredDimension super
`.match(/\w+/g);

const folder = scratchFolder();
const read = (path) => readFileSync(path, 'utf8');
const SOURCES = Object.fromEntries(sourcesIn(SHELL).map((path) => [basename(path), read(path)]));

const missingName = (message, source, line) =>
  message === 'method.does.not.override.superclass'
    ? source.split('\n')[line].match(/(\w+)\(/)[1]
    : message.match(/^(?:doesnt\.exist:|cant\.resolve\S* kindname\.\w+,) ([\w.]+)/)?.[1];

const importedFromAndroid = (source) =>
  [...source.matchAll(/^import (android[\w.]*)\.(\w+);/gm)].flatMap((match) => match.slice(1));

/** Compiles with no Android classes, and returns the errors that their absence does not explain. */
const unexplainedErrors = (sources) => {
  for (const [name, source] of Object.entries(sources)) writeFileSync(join(folder, name), source);
  const options = ['-XDrawDiagnostics', '-XDshould-stop.ifError=FLOW', '-Xmaxerrs', '1000'];
  const output = javac(...options, '-d', folder, ...sourcesIn(folder), ...sourcesIn(CORE));
  return [...output.matchAll(/^(\w+\.java):(\d+):\d+: compiler\.err\.(.*)/gm)]
    .filter(([, file, line, message]) => {
      const source = sources[file];
      const explained = source ? [...INHERITED, ...importedFromAndroid(source)] : [];
      return !source || !explained.includes(missingName(message, source, line));
    })
    .map(([error]) => error);
};

test('the shell compiles, but for the Android classes', () => {
  expect(unexplainedErrors(SOURCES)).toEqual([]);
});

test.each([
  ['a missing import', 'PhoneHost.java', 'import android.net.Uri;', ''],
  ['a wrong call into the core', 'KeysView.java', 'down(finger, x, y)', 'down(x, y, finger)'],
  ['a misspelt override', 'KeyboardService.java', 'View onCreateInputView', 'View onCreateView'],
  ['a duty of the host left out', 'PhoneHost.java', 'void vibrate', 'void buzz'],
])('the check catches %s', (_, file, right, wrong) => {
  const errors = unexplainedErrors({ ...SOURCES, [file]: SOURCES[file].replace(right, wrong) });
  expect(errors).toContainEqual(expect.stringContaining(file));
});

test('the core imports only collections, which every Android has', () => {
  const imports = sourcesIn(CORE).flatMap((path) => read(path).match(/(?<=^import ).*/gm) ?? []);
  const allowed = /^(java\.util\.(\w*List|\w*Map|Collections);|app\.pintele\.keyboard\.core\.)/;
  expect(imports.filter((name) => !allowed.test(name))).toEqual([]);
});

test('nothing in the keyboard logs', () => {
  for (const path of [...sourcesIn(SHELL), ...sourcesIn(CORE)]) {
    expect(read(path)).not.toMatch(/\bLog(ger)?\b|System\.(out|err)|printStackTrace/);
  }
});
