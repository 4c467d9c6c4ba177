import { expect } from '@playwright/test';
import { lettersOnly } from '../../hebrew/stripping';
import { GENESIS } from '../support/texts';
import { selectAllNatively } from './editorActions';
import { expectInSight, test } from './fixtures';

// These texts are compared with ===, since a diff of a million characters would never finish.

test('all of Genesis is pasted, edited, resized and undone, and comes back exactly', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('New');
  await expect(app.body).toBeFocused();
  await app.paste(GENESIS);
  await page.keyboard.insertText('אב');
  await page.keyboard.press('Backspace');
  await app.slide('Text size', 0.4);
  await app.tap('Undo');
  await app.savedBody('Untitled.txt');
  await page.reload();
  await app.open(GENESIS.slice(0, 12));
  await app.body.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+c');
  expect((await page.evaluate(() => navigator.clipboard.readText())) === `${GENESIS}אב`).toBe(true);
});

test("the system's Select all takes the whole note, not only what is drawn", async ({
  app,
  page,
}) => {
  await app.startWith(GENESIS);
  await selectAllNatively(app);
  await page.keyboard.press('x');
  expect((await app.savedBody()).slice(0, 100)).toBe('x');
});

test('a note takes keys up to a million characters, and refuses whole an edit past that', async ({
  app,
  page,
}) => {
  const text = GENESIS.repeat(6).slice(0, 999998);
  await app.startWith(text);
  await app.paste('abc');
  await expect(page.getByRole('alert')).toContainText('1,000,000');
  await page.keyboard.type('אבג');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('ד');
  expect((await app.savedBody()) === `אד${text}`).toBe(true);
});

test('find, point, replace and strip work in a million characters', async ({ app, page }) => {
  const half = GENESIS.repeat(3).slice(0, GENESIS.repeat(3).lastIndexOf('\n', 499990));
  await app.startWith(`${half}\nזזז\n${half}`);
  await app.tap('Find');
  await page.keyboard.type('זזז');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
  await app.tap('Point', 'patah');
  await expect(page.locator('.current')).toBeInViewport();
  expect((await app.savedBody()) === `${half}\nז\u05b7זז\n${half}`).toBe(true);
  await app.tap('More', 'Letters only', 'Find');
  await page.getByLabel('Find text').fill('הארץ');
  await app.tap('Show replace', 'Replace all');
  expect(
    (await app.savedBody()) === lettersOnly(`${half}\nזזז\n${half}`).replaceAll('הארץ', ''),
  ).toBe(true);
});

test('one paragraph of 200,000 characters takes keys in its middle', async ({ app, page }) => {
  const half = `${GENESIS.slice(0, 100000).replaceAll('\n', ' ')} `;
  await app.startWith(`${half}MIDDLE ${half}`);
  await app.tap('Find');
  await page.keyboard.type('middle');
  await app.tap('Find');
  await page.keyboard.type('אבג');
  await page.keyboard.press('Backspace');
  await expectInSight(page, 'MIDDLE');
  expect((await app.savedBody()) === `${half}אבMIDDLE ${half}`).toBe(true);
});
