import { clusterStart } from '../hebrew/clusters';
import { paragraphDirection, paragraphsOf } from '../hebrew/direction';
import { LINE_HEIGHT, OVERHANG } from '../hebrew/typesetting';
import { fonts } from '../theme';
import { SIZE } from './limits';
import { UNTITLED } from './wording';

/** In points. */
export const PAPERS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
export const MARGINS = { Narrow: 36, Normal: 54, Wide: 90 };

const TITLE_SCALE = 1.3;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const escapeHtml = (text) => text.replace(/[&<>]/g, (char) => ENTITIES[char]);

const block = (tag, { text, direction }) =>
  `<${tag} dir="${direction}">${escapeHtml(text) || '<br>'}</${tag}>`;

/** The styled text that flows over the pages, for the preview and the printer alike. */
export const printContent = ({ title, body, direction }, size) => {
  const heading = { text: title, direction: paragraphDirection(title, direction) };
  const paragraphs = paragraphsOf(body, direction).map((paragraph) => block('p', paragraph));
  return `<style>
h1, p {
  margin: 0;
  padding: 0 ${OVERHANG * size * TITLE_SCALE}pt;
  font: ${size}pt/${LINE_HEIGHT} ${fonts.text}, serif;
  color: #000;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
h1 { margin-bottom: ${size / 2}pt; font-size: ${size * TITLE_SCALE}pt; }
</style>${title && block('h1', heading)}${paragraphs.join('')}`;
};

/** The whole page to print. It names no paper size: one that differs from the dialog's shrinks it. */
export const printDocument = (note, { size, margin, fontBase64 }) => `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeHtml(note.title || UNTITLED)}</title>
<style>
@font-face { font-family: ${fonts.text}; src: url(data:font/ttf;base64,${fontBase64}); }
@page { margin: ${margin}pt; }
body { margin: 0; }
</style></head><body>${printContent(note, size)}</body></html>`;

export const PREVIEW_PAGES = 3;

// More than those pages hold at the smallest size, in the most heavily pointed text.
const PREVIEW_LENGTH = 30000;

/** The note cut to a little more than its preview shows at `size`. */
export const previewPart = ({ title, body, direction }, size = SIZE.min) => {
  const length = Math.ceil(PREVIEW_LENGTH * (SIZE.min / size) ** 2);
  return { title, direction, body: body.slice(0, clusterStart(body, length)) };
};

export const NO_PRINT_SERVICE = 'No print service available';

/** Opens the system's print dialog, or rejects with the cause. */
export const printNote = async (printing, note, { size, paper, margin }) => {
  if (!(await printing.canPrint())) throw new Error(NO_PRINT_SERVICE);
  const html = printDocument(note, { size, margin, fontBase64: await printing.readFont() });
  await printing.print({ html, ...paper, margin });
};
