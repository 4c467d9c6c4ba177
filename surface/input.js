import { EditorView, keymap } from '@codemirror/view';
import { CLUSTER_REACH, backspaceLength, clustersOf } from '../hebrew/clusters';

// CodeMirror's own caret motion stops inside pointed letters and jumps at Yiddish forms, so no
// arrow key is bound: the browser moves the caret.

const replace = (view, { from, to }, text, userEvent) => {
  const insert = view.state.toText(text);
  view.dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    scrollIntoView: true,
    userEvent,
  });
  return true;
};

const type = (view, text) => replace(view, view.state.selection.main, text, 'input.type');

const eraseBackward = (view) => {
  const { from, to, empty } = view.state.selection.main;
  const before = view.state.sliceDoc(Math.max(0, from - CLUSTER_REACH), from);
  const length = empty ? backspaceLength(before) : 0;
  return replace(view, { from: from - length, to }, '', 'delete.backward');
};

const eraseForward = (view) => {
  const { from, to, empty } = view.state.selection.main;
  const [next = ''] = empty ? clustersOf(view.state.sliceDoc(to, to + CLUSTER_REACH)) : [];
  return replace(view, { from, to: to + next.length }, '', 'delete.forward');
};

/** An input method may select text and replace it in one go, before the editor hears of either. */
const knowsSelection = (view) => {
  const { head, empty } = view.state.selection.main;
  const { isCollapsed, focusNode, focusOffset } = window.getSelection();
  if (!empty || !view.contentDOM.contains(focusNode)) return true;
  return isCollapsed && view.posAtDOM(focusNode, focusOffset) === head;
};

const select = (selectionOf, scrollIntoView) => (view) => {
  view.dispatch({ selection: selectionOf(view.state), scrollIntoView, userEvent: 'select' });
  return true;
};

// The browser sees only the lines near the screen, so it cannot find the note's ends.
const toEnd = (key, endOf) => ({
  key,
  run: select((state) => ({ anchor: endOf(state) }), true),
  shift: select((state) => ({ anchor: state.selection.main.anchor, head: endOf(state) }), true),
});

// With nothing selected, CodeMirror would cut or copy the whole paragraph.
const ignoreIfNoSelection = (_, view) => view.state.selection.main.empty;

export const input = ({ undo, redo }) => {
  // Left to the browser, a key in a very long paragraph hangs it. Left to CodeMirror, Android's
  // Enter and Backspace wait for the next frame, where a quick second key overtakes them.
  const inputTypes = {
    insertText: (view, { data }) => data !== null && type(view, data),
    insertParagraph: (view) => type(view, '\n'),
    insertLineBreak: (view) => type(view, '\n'),
    deleteContentBackward: eraseBackward,
    deleteContentForward: eraseForward,
    historyUndo: undo,
    historyRedo: redo,
  };

  return [
    EditorView.contentAttributes.of({
      'aria-label': 'Note text',
      tabindex: '0',
      // With autocorrect off, CodeMirror on Android turns some typed full stops into spaces.
      autocorrect: 'on',
      autocapitalize: 'sentences',
    }),
    EditorView.domEventHandlers({
      beforeinput: (event, view) =>
        event.cancelable &&
        !view.compositionStarted &&
        knowsSelection(view) &&
        inputTypes[event.inputType]?.(view, event),
      copy: ignoreIfNoSelection,
      cut: ignoreIfNoSelection,
    }),
    // A keyboard's own clipboard arrives as typing, which would keep its CRs.
    EditorView.inputHandler.of(
      (view, from, to, text) =>
        text.includes('\r') && replace(view, { from, to }, text, 'input.paste'),
    ),
    keymap.of([
      { key: 'Mod-z', run: undo, shift: redo },
      { key: 'Mod-y', run: redo },
      { key: 'Mod-a', run: select(({ doc }) => ({ anchor: 0, head: doc.length }), false) },
      toEnd('Mod-Home', () => 0),
      toEnd('Mod-End', ({ doc }) => doc.length),
    ]),
  ];
};
