import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getDocumentProxy } from 'unpdf';
import { GENESIS, hex } from '../support/texts';
import { expectInSight, test } from './fixtures';

/** Taps Print, and opens the document that it hands over in a page of its own. */
const printedPage = async (app) => {
  await app.page.getByRole('slider', { name: 'Print size' }).waitFor();
  await app.tap('Print');
  const html = await app.page.getByTitle('Print').getAttribute('srcdoc');
  const sheet = await app.page.context().newPage();
  const requests = [];
  sheet.on(
    'request',
    (request) => request.url().startsWith('data:') || requests.push(request.url()),
  );
  await sheet.setContent(html);
  return { sheet, requests };
};

test('a note titled Test is shared as Test.txt, with its last key and its bytes', async ({
  app,
  page,
}) => {
  const text = hex('202B 05D1 05BC 05B0 0591 034F 202C 200F');
  await app.start({ 'Test.txt': 'Test\n\nother', 'Test (2).txt': 'Test\n\nmine' });
  await app.open('mine');
  await app.body.pressSequentially(text);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('Share', 'Share as file'),
  ]);
  expect(download.suggestedFilename()).toBe('Test.txt');
  expect(readFileSync(await download.path())).toEqual(Buffer.from(`Test\n\n${text}mine`));
});

test("the print keeps the user's text as text, with the editor's directions", async ({ app }) => {
  const lines = [
    'מה?',
    'what?',
    '',
    '12',
    '<script>1</script></style>&amp;  <img src="http://127.0.0.1:9/x">',
  ];
  await app.start({ 'N.txt': `</title><b>\n\n${lines.join('\n')}` });
  await app.open('</title>');
  await app.tap('Print');
  const { sheet, requests } = await printedPage(app);
  const paragraphs = await sheet
    .locator('p')
    .evaluateAll((all) => all.map((p) => [p.textContent, p.dir, p.offsetHeight > 0]));
  expect(paragraphs).toEqual(lines.map((line, index) => [line, index ? 'ltr' : 'rtl', true]));
  await expect(sheet.locator('h1')).toHaveText('</title><b>');
  expect(requests).toEqual([]);
});

for (const format of ['A4', 'Letter']) {
  test(`on ${format}, the PDF embeds the font at its true size, on the pages that the preview showed`, async ({
    app,
    page,
  }) => {
    await app.startWith(`${GENESIS.split('\n', 40).join('\n')}\n${'w'.repeat(200)}`);
    await app.tap('Print');
    await page.getByRole('radio', { name: format }).click();
    const { sheet } = await printedPage(app);
    const bytes = await sheet.pdf({ format });
    expect(bytes.toString('latin1').match(/\/FontName \S+|\/FontFile2/g)).toEqual([
      expect.stringContaining('EzraSILSR'),
      '/FontFile2',
    ]);

    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    await expect(page.getByText(`${pdf.numPages} pages`, { exact: true })).toBeVisible();
    const last = await pdf.getPage(pdf.numPages);
    const words = (await last.getTextContent()).items.filter(({ str }) => str.includes('w'));
    expect(words.map(({ str }) => str).join('')).toHaveLength(200);
    expect(words[0].height).toBeCloseTo(14, 1);
    expect(words[0].transform[4] + words[0].width).toBeLessThan(last.view[2] - 54);
  });
}

test('a long note previews its first pages, prints whole, and is as it was on return', async ({
  app,
  page,
}) => {
  await app.startWith(GENESIS);
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.insertText('END');
  await app.tap('Print');
  await expect(page.getByText('The first 3 pages')).toBeVisible();
  const { sheet } = await printedPage(app);
  expect((await sheet.locator('p').allTextContents()).join('\n') === `${GENESIS}END`).toBe(true);
  await app.tap('Back');
  await expectInSight(page, 'END');
  await app.tap('Undo');
  expect((await app.savedBody()) === GENESIS).toBe(true);
});
