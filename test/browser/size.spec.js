import { expect } from '@playwright/test';
import { GENESIS } from '../support/texts';
import { expectInSight, test } from './fixtures';

test('the size follows the slider, and is still there after a restart', async ({ app, page }) => {
  await app.startWith(GENESIS.slice(0, 500));
  await app.slide('Text size', 1);
  await expect(app.body).toHaveCSS('font-size', '96px');
  await app.tap('Back');
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('"viewSize":96');
  await page.reload();
  await app.open('Note');
  await expect(app.body).toHaveCSS('font-size', '96px');
  await expect(app.body).toHaveCSS('font-family', /EzraSILSR/);
});

test('the line being read stays in sight as the size changes', async ({ app, page }) => {
  await app.startWith(Array.from({ length: 5000 }, (_, line) => `#${line}#`).join('\n'));
  await page.locator('.cm-scroller').evaluate((scroller) => scroller.scrollTo(0, 80000));
  const topLine = () =>
    page.locator('.cm-scroller').evaluate((scroller) => {
      const { left, top } = scroller.getBoundingClientRect();
      return document.elementFromPoint(left + 40, top + 17).textContent;
    });
  await expect.poll(topLine).toMatch(/^#\d{4}#$/);
  const line = await topLine();
  for (const fraction of [1, 0]) {
    await app.slide('Text size', fraction);
    await expectInSight(page, line);
  }
});

test('a pinch changes the size in half points, and stops at the limit', async ({ app, page }) => {
  await app.startWith(GENESIS.slice(0, 500));
  const touch = await page.context().newCDPSession(page);
  const pinch = async (from, to) => {
    for (let step = 0; step <= 20; step += 1) {
      const gap = from + ((to - from) * step) / 20;
      const touchPoints = [-gap, gap].map((offset, id) => ({ x: 180 + offset, y: 400, id }));
      await touch.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
  await pinch(50, 150);
  await expect(app.body).toHaveCSS('font-size', /^[345]\d(\.5)?px$/);
  await pinch(150, 10);
  await expect(app.body).toHaveCSS('font-size', '12px');
  await expect(page.getByText('12 pt')).toBeVisible();
});
