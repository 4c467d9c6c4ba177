import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, WidgetType } from '@codemirror/view';
import { getHiddenRanges } from './hiddenRanges';

// Off-screen text in a long line is replaced by spacers. CodeMirror's own spacers re-estimate the
// height of the whole line, which blanks the screen or moves it by thousands of characters. These
// have a constant height per character, so an error is limited to the text being shown or hidden.

const PIXELS_PER_CHARACTER = 0.7;
const SPACER_CLASS = 'spacer';

/** Characters rendered on each side of the visible text. */
export const VISIBLE_MARGIN = 3000;

/** Around a caret that scrolls off screen. A spacer inside an IME's text node corrupts the view. */
const COMPOSITION_MARGIN = 1500;

/** Around a selection that moves off screen. Small, because no scroll target compensates for it. */
const SELECTION_MARGIN = 20;

class SpacerWidget extends WidgetType {
  constructor(hiddenLength, lineLength) {
    super();
    this.hiddenLength = hiddenLength;
    this.lineLength = lineLength;
  }

  /** CodeMirror estimates a line's height from its tallest widget, not from their sum. */
  get estimatedHeight() {
    return this.lineLength * PIXELS_PER_CHARACTER;
  }

  eq(other) {
    return other.hiddenLength === this.hiddenLength;
  }

  toDOM() {
    const element = document.createElement('div');
    element.className = SPACER_CLASS;
    element.style.height = `${this.hiddenLength * PIXELS_PER_CHARACTER}px`;
    return element;
  }
}

const createSpacers = (doc, renderedRanges) =>
  Decoration.set(
    getHiddenRanges(doc, renderedRanges).map(({ from, to }) => {
      const widget = new SpacerWidget(to - from, doc.lineAt(from).length);
      return Decoration.replace({ widget }).range(from, to);
    }),
  );

export const addMargin = ({ from, to }, margin) => ({
  from: Math.max(0, from - margin),
  to: to + margin,
});

const containsRange = (ranges, { from, to }) =>
  ranges.some((range) => range.from <= from && range.to >= to);

/** Preserves the length of `range`, so that a large paste inside it is not rendered in full. */
const mapRange = (range, changes) => {
  const from = changes.mapPos(range.from);
  return { from, to: from + range.to - range.from };
};

/** Also renders `margin` characters around the selection's endpoints, for the DOM selection. */
const createValue = (doc, { anchor, head }, ranges, margin) => {
  const endpointRanges = [anchor, head]
    .map((position) => addMargin({ from: position, to: position }, margin))
    .filter((range) => !containsRange(ranges, range));
  const renderedRanges = [...ranges, ...endpointRanges];
  return { renderedRanges, spacers: createSpacers(doc, renderedRanges) };
};

/** This effect moves the text on screen, so dispatch a scroll target with it. */
export const setRenderedRange = StateEffect.define();

export const spacersField = StateField.define({
  create: ({ doc, selection }) => createValue(doc, selection.main, [], VISIBLE_MARGIN),
  update({ renderedRanges, spacers }, { effects, changes, newDoc, newSelection }) {
    if (spacers.size === 0) return createValue(newDoc, newSelection.main, [], VISIBLE_MARGIN);
    const newRange = effects.find((effect) => effect.is(setRenderedRange))?.value;
    if (newRange) return createValue(newDoc, newSelection.main, [newRange], COMPOSITION_MARGIN);
    const mappedRanges = renderedRanges.map((range) => mapRange(range, changes));
    return createValue(newDoc, newSelection.main, mappedRanges, SELECTION_MARGIN);
  },
  provide: (field) => EditorView.decorations.from(field, ({ spacers }) => spacers),
});

export const hasSpacers = (state) => state.field(spacersField).spacers.size > 0;

export const isRangeRendered = (state, range) =>
  containsRange(state.field(spacersField).renderedRanges, range);

/** False if `position` is inside a spacer or at its edge. */
export const isPositionRendered = (state, position) => {
  const cursor = state.field(spacersField).spacers.iter(position);
  return !cursor.value || cursor.from > position;
};

/** Returns the position that a spacer represents at `clientY`, or null if no spacer is there. */
export const getHiddenPositionAt = (view, clientY) => {
  for (const spacer of view.contentDOM.getElementsByClassName(SPACER_CLASS)) {
    const { top, bottom } = spacer.getBoundingClientRect();
    if (clientY >= top && clientY < bottom) {
      return view.posAtDOM(spacer) + Math.floor((clientY - top) / PIXELS_PER_CHARACTER);
    }
  }
  return null;
};
