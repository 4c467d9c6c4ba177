/**
 * Like `view.coordsAtPos`, but also correct at the end of a long right-to-left line. CodeMirror
 * treats a line of over 4,096 characters as left-to-right, and returns its start for that position.
 */
export const getCoordsAt = (view, position) => {
  const isLineEnd = position === view.state.doc.lineAt(position).to;
  return view.coordsAtPos(position, isLineEnd ? -1 : 1);
};

/** Returns the first position on the wrapped row that contains `position`. */
export const findRowStart = (view, position) => {
  const coords = getCoordsAt(view, position);
  if (!coords) return position;
  const lineStart = view.state.doc.lineAt(position).from;
  const minimumTop = coords.top - view.defaultLineHeight / 2;
  let rowStart = position;
  while (rowStart > lineStart && view.coordsForChar(rowStart - 1)?.top > minimumTop) rowStart -= 1;
  return rowStart;
};

/** Runs CodeMirror's pending measurement, which applies any pending scroll target. */
export const flushLayout = (view) => {
  view.lineBlockAtHeight(0);
};
