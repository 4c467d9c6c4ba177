import { GENESIS } from '../support/texts';
import { findText, waitForRender } from './editorActions';
import { expectInSight, test } from './fixtures';

const CHAPTER = GENESIS.slice(0, 8000).replaceAll('\n', ' ');

test('the caret stays visible when Enter splits a long paragraph', async ({ app, page }) => {
  await app.startWith(`${CHAPTER.repeat(2)} X ${CHAPTER.repeat(10)}`);
  await app.slide('Text size', 1);
  await findText(app, 'X');
  await page.keyboard.press('Enter');
  await waitForRender(app);
  await expectInSight(page, 'X');
});

test('a caret at the end of a long Hebrew paragraph stays visible on resize', async ({
  app,
  page,
}) => {
  await app.startWith(CHAPTER);
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.insertText(' 12');
  await app.slide('Text size', 1);
  await waitForRender(app);
  await expectInSight(page, '12');
});
