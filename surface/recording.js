import { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { createHistory } from '../notes/history';
import { BODY_LIMIT } from '../notes/limits';
import { formatNumber } from '../notes/wording';
import { notice } from './notices';

const TOO_LONG = `Nothing was changed: a note holds at most ${formatNumber(BODY_LIMIT)} characters.`;

const refuseOverLimit = EditorState.transactionFilter.of((transaction) =>
  transaction.changes.newLength > BODY_LIMIT ? { effects: notice.of(TOO_LONG) } : transaction,
);

// A slice keeps the whole of its paragraph alive, and history would keep one for every step.
const copyOf = (text) => ` ${text}`.slice(1);

const editOf = ({ changes, startState, newDoc, newSelection }) => {
  let start = null;
  let ends;
  changes.iterChangedRanges((from, oldEnd, _, newEnd) => {
    start ??= from;
    ends = { oldEnd, newEnd };
  });
  return {
    start,
    deletedText: copyOf(startState.sliceDoc(start, ends.oldEnd)),
    insertedText: copyOf(newDoc.sliceString(start, ends.newEnd)),
    caretAfter: newSelection.main.head,
  };
};

// Erasing is a step apart from typing, so that a held Backspace can be undone.
const RUNS = ['input.type', 'delete.backward', 'delete.forward'];

const kindOf = (transaction, edit) => {
  if (!RUNS.some((event) => transaction.isUserEvent(event))) return null;
  return edit.insertedText ? 'typing' : 'erasing';
};

/** Turns every change into an edit record, for `onEdit` and for undo. */
export const createRecording = (onEdit) => {
  const history = createHistory();

  const record = (transaction) => {
    const { selection } = transaction.startState;
    if (!transaction.docChanged) {
      if (!transaction.newSelection.eq(selection)) history.endStep();
      return;
    }
    const edit = editOf(transaction);
    if (!transaction.isUserEvent('history')) {
      const kind = kindOf(transaction, edit);
      history.record(edit, { caretBefore: selection.main.head, kind, time: Date.now() });
    }
    onEdit(edit);
  };

  const replay = (nextEdit) => (view) => {
    const edit = nextEdit();
    if (edit) {
      const { start, deletedText, insertedText, caretAfter } = edit;
      view.dispatch({
        changes: { from: start, to: start + deletedText.length, insert: insertedText },
        selection: { anchor: caretAfter },
        scrollIntoView: true,
        userEvent: 'history',
      });
    }
    return true;
  };

  return {
    extension: [
      refuseOverLimit,
      EditorView.updateListener.of(({ transactions }) => transactions.forEach(record)),
    ],
    undo: replay(history.undo),
    redo: replay(history.redo),
    status: () => ({ canUndo: history.canUndo(), canRedo: history.canRedo() }),
  };
};
