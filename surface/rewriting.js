import { clusterStart } from '../hebrew/clusters';
import { lettersOnly, withoutTrop } from '../hebrew/stripping';
import { notice } from './notices';
import { getScrollAnchor } from './scrollAnchor';
import { createRowScrollEffect } from './sizing';

/** Strips the selection, or with none the whole note, preserving the scroll position. */
const stripWith = (strip, nothingToDo) => (view) => {
  const { main } = view.state.selection;
  const { from, to } = main.empty ? { from: 0, to: view.state.doc.length } : main;
  const text = view.state.sliceDoc(from, to);
  const insert = strip(text);
  const changes = { from, to, insert };

  if (insert === text) {
    view.dispatch({ effects: notice.of(nothingToDo) });
  } else if (main.empty) {
    const { position, offset } = getScrollAnchor(view);
    const anchor = Math.min(
      insert.length,
      strip(text.slice(0, clusterStart(text, position))).length,
    );
    // Move the caret to `position` first, so that undo returns to it.
    view.dispatch({ selection: { anchor: position } });
    const effects = createRowScrollEffect(view, { position: anchor, offset });
    view.dispatch({ changes, selection: { anchor }, effects });
  } else {
    view.dispatch({ changes, selection: { anchor: from, head: from + insert.length } });
  }
};

export const rewriteCommands = {
  removeTrop: stripWith(withoutTrop, 'There is no trop to remove.'),
  lettersOnly: stripWith(lettersOnly, 'There are no marks to remove.'),

  restore(view, { text }) {
    if (text === view.state.sliceDoc()) {
      view.dispatch({ effects: notice.of('The previous version has the same text.') });
      return;
    }
    view.dispatch({
      changes: { from: 0, to: view.state.doc.length, insert: text },
      selection: { anchor: 0 },
      scrollIntoView: true,
      effects: notice.of('The previous version is back. Undo takes it away again.'),
    });
  },
};
