import { StateEffect, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { LINE_HEIGHT } from '../hebrew/typesetting';

// Steps this close are one drag or pinch. They share one place, or it would drift with each.
const GESTURE_MS = 1000;

const resized = StateEffect.define();

const sizeField = StateField.define({
  create: () => ({}),
  update: (value, { effects, selection, docChanged }) =>
    effects.find((effect) => effect.is(resized))?.value ??
    (value.place && (selection || docChanged) ? { size: value.size } : value),
  provide: (field) =>
    EditorView.editorAttributes.from(field, ({ size }) => ({ style: `font-size: ${size}px` })),
});

/** Where the user is looking, and how far down: the caret if it shows, or else the top line. */
export const readingPlace = (view) => {
  const box = view.scrollDOM.getBoundingClientRect();
  const caret = view.state.selection.main.head;
  const caretBox = view.coordsAtPos(caret);
  if (caretBox && caretBox.bottom > box.top && caretBox.top < box.bottom) {
    return { at: caret, offset: caretBox.top - box.top };
  }
  const y = box.top + view.defaultLineHeight / 2;
  const at = view.posAtCoords({ x: box.left + box.width / 2, y }, false);
  return { at, offset: (view.coordsAtPos(at)?.top ?? box.top) - box.top };
};

/** The effect that brings a place back to where it was on screen. */
export const scrollToPlace = (view, { at, offset }, size = view.state.field(sizeField).size) => {
  const lowest = view.scrollDOM.clientHeight - size * LINE_HEIGHT;
  const yMargin = Math.max(0, Math.min(offset, lowest));
  return EditorView.scrollIntoView(at, { y: 'start', yMargin });
};

export const setSize = (view, size) => {
  const last = view.state.field(sizeField);
  const time = Date.now();
  const place = last.place && time - last.time < GESTURE_MS ? last.place : readingPlace(view);
  view.dispatch({ effects: [resized.of({ size, place, time }), scrollToPlace(view, place, size)] });
};

export const sizing = (size) => sizeField.init(() => ({ size }));
