import { expect, test } from '@playwright/test';
import { openNote } from '../../notes/openNote';
import { PAPERS } from '../../notes/printDocument';
import { createDevice, launch, textsOn } from '../support/memoryServices';
import { GENESIS } from '../support/texts';
import { hostComponent, readBundled } from './phoneBundle';

const openOnPhone = async (page, text) => {
  const device = createDevice({ 'notes/N.txt': `N\n\n${text}` });
  const store = await launch(device);
  const note = await openNote(store, store.list()[0].id);
  const host = await hostComponent(page, 'Note text', {
    actions: { onStart: note.start, onReport: note.receive },
  });
  note.connect((command) => host.inject(`_domRefProxy.run(${JSON.stringify(command)})`));
  const body = page.getByRole('textbox');
  await body.focus();
  await expect.poll(() => note.get().isStarted).toBe(true);
  return { store, note, host, body, saved: () => textsOn(device)['notes/N.txt']?.slice(3) };
};

test('the surface fills its web view, in the bundled font, and takes commands', async ({
  page,
}) => {
  const { note, saved } = await openOnPhone(page, 'אב');
  expect(await page.locator('.cm-editor').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 360,
    height: 640,
  });
  expect(
    await page.evaluate(() =>
      [...document.fonts].map(({ family, status }) => `${family} ${status}`),
    ),
  ).toEqual(['EzraSILSR loaded']);
  note.openPanel('point');
  note.send({ type: 'mark', mark: '\u05b8' });
  await expect.poll(saved).toBe('א\u05b8ב');
  expect(note.get()).toMatchObject({ pointed: 'א\u05b8', canUndo: true });
});

test('a restart in mid-edit loses no text, and keeps the caret', async ({ page }) => {
  const { body, saved } = await openOnPhone(page, '`${end}`');
  await page.keyboard.type('אבג');
  await page.reload();
  await body.pressSequentially('דה');
  await expect.poll(saved).toBe('אבגדה`${end}`');
});

for (const lost of ['ב', 'ג']) {
  test(`a dropped message, the one with ${lost}, loses no text`, async ({ page }) => {
    const { host, saved } = await openOnPhone(page, '');
    host.drop = ({ args: [report] }) => report.edit?.insertedText === lost;
    await page.keyboard.type('אבג');
    await expect.poll(saved).toBe('אבג');
  });
}

test('Back straight after a key waits for that key', async ({ page }) => {
  const { store, note, host, saved } = await openOnPhone(page, '');
  host.drop = ({ args: [report] }) => Boolean(report.edit);
  await page.keyboard.type('א');
  await note.settle();
  await store.finishEdits();
  expect(saved()).toBe('א');
});

test('a key in a million characters sends only small messages', async ({ page }) => {
  const { host, saved } = await openOnPhone(page, GENESIS.repeat(6).slice(0, 999999));
  await page.keyboard.type('א');
  await expect.poll(() => saved()?.length).toBe(1000000);
  expect(Math.max(...host.calls.map(({ length }) => length))).toBeLessThan(500);
});

test('the print preview lays out its pages in its own web view', async ({ page }) => {
  const counts = [];
  await hostComponent(page, 'column-fill', {
    props: { layout: { size: 14, margin: 54, paper: PAPERS.A4 } },
    actions: {
      onStart: () => ({ title: 'T', body: 'א\n'.repeat(40), direction: 'auto' }),
      onPages: (count) => counts.push(count),
    },
  });
  await expect.poll(() => counts.at(-1)).toBe(2);
  await expect(page.locator('.sheet').first()).toBeInViewport({ ratio: 0.99 });
});

test("the phone's bundle has the real services, and nothing from dev/ or test/", () => {
  const own = JSON.parse(readBundled('index.map')).sources.filter(
    (path) => !path.includes('node_modules'),
  );
  const folders = new Set(own.map((path) => path.replace(process.cwd(), '').split('/')[1]));
  expect([...folders]).toEqual(expect.arrayContaining(['api', 'pages', 'App.js']));
  expect(['dev', 'test', 'bench'].filter((folder) => folders.has(folder))).toEqual([]);
});
