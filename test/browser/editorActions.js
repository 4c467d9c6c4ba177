import { expectInSight } from './fixtures';

/** Moves the caret to the start of `query`. */
export const findText = async (app, query) => {
  await app.tap('Find');
  await app.page.getByLabel('Find text').fill(query);
  await expectInSight(app.page, query);
  await app.tap('Find');
};

export const waitForRender = (app) =>
  app.page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

export const scrollEditor = async (app, deltaY) => {
  await app.page.locator('.cm-scroller').evaluate((node, top) => node.scrollBy({ top }), deltaY);
  await waitForRender(app);
};

/** Runs the browser's own Select all command, as Android's selection toolbar does. */
export const selectAllNatively = async ({ page }) => {
  await page.mouse.dblclick(200, 300);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', commands: ['selectAll'] });
};

/** Simulates an IME, which starts a new composition when the page ends the current one. */
export const createInputMethod = async (app) => {
  const devtools = await app.page.context().newCDPSession(app.page);
  const composition = await app.body.evaluateHandle((content) => {
    const state = { text: '' };
    (content.editContext ?? content).addEventListener('compositionend', () => {
      state.text = '';
    });
    return state;
  });

  return {
    async composeText(letters) {
      for (const letter of letters) {
        const text = await composition.evaluate((state, suffix) => (state.text += suffix), letter);
        const selection = { selectionStart: text.length, selectionEnd: text.length };
        await devtools.send('Input.imeSetComposition', { text, ...selection });
        await waitForRender(app);
      }
    },

    async commitComposition() {
      await devtools.send('Input.insertText', await composition.jsonValue());
    },
  };
};
