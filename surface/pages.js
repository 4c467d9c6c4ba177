import { PREVIEW_PAGES, previewPart, printContent } from '../notes/printDocument';
import { colors, shadow, space } from '../theme';

const PX_PER_PT = 96 / 72;

// The next page's edge shows, to say that there is one.
const SIDE_ROOM = 30;

/**
 * Draws the note's first pages in `host`, and returns how many its preview part fills. The text
 * flows through columns the size of the page's type area, so lines and pages break as in print.
 */
export const layOutPages = (host, note, { size, paper, margin }) => {
  const [width, height, edge] = [paper.width, paper.height, margin].map((pt) => pt * PX_PER_PT);
  const scale = Math.min(
    (host.offsetWidth - 2 * SIDE_ROOM) / width,
    (host.offsetHeight - 2 * space.s) / height,
  );
  if (scale <= 0) return null;
  const gap = space.s / scale;

  const root = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
  root.innerHTML = `<style>
.sheets {
  position: relative; display: flex; gap: ${space.s}px; width: max-content; overflow: hidden;
  margin: ${space.s}px 0; padding: 0 0 ${space.s}px;
  border: solid transparent; border-width: 0 ${(host.offsetWidth - width * scale) / 2}px;
}
.sheet {
  width: ${width * scale}px; height: ${height * scale}px; scroll-snap-align: center;
  background: ${colors.white}; box-shadow: ${shadow.boxShadow};
}
.flow {
  position: absolute; left: ${edge * scale}px; top: ${edge * scale}px;
  width: ${width - 2 * edge}px; height: ${height - 2 * edge}px;
  column-width: ${width - 2 * edge}px; column-gap: ${2 * edge + gap}px; column-fill: auto;
  transform: scale(${scale}); transform-origin: 0 0; -webkit-text-size-adjust: none;
}
</style><div class="sheets"><div class="flow">${printContent(previewPart(note, size), size)}</div></div>`;

  const pages = Math.ceil(root.querySelector('.flow').scrollWidth / (width + gap));
  const sheets = '<div class="sheet"></div>'.repeat(Math.min(pages, PREVIEW_PAGES));
  root.querySelector('.sheets').insertAdjacentHTML('afterbegin', sheets);
  return pages;
};
