import { expect } from '@playwright/test';
import { hex } from '../support/texts';
import { test } from './fixtures';

const TWO = { 'One.txt': 'One\n\nfirst', 'Two.txt': 'Two\n\nsecond' };

test('a fresh install is empty, and a new note is ready to type in', async ({ app, page }) => {
  await app.start();
  await expect(app.button('Create your first note')).toBeVisible();
  await app.tap('New');
  await expect(app.body).toBeFocused();
  await page.keyboard.type('שלום');
  await app.tap('Back');
  await expect(app.row('שלום')).toHaveCount(1);
  await expect.poll(app.readFiles).toEqual({ 'Untitled.txt': '\n\nשלום' });
});

test('the newest edit comes first, and its file follows its title', async ({ app, page }) => {
  await app.start(TWO);
  await app.open('One');
  await app.title.fill('Uno?');
  await page.keyboard.press('Enter');
  await expect(app.body).toBeFocused();
  await expect
    .poll(app.readFiles)
    .toEqual({ 'Uno.txt': 'Uno?\n\nfirst', 'Two.txt': TWO['Two.txt'] });
  await app.tap('Back');
  await expect(app.row(/first|second/)).toContainText(['Uno?', 'Two']);
});

test('Delete asks first, then removes the row and the file', async ({ app }) => {
  await app.start(TWO);
  await app.hold(app.row('One'));
  await app.tap('Delete', 'Cancel');
  await app.hold(app.row('One'));
  await app.tap('Delete', 'Delete');
  await expect(app.row(/first|second/)).toContainText(['Two']);
  await expect.poll(app.readFiles).toEqual({ 'Two.txt': TWO['Two.txt'] });
});

test('Rename refuses a title that is too long, and numbers a clash', async ({ app, page }) => {
  await app.start(TWO);
  await app.hold(app.row('One'));
  await app.tap('Rename');
  await app.title.fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('200');
  await expect(app.title).toHaveValue('One');
  await app.title.fill('two');
  await app.tap('Rename');
  await expect
    .poll(app.readFiles)
    .toEqual({ 'two (2).txt': 'two\n\nfirst', 'Two.txt': TWO['Two.txt'] });
});

test('search shows the passage, and opens the note at it', async ({ app, page }) => {
  const word = hex('05D0 0591 05D5 05B9 05E8');
  await app.start({ ...TWO, 'Far.txt': `Far\n\n${'line\n'.repeat(500)}a ${word} b` });
  await app.tap('Search notes');
  await page.keyboard.type('אורx');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(page.getByText('1 note found')).toBeVisible();
  await app.open(`a ${word} b`);
  await expect(page.locator('.current')).toHaveText(word);
  await expect(page.locator('.current')).toBeInViewport();
});

test('settings apply to new notes and previews, after a restart too', async ({ app, page }) => {
  await app.start();
  await app.tap('Menu', 'Settings');
  await app.slide('Default editor size', 1);
  await page.getByRole('slider', { name: 'Default print size' }).press('ArrowRight');
  await page.getByRole('radio', { name: 'LTR' }).click();
  await app.tap('Ezra SIL SR');
  await expect(page.getByText('Reserved Font Names')).toBeVisible();
  await page.reload();
  await app.tap('New');
  await expect(app.body).toHaveCSS('font-size', '96px');
  await expect(page.locator('.cm-line')).toHaveCSS('direction', 'ltr');
  await app.tap('Print');
  await expect(page.getByText('14.5 pt')).toBeVisible();
});

test('the dev entry loads its samples', async ({ app, page }) => {
  await app.start();
  await app.tap('Load samples');
  await expect(page.getByText('4 notes')).toBeVisible();
});
