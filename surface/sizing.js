import { StateEffect, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { LINE_HEIGHT } from '../hebrew/typesetting';
import { createScrollEffect, getScrollAnchor } from './scrollAnchor';

// Size changes within this interval share one scroll anchor, which would otherwise drift.
const GESTURE_MS = 1000;

const resized = StateEffect.define();

const sizeField = StateField.define({
  create: () => ({}),
  update: (value, { effects, selection, docChanged }) =>
    effects.find((effect) => effect.is(resized))?.value ??
    (value.anchor && (selection || docChanged) ? { size: value.size } : value),
  provide: (field) =>
    EditorView.editorAttributes.from(field, ({ size }) => ({ style: `font-size: ${size}px` })),
});

/** Like `createScrollEffect`, but clamps `offset` so that a whole row at font `size` is visible. */
export const createRowScrollEffect = (
  view,
  { position, offset },
  size = view.state.field(sizeField).size,
) => {
  const maximumOffset = view.scrollDOM.clientHeight - size * LINE_HEIGHT;
  return createScrollEffect({ position, offset: Math.max(0, Math.min(offset, maximumOffset)) });
};

export const setSize = (view, size) => {
  const previous = view.state.field(sizeField);
  const time = Date.now();
  const isSameGesture = previous.anchor && time - previous.time < GESTURE_MS;
  const anchor = isSameGesture ? previous.anchor : getScrollAnchor(view);
  view.dispatch({
    effects: [resized.of({ size, anchor, time }), createRowScrollEffect(view, anchor, size)],
  });
};

export const sizing = (size) => sizeField.init(() => ({ size }));
