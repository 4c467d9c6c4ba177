import { expect } from '@playwright/test';
import { filesContract } from '../support/filesContract';
import { serve } from '../support/serve';
import { test } from './fixtures';

test('typing that never pauses is saved as it goes', async ({ app, page }) => {
  await page.clock.install();
  await app.startWith('');
  await page.clock.pauseAt(Date.now() + 60000);
  for (let keys = 1; keys <= 30; keys += 1) {
    await page.keyboard.type('א');
    await page.clock.runFor(100);
    await expect
      .poll(async () => (await app.readFiles())['Note.txt'])
      .toContain('א'.repeat(Math.max(0, keys - 7)));
  }
  await page.clock.resume();
  await page.reload();
  await expect(app.row('א'.repeat(23))).toBeVisible();
});

test('a full disk shows in the editor and the list, and the text waits for room', async ({
  app,
  page,
}) => {
  await app.startWith('old');
  await page.getByLabel('Full disk').check();
  await app.body.pressSequentially('1');
  await expect(page.getByRole('alert')).toContainText('Not saved – storage full');
  await expect(page.getByText('Saved', { exact: true })).toBeHidden();
  await app.tap('Back');
  await expect(app.row('1old')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Not saved – storage full');
  expect(await app.readFiles()).toEqual({ 'Note.txt': 'Note\n\nold' });

  await app.open('Note');
  await page.getByLabel('Full disk').uncheck();
  await app.body.pressSequentially('2');
  expect(await app.savedBody()).toBe('21old');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a wipe is saved, and the previous version comes back as one undoable edit', async ({
  app,
  page,
}) => {
  await app.startWith('precious');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Delete');
  await app.tap('Back');
  await app.open('Note');
  expect(await app.savedBody()).toBe('');
  await app.tap('More', 'Restore previous version');
  await expect(app.body).toHaveText('precious');
  await app.tap('Undo');
  await expect(app.body).toHaveText('');
});

test('a file found with no bytes offers its previous version', async ({ app }) => {
  await app.start({ 'Note.txt': '' });
  await app.writeFiles({ 'Note.txt': 'Note\n\nprecious' }, 'previous');
  await app.row('Note').click();
  await app.tap('Restore');
  await expect.poll(app.readFiles).toEqual({ 'Note.txt': 'Note\n\nprecious' });
});

test('a file that is not UTF-8 says so', async ({ app, page }) => {
  await app.start({ 'Old.txt': [0xf9, 0xec, 0xe5, 0xed] });
  await app.row('Old').click();
  await expect(page.getByRole('heading', { name: "Can't read this note" })).toBeVisible();
  await expect(page.getByText('not UTF-8')).toBeVisible();
});

test('import counts what came in and names what did not, and export copies it out', async ({
  app,
  page,
}) => {
  await app.start();
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Menu', 'Import');
  const file = (name, content) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  await (
    await chooser
  ).setFiles([file('good.txt', 'T\r\n\r\nbody'), file('bad.txt', [0xff, 0xfe])]);
  await expect(page.getByRole('dialog')).toContainText(/1 note imported.*bad\.txt.*not UTF-8/);

  await page.evaluate(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('out', { create: true });
  });
  await app.tap('OK', 'Menu', 'Export all');
  await expect(page.getByRole('dialog')).toContainText('1 note exported');
  expect(await app.readFiles('out')).toEqual({ 'T.txt': 'T\r\n\r\nbody' });
});

for (const [index, [name, , expected]] of filesContract.entries()) {
  test(`the browser's files: ${name}`, async ({ page }) => {
    const { url, close } = await serve('.');
    await page.goto(`${url}/app.json`);
    const result = await page
      .evaluate(
        `(async () => {
      const { filesContract } = await import('/test/support/filesContract.js');
      const { createBrowserFiles } = await import('/dev/browserFiles.js');
      return filesContract[${index}][1](createBrowserFiles());
    })()`,
      )
      .finally(close);
    expect(result).toEqual(expected);
  });
}
