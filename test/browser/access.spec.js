import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { COMMON_KEYS, MORE_KEYS } from '../../hebrew/pointingKeys';
import { GENESIS } from '../support/texts';
import { test } from './fixtures';

const KEYS = [...[...COMMON_KEYS, ...MORE_KEYS].map(({ name }) => name), 'Auto', 'More marks'];

// The taps that lead from the list to each screen. The first step of some opens a note.
const OPEN = Symbol('open');
const SCREENS = {
  list: [],
  menu: ['Menu'],
  search: ['Search notes'],
  settings: ['Menu', 'Settings', 'Ionicons'],
  'keyboard setup': ['Menu', 'Keyboard setup'],
  'keyboard settings': ['Menu', 'Keyboard setup', 'Keyboard settings'],
  'keyboard help': ['Menu', 'Keyboard setup', 'Keyboard help', 'Hebrew trop'],
  editor: [OPEN],
  find: [OPEN, 'Find', 'Show replace'],
  pointing: [OPEN, 'Point'],
  'more marks': [OPEN, 'Point', 'More marks', 'Next letter', 'Next letter'],
  more: [OPEN, 'More'],
  share: [OPEN, 'Share'],
  print: [OPEN, 'Print'],
};

for (const [name, steps] of Object.entries(SCREENS)) {
  test(`${name} has no axe violation and no small target`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.start({ 'Note.txt': `Note\n\n${GENESIS.slice(0, 2000)}` });
    await app.row('Note').waitFor();
    for (const step of steps) await (step === OPEN ? app.open('Note') : app.tap(step));
    // A pressed button fades back in, and is too faint until it has.
    await page.waitForFunction(() => document.getAnimations().length === 0);

    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);

    const controls = page.locator(
      ':is(main, [role=dialog]) :is(button, input, [role=radio], [role=checkbox], [role=slider][aria-label])',
    );
    const small = await controls.evaluateAll((all) =>
      all.filter((it) => Math.min(it.offsetWidth, it.offsetHeight) < 44).map((it) => it.ariaLabel),
    );
    expect(small.filter((label) => !KEYS.includes(label))).toEqual([]);
  });
}
