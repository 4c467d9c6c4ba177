import { expect } from '@playwright/test';
import { lettersOnly } from '../../hebrew/stripping';
import { GENESIS, hex } from '../support/texts';
import { press, test } from './fixtures';

const VERSES = GENESIS.split('\n', 2).join('\n');

test('find counts and steps round, and each replace is one undo step', async ({ app, page }) => {
  await app.startWith(VERSES);
  await app.tap('Find');
  await page.keyboard.type('הארץ');
  for (const [name, count] of [
    ['Next match', '2 of 2'],
    ['Next match', '1 of 2'],
    ['Previous match', '2 of 2'],
  ]) {
    await app.tap(name);
    await expect(page.getByText(count)).toBeVisible();
  }
  await app.tap('Show replace');
  await page.getByLabel('Replace with').fill('$&');
  await app.tap('Replace');
  await expect(page.getByText('1 of 1')).toBeVisible();
  expect(lettersOnly(await app.savedBody())).toBe(
    lettersOnly(VERSES).replace('והארץ', () => 'ו$&'),
  );
  await app.tap('Undo', 'Replace all');
  await expect(page.getByRole('alert')).toContainText('Replaced 2 matches.');
  expect(lettersOnly(await app.savedBody())).toBe(
    lettersOnly(VERSES).replaceAll('הארץ', () => '$&'),
  );
  await app.tap('Undo');
  expect(await app.savedBody()).toBe(VERSES);
});

test('stripping takes the selection, or with none the whole note', async ({ app, page }) => {
  const word = hex('05D0 05B5 05A5 05EA');
  await app.startWith(`${word} ${word}`);
  await press(page, 'Shift+ArrowLeft', 2);
  await app.tap('More', 'Letters only');
  expect(await app.savedBody()).toBe(`את ${word}`);
  await app.tap('Undo', 'More', 'Remove trop');
  expect(await app.savedBody()).toBe(hex('05D0 05B5 05EA 20 05D0 05B5 05EA'));
  await app.tap('More', 'Remove trop');
  await expect(page.getByRole('alert')).toContainText('no trop');
});

test('a duplicate has the last key, and stripping it leaves the original alone', async ({
  app,
  page,
}) => {
  await app.startWith(VERSES);
  await page.keyboard.type('1');
  await app.tap('More', 'Duplicate note');
  await expect(app.title).toHaveValue('Note (copy)');
  await app.body.waitFor();
  await app.tap('More', 'Letters only', 'Back');
  await expect.poll(app.readFiles).toEqual({
    'Note.txt': `Note\n\n1${VERSES}`,
    'Note (copy).txt': `Note (copy)\n\n1${lettersOnly(VERSES)}`,
  });
});
