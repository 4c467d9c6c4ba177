import { Decoration, EditorView } from '@codemirror/view';

// The browser shapes a paragraph as one run, all over again for each key, which is slow in pointed
// text. It starts a new run at any box with a vertical-align, and keeps the runs that did not
// change. So a few of the spaces in a long paragraph get such a box, which moves nothing.

const LONG_PARAGRAPH = 1500;
const WORDS_PER_RUN = 31;
const SEAM = Decoration.mark({ attributes: { style: 'vertical-align: 0' } });

/** Chosen by the text around the space, not its position, so that typing moves no other seam. */
const isSeam = (text, space) => {
  let hash = 0;
  for (let at = space - 4; at <= space + 4; at += 1) hash = (hash * 33 + text.charCodeAt(at)) | 0;
  return hash % WORDS_PER_RUN === 0;
};

export const shaping = EditorView.decorations.of(({ state, visibleRanges }) => {
  const seams = [];
  for (const range of visibleRanges) {
    let start = range.from;
    for (const text of state.doc.iterRange(range.from, range.to)) {
      let space = text.length > LONG_PARAGRAPH ? text.indexOf(' ') : -1;
      for (; space >= 0; space = text.indexOf(' ', space + 1)) {
        if (isSeam(text, space)) seams.push(SEAM.range(start + space, start + space + 1));
      }
      start += text.length;
    }
  }
  return Decoration.set(seams);
});
