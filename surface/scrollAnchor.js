import { EditorSelection } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { findRowStart, flushLayout, getCoordsAt } from './coordinates';
import { positionAt } from './pointer';
import { getHiddenPositionAt, isPositionRendered } from './spacers';

/** Returns the positions at the centre of the first and last visible rows. */
export const getVisibleRange = (view) => {
  flushLayout(view);
  const { left, width, top, bottom } = view.scrollDOM.getBoundingClientRect();
  const x = left + width / 2;
  const halfRowHeight = view.defaultLineHeight / 2;
  const getPositionAt = (y) => getHiddenPositionAt(view, y) ?? positionAt(view, { x, y });
  return { from: getPositionAt(top + halfRowHeight), to: getPositionAt(bottom - halfRowHeight) };
};

/**
 * Returns a visible `position` and its `offset` in pixels from the top of the editor. It prefers
 * the caret, then the first row, then the last row.
 */
export const getScrollAnchor = (view, visibleRange = getVisibleRange(view)) => {
  const { from, to } = visibleRange;
  const { top, bottom } = view.scrollDOM.getBoundingClientRect();
  for (const position of [view.state.selection.main.head, findRowStart(view, from), to]) {
    const coords = isPositionRendered(view.state, position) ? getCoordsAt(view, position) : null;
    if (coords && coords.bottom > top && coords.top < bottom) {
      return { position, offset: coords.top - top };
    }
  }
  return { position: from, offset: 0 };
};

export const createScrollEffect = ({ position, offset }) => {
  // At a soft wrap, side 1 selects the row that `getCoordsAt` measured.
  const target = EditorSelection.cursor(position, 1);
  return EditorView.scrollIntoView(target, { y: 'start', yMargin: offset });
};
