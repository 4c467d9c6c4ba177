import { expect } from '@playwright/test';
import { clustersOf } from '../../hebrew/clusters';
import { nameOf } from '../../hebrew/marks';
import { hasVowel } from '../../hebrew/pointing';
import { lettersOnly } from '../../hebrew/stripping';
import { pressesFor } from '../support/panelPlan';
import { GENESIS, hex } from '../support/texts';
import { boxInSight, test } from './fixtures';

const [VERSE] = GENESIS.split('\n');

test('bare Genesis 1:1 is pointed and accented in at most 42 taps', async ({ app }) => {
  const taps = clustersOf(VERSE)
    .filter((cluster) => /^[א-ת]/.test(cluster))
    .flatMap((pointed) => [
      ...pressesFor(pointed).map(({ mark }) => nameOf(mark)),
      ...(hasVowel(pointed) ? [] : ['Next letter']),
    ])
    .slice(0, -1);
  await app.startWith(lettersOnly(VERSE));
  await app.tap('Point', ...taps);
  expect(taps.length + 1).toBeLessThanOrEqual(42);
  expect((await app.savedBody()).normalize('NFD')).toBe(VERSE.normalize('NFD'));
});

test('a wrong vowel under an accent is fixed in three taps, as one undo step', async ({
  app,
  page,
}) => {
  const text = hex('05D4 05B7 05E9 05C1 05B8 05DE 05B8 0596 05D9 05B4 05DD');
  await app.startWith(text);
  const { left, top, width, height } = await boxInSight(page, hex('05DE 05B8 0596'));
  await app.tap('Point');
  await page.touchscreen.tap(left + width * 0.8, top + height / 2);
  await expect(app.body).not.toBeFocused();
  await app.tap('patah');
  expect(await app.savedBody()).toBe(hex('05D4 05B7 05E9 05C1 05B8 05DE 05B7 0596 05D9 05B4 05DD'));
  await expect(page.locator('.current')).toHaveText(hex('05DE 05B7 0596'));
  await app.tap('Undo');
  expect(await app.savedBody()).toBe(text);
  await expect(app.button('Undo')).toBeDisabled();
});

test('a long press adds a second vowel, and chips remove marks and controls', async ({ app }) => {
  await app.startWith(hex('200F 05DC 05B8 0591 200E 0A 61 20 FB2E'));
  await app.tap('Point', 'Remove RLM', 'Remove LRM');
  await app.hold(app.button('hiriq'));
  await app.tap('Remove etnahta', 'Next letter', 'Next letter', 'Previous letter', 'Next letter');
  expect(await app.savedBody()).toBe(hex('05DC 05B8 034F 05B4 0A 61 20 FB2E'));
  await app.tap('More marks', 'right meteg');
  expect(await app.savedBody()).toBe(hex('05DC 05B8 034F 05B4 0A 61 20 05D0 05BD 034F 05B7'));
});

test('a reader who has only scrolled starts pointing where they are', async ({ app, page }) => {
  await app.start({ 'Note.txt': `Note\n\nא${'\nב'.repeat(500)}` });
  await app.open('Note');
  await page.locator('.cm-scroller').evaluate((scroller) => scroller.scrollTo(0, 5000));
  await app.tap('Point');
  await expect(page.locator('.current')).toHaveText('ב');
});

test('Auto stays off once it is turned off', async ({ app, page }) => {
  await app.startWith('אב');
  await app.tap('Point', 'Auto');
  await page.reload();
  await app.open('Note');
  await app.tap('Point', 'patah', 'munah');
  expect(await app.savedBody()).toBe(hex('05D0 05B7 05A3 05D1'));
});

test('four lines show above either page of the panel on a small phone', async ({ app, page }) => {
  await app.startWith(VERSE);
  for (const name of ['Point', 'More marks']) {
    await app.tap(name);
    expect((await page.locator('.cm-scroller').boundingBox()).height).toBeGreaterThanOrEqual(
      4 * 34 + 6,
    );
  }
});

test('with no Hebrew letter, the panel says what it is for', async ({ app, page }) => {
  await app.startWith('English');
  await app.tap('Point');
  await expect(page.getByText('puts vowels and trop on Hebrew letters')).toBeVisible();
});
