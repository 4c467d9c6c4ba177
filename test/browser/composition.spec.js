import { expect } from '@playwright/test';
import { BODY_LIMIT } from '../../notes/limits';
import { createInputMethod, findText, scrollEditor } from './editorActions';
import { test } from './fixtures';

// CodeMirror's EditContext holds 10,000 characters on each side of the caret, and 30,000 at most.

const createHebrewText = (length) => ''.padEnd(length, 'אבגדהוזחט\n');
const PADDING = createHebrewText(30000);

/** Replaces each run of Hebrew text with its length, which keeps a failure's diff readable. */
const abbreviateHebrew = (text) => text.replace(/[א-ת\n]+/g, (run) => `<${run.length}>`);

const openAtMarker = async (app, padding) => {
  await app.startWith(`${padding}MARKER${padding}`);
  await findText(app, 'MARKER');
};

test('a composition stays at the caret when the EditContext overflows', async ({ app }) => {
  await openAtMarker(app, PADDING);
  await app.paste(createHebrewText(10000));
  const inputMethod = await createInputMethod(app);
  await inputMethod.composeText('abc');
  await inputMethod.commitComposition();
  expect(abbreviateHebrew(await app.savedBody())).toBe('<40000>abcMARKER<30000>');
});

test('a composition interrupted by a paste overwrites no text', async ({ app }) => {
  await openAtMarker(app, PADDING);
  const inputMethod = await createInputMethod(app);
  await inputMethod.composeText('ab');
  await app.paste(createHebrewText(40000));
  await inputMethod.composeText('cd');
  await inputMethod.commitComposition();
  expect(abbreviateHebrew(await app.savedBody())).toBe('<30000>ab<40000>cdMARKER<30000>');
});

test('a composition interrupted by a distant tap overwrites no text', async ({ app, page }) => {
  await app.startWith(`${PADDING}END`);
  const inputMethod = await createInputMethod(app);
  await inputMethod.composeText('ab');
  await scrollEditor(app, 1000000);
  await page.getByText('END').click();
  await inputMethod.composeText('cd');
  await inputMethod.commitComposition();
  expect(abbreviateHebrew(await app.savedBody())).toBe('ab<30000>ENDcd');
});

test('a composition that exceeds BODY_LIMIT overwrites no text', async ({ app }) => {
  const paddingLength = (BODY_LIMIT - 'abMARKER'.length) / 2;
  await openAtMarker(app, createHebrewText(paddingLength));
  const inputMethod = await createInputMethod(app);
  await inputMethod.composeText('abcdef');
  await inputMethod.commitComposition();
  expect(abbreviateHebrew(await app.savedBody())).toBe(
    `<${paddingLength}>abMARKER<${paddingLength}>`,
  );
});
