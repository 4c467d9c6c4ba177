import { expect } from '@playwright/test';
import { hex } from '../support/texts';
import { test } from './fixtures';

test("the dev entry's keyboard is set up, types, and opens its settings over a note", async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('Set up the keyboard', 'Open input settings', 'Choose keyboard');
  await page.getByLabel('Test field').click();
  await app.hold(app.button('vav'));
  await app.tap('shuruq');
  await expect(page.getByLabel('Test field')).toHaveValue(hex('05D5 05BC'));
  await expect(page.getByLabel(/Step . done/)).toHaveCount(3);

  await app.tap('Back', 'New', 'bet', 'Trop', 'etnahta');
  await app.hold(app.button('comma'));
  await app.tap('Keyboard settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.tap('Back');
  await app.body.click();
  await expect(page.getByRole('region', { name: 'Hebrew trop' })).toHaveCSS(
    'background-color',
    'rgb(21, 32, 57)',
  );
  expect(await app.savedBody('Untitled.txt')).toBe(hex('05D1 0591'));
});
