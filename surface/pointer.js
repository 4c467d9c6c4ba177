import { EditorSelection } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

/** The position under a point, by the browser: CodeMirror mirrors Yiddish presentation forms. */
export const positionAt = (view, { x, y }) => {
  const caret = document.caretRangeFromPoint?.(x, y);
  return caret && view.contentDOM.contains(caret.startContainer)
    ? view.posAtDOM(caret.startContainer, caret.startOffset)
    : view.posAtCoords({ x, y }, false);
};

/** A finger's caret is already the browser's. This does the same for a mouse. */
export const mouseSelection = EditorView.mouseSelectionStyle.of((view, press) => {
  if (press.button !== 0 || press.detail > 1) return null;
  let anchor = press.shiftKey ? view.state.selection.main.anchor : positionAt(view, press);
  return {
    get: (event) => EditorSelection.single(anchor, positionAt(view, event)),
    update({ changes }) {
      anchor = changes.mapPos(anchor);
    },
  };
});
