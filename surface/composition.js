/** Commits an IME composition, which would otherwise be reapplied over changed text. */
export const endComposition = (view) => {
  if (!view.compositionStarted || !view.hasFocus) return;
  view.contentDOM.blur();
  view.focus();
};

const endStaleComposition = (view, editContext) => {
  const isImeUpdate = window.event?.type === 'textupdate';
  if (!isImeUpdate) {
    endComposition(view);
    return;
  }
  // Chromium restores the composition's offsets after `textupdate`, so wait for the next event.
  editContext.addEventListener('characterboundsupdate', () => endComposition(view), { once: true });
};

/**
 * On Android, the IME edits an EditContext that holds a copy of the text near the caret. CodeMirror
 * rewrites the copy after a paste, a rejected edit or a distant caret move, and when it grows too
 * long. An active composition would keep its offsets and overwrite other text, so this ends it.
 */
export const dispatchTransactions = (transactions, view) => {
  const editContext = view.compositionStarted ? view.contentDOM.editContext : null;
  const previousText = editContext?.text;
  view.update(transactions);
  if (editContext && editContext.text !== previousText) endStaleComposition(view, editContext);
};
