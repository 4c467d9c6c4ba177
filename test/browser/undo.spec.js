import { expect } from '@playwright/test';
import { GENESIS } from '../support/texts';
import { expectInSight, press, test } from './fixtures';

/** Taps a button until it is disabled, and returns how many taps that took. */
const tapOut = (button) =>
  button.evaluate(async (element) => {
    let taps = 0;
    for (; !element.disabled && taps < 1000; taps += 1) {
      element.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
    return taps;
  });

test('300 words typed with pauses undo to nothing, and redo to the same text', async ({
  app,
  page,
}) => {
  const words = GENESIS.split(/\s/, 300).map((word) => `${word} `);
  await app.startWith('');
  await expect(app.button('Undo')).toBeDisabled();
  for (const [index, word] of words.entries()) {
    await page.clock.setFixedTime(index * 1500);
    await page.keyboard.insertText(word);
  }
  expect(await tapOut(app.button('Undo'))).toBe(300);
  expect(await app.savedBody()).toBe('');
  expect(await tapOut(app.button('Redo'))).toBe(300);
  expect(await app.savedBody()).toBe(words.join(''));
});

test('a paste, a moved caret and erasing each start a step, for every kind of undo', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(Date.now());
  await app.startWith('');
  await page.keyboard.type('ab');
  await app.paste('P');
  await page.keyboard.type('cd');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('ef');
  await press(page, 'Backspace', 3);

  await app.body.evaluate((content) =>
    content.dispatchEvent(
      new InputEvent('beforeinput', { inputType: 'historyUndo', cancelable: true }),
    ),
  );
  await expect(app.body).toHaveText('abPcefd');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(app.body).toHaveText('abPcd');
  await app.tap('Undo');
  await expect(app.body).toHaveText('abP');
  await app.tap('Undo');
  await app.body.pressSequentially('!');
  await expect(app.body).toHaveText('ab!');
  await expect(app.button('Redo')).toBeDisabled();
});

test('undo brings its place back into sight', async ({ app, page }) => {
  await app.startWith(`first${'\nline'.repeat(500)}\nlast`);
  await page.keyboard.type('x');
  await page.keyboard.press('ControlOrMeta+End');
  await expectInSight(page, 'last');
  await app.tap('Undo');
  await expectInSight(page, 'first');
});
