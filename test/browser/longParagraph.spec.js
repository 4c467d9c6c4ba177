import { expect } from '@playwright/test';
import { GENESIS } from '../support/texts';
import {
  createInputMethod,
  findText,
  scrollEditor,
  selectAllNatively,
  waitForRender,
} from './editorActions';
import { expectInSight, test } from './fixtures';

// Each word is followed by its index, which identifies the scroll position.
const PARAGRAPH = GENESIS.split(/\s+/)
  .map((word, index) => `${word} ${index}`)
  .join(' ');
const MIDDLE_INDEX = '10000';
const SCROLL_STEP_PX = 250;
const SCROLL_STEP_COUNT = 70;

const getVisibleWordIndexes = (app) =>
  app.page.locator('.cm-scroller').evaluate((scroller) => {
    const viewport = scroller.getBoundingClientRect();
    const walker = document.createTreeWalker(scroller, NodeFilter.SHOW_TEXT);
    const range = new Range();
    const wordIndexes = [];
    while (walker.nextNode()) {
      for (const match of walker.currentNode.data.matchAll(/\d+/g)) {
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        const { top, bottom } = range.getBoundingClientRect();
        if (bottom > viewport.top && top < viewport.bottom) wordIndexes.push(Number(match[0]));
      }
    }
    return wordIndexes;
  });

/** `deltaY` is less than the editor's height, so consecutive screens must have a word in common. */
const expectContinuousScrolling = async (app, deltaY) => {
  await waitForRender(app);
  let previousIndexes = await getVisibleWordIndexes(app);
  for (let step = 1; step <= SCROLL_STEP_COUNT; step += 1) {
    await scrollEditor(app, deltaY);
    const currentIndexes = await getVisibleWordIndexes(app);
    const commonIndexes = currentIndexes.filter((index) => previousIndexes.includes(index));
    const message = `Step ${step} scrolled from [${previousIndexes}] to [${currentIndexes}]`;
    expect(commonIndexes, message).not.toEqual([]);
    previousIndexes = currentIndexes;
  }
};

test('a long paragraph scrolls continuously after the font size decreases', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await findText(app, MIDDLE_INDEX);
  await app.slide('Text size', 0);
  await expectContinuousScrolling(app, SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously after the font size increases', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await findText(app, MIDDLE_INDEX);
  await app.slide('Text size', 0.3);
  await expectContinuousScrolling(app, -SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously after a resize far from the caret', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await findText(app, MIDDLE_INDEX);
  await scrollEditor(app, -60000);
  await app.slide('Text size', 0);
  await expectContinuousScrolling(app, SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously after Find jumps into it', async ({ app }) => {
  await app.startWith(`${GENESIS}\n${PARAGRAPH}`);
  await findText(app, MIDDLE_INDEX);
  await expectContinuousScrolling(app, SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously after opening at a search result', async ({ app }) => {
  await app.start({ 'Note.txt': `Note\n\n${PARAGRAPH}` });
  await app.tap('Search notes');
  await app.page.keyboard.insertText(MIDDLE_INDEX);
  await app.open(MIDDLE_INDEX);
  await expectInSight(app.page, MIDDLE_INDEX);
  await expectContinuousScrolling(app, SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously after a paste into a resized note', async ({ app }) => {
  await app.startWith('');
  await app.slide('Text size', 0);
  await app.body.focus();
  await app.paste(PARAGRAPH);
  await expectContinuousScrolling(app, -SCROLL_STEP_PX);
});

test('scrolling up into a long paragraph is continuous', async ({ app }) => {
  const shortLines = Array.from({ length: 200 }, (_, index) => 50000 + index);
  await app.startWith([PARAGRAPH, ...shortLines].join('\n'));
  await findText(app, String(shortLines.at(-1)));
  await app.slide('Text size', 0);
  await expectContinuousScrolling(app, -SCROLL_STEP_PX);
});

test('a long paragraph scrolls continuously from pointed Hebrew into English', async ({ app }) => {
  const english = Array.from({ length: 3000 }, (_, index) => `WORD ${50000 + index}`).join(' ');
  await app.startWith(`${PARAGRAPH} ${english} ${PARAGRAPH}`);
  await findText(app, '50000');
  await expectContinuousScrolling(app, SCROLL_STEP_PX);
});

test('a long paragraph scrolls by the requested distance at the largest size', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await app.slide('Text size', 1);
  await waitForRender(app);
  const getScrollTop = () => app.page.locator('.cm-scroller').evaluate((node) => node.scrollTop);
  const expectedScrollTop = (await getScrollTop()) + SCROLL_STEP_COUNT * SCROLL_STEP_PX;
  for (let step = 0; step < SCROLL_STEP_COUNT; step += 1) await scrollEditor(app, SCROLL_STEP_PX);
  expect(await getScrollTop()).toBe(expectedScrollTop);
});

test('typing during a scroll in a long paragraph reveals the caret', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await app.body.evaluate((content) => {
    content.closest('.cm-scroller').scrollBy({ top: 2000 });
    const options = { inputType: 'insertText', data: 'TYPED', cancelable: true };
    content.dispatchEvent(new InputEvent('beforeinput', options));
  });
  await waitForRender(app);
  await expectInSight(app.page, 'TYPED');
});

test('the caret in a long paragraph stays visible as the font size changes', async ({ app }) => {
  await app.startWith(PARAGRAPH);
  await findText(app, MIDDLE_INDEX);
  for (const fraction of [1, 0]) {
    await app.slide('Text size', fraction);
    await waitForRender(app);
    await expectInSight(app.page, MIDDLE_INDEX);
  }
});

test('a long paragraph requests no animation frames while idle', async ({ app, page }) => {
  await app.startWith(PARAGRAPH);
  await scrollEditor(app, 2000);
  await scrollEditor(app, -2000);
  const frameRequestCount = await page.evaluate(async () => {
    const requestFrame = window.requestAnimationFrame;
    let count = 0;
    window.requestAnimationFrame = (callback) => {
      count += 1;
      return requestFrame(callback);
    };
    for (let frame = 0; frame < 5; frame += 1) await new Promise(requestFrame);
    count = 0;
    for (let frame = 0; frame < 5; frame += 1) await new Promise(requestFrame);
    return count;
  });
  expect(frameRequestCount).toBe(0);
});

test('scrolling away from a composition in a long paragraph preserves the text', async ({
  app,
}) => {
  // Without spaces, the composition shares a DOM text node with hundreds of other characters.
  const paragraph = 'אבגדהוזחטי'.repeat(3000);
  await app.startWith(paragraph);

  const inputMethod = await createInputMethod(app);
  for (const letter of 'abc') {
    await inputMethod.composeText(letter);
    await scrollEditor(app, 8000);
  }
  await inputMethod.commitComposition();

  expect(await app.savedBody()).toBe(`abc${paragraph}`);
});

test('native Select all includes the hidden text of a long paragraph', async ({ app, page }) => {
  await app.startWith(PARAGRAPH);
  await findText(app, MIDDLE_INDEX);
  await selectAllNatively(app);
  await waitForRender(app);
  await page.keyboard.press('ControlOrMeta+c');
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText.length).toBe(PARAGRAPH.length);
});
