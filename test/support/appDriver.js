/** Uses the web build in a Playwright page as a person would, and looks at its files. */
const driveApp = (page, url) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const body = page.getByRole('textbox', { name: 'Note text' });
  const row = (text) => page.getByRole('button').filter({ hasText: text });

  const app = {
    page,
    body,
    button,
    row,
    title: page.getByRole('textbox', { name: 'Note title' }),

    async tap(...names) {
      for (const name of names) await button(name).click();
    },

    hold: (target) => target.click({ delay: 700 }),

    /** Starts the app, having put `files` (names to text or bytes) in its notes folder. */
    async start(files = {}) {
      await page.goto(`${url}/metadata.json`);
      await app.writeFiles(files);
      await page.goto(url);
      await button('New').waitFor();
    },

    async open(title) {
      await row(title).click();
      await body.waitFor();
    },

    /** Starts in the editor, on a note titled "Note" with the caret at the start of `text`. */
    async startWith(text) {
      await app.start({ 'Note.txt': `Note\n\n${text}` });
      await app.open('Note');
      await body.focus();
    },

    writeFiles: (files, folder = 'notes') =>
      page.evaluate(
        async ([entries, name]) => {
          const root = await navigator.storage.getDirectory();
          const directory = await root.getDirectoryHandle(name, { create: true });
          for (const [fileName, content] of entries) {
            const handle = await directory.getFileHandle(fileName, { create: true });
            const stream = await handle.createWritable();
            await stream.write(Array.isArray(content) ? new Uint8Array(content) : content);
            await stream.close();
          }
        },
        [Object.entries(files), folder],
      ),

    /** The text of each file in a folder, by name. */
    readFiles: (folder = 'notes') =>
      page.evaluate(async (name) => {
        const root = await navigator.storage.getDirectory();
        const texts = {};
        for await (const [fileName, handle] of await root.getDirectoryHandle(name, {
          create: true,
        })) {
          // A save may be replacing the file at this moment.
          texts[fileName] = await handle
            .getFile()
            .then((file) => file.text())
            .catch(() => null);
        }
        return texts;
      }, folder),

    /** The open note's body as its file has it, once the chip says that it is saved. */
    async savedBody(fileName = 'Note.txt') {
      await page.getByText('Saved', { exact: true }).waitFor();
      const text = (await app.readFiles())[fileName];
      return text.slice(text.indexOf('\n\n') + 2);
    },

    async paste(text) {
      await page.evaluate((value) => navigator.clipboard.writeText(value), text);
      await page.keyboard.press('ControlOrMeta+v');
    },

    /** Drags a slider to a fraction of its length. */
    async slide(label, fraction) {
      const { x, y, width, height } = await page.getByRole('slider', { name: label }).boundingBox();
      await page.mouse.move(x + width / 2, y + height * 0.7);
      await page.mouse.down();
      await page.mouse.move(x + width * fraction, y + height * 0.7, { steps: 8 });
      await page.mouse.up();
    },
  };
  return app;
};

module.exports = { driveApp };
