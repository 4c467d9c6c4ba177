import { test as base, expect } from '@playwright/test';
import { driveApp } from '../support/appDriver';
import { serve } from '../support/serve';

/** Every test that uses `app` also shows that it threw nothing and asked no other host. */
export const test = base.extend({
  app: async ({ page }, run) => {
    const { url, close } = await serve('dist');
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      if (![url, 'data:', 'blob:'].some((own) => request.url().startsWith(own)))
        faults.push(request.url());
    });
    await run(driveApp(page, url));
    await page.close();
    close();
    expect(faults).toEqual([]);
  },
});

export const press = async (page, key, times = 1) => {
  for (let count = 0; count < times; count += 1) await page.keyboard.press(key);
};

/** The screen box of the first `text` among the editor's drawn lines, if it is in sight. */
export const boxInSight = (page, text) =>
  page.evaluate((wanted) => {
    const scroller = document.querySelector('.cm-scroller');
    const walker = document.createTreeWalker(scroller, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const at = walker.currentNode.data.indexOf(wanted);
      if (at < 0) continue;
      const range = new Range();
      range.setStart(walker.currentNode, at);
      range.setEnd(walker.currentNode, at + wanted.length);
      const [box, sight] = [range, scroller].map((thing) => thing.getBoundingClientRect());
      const middle = box.top + box.height / 2;
      return middle > sight.top && middle < sight.bottom ? box.toJSON() : null;
    }
    return null;
  }, text);

export const expectInSight = (page, text) =>
  expect.poll(() => boxInSight(page, text)).not.toBeNull();
