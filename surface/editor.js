import { EditorView } from '@codemirror/view';
import { createEditSender } from '../notes/editSender';
import { dispatchTransactions, endComposition } from './composition';
import { directions, setDirection } from './directions';
import { findCommands, findStatus, finding, setQuery } from './finding';
import { input } from './input';
import { look } from './look';
import { noticeField } from './notices';
import { mouseSelection } from './pointer';
import { isPointing, pointing, pointingCommands, pointingStatus, setPointing } from './pointing';
import { createRecording } from './recording';
import { rewriteCommands } from './rewriting';
import { createScrollRetry } from './scrollRetry';
import { shaping } from './shaping';
import { setSize, sizing } from './sizing';
import { virtualization } from './virtualization';

const SETTERS = {
  size: setSize,
  direction: setDirection,
  isPointing: setPointing,
  query: setQuery,
};

/** The keyboard and the pointing panel take their room from the surface, maybe from the caret's. */
const keepCaretInView = (view) => {
  const observer = new ResizeObserver(() => {
    if (view.hasFocus || isPointing(view.state)) view.dispatch({ scrollIntoView: true });
  });
  observer.observe(view.scrollDOM);
  return observer;
};

/** Edits one load of a note in `parent`, posting reports to the app and running its commands. */
export const createEditor = (parent, { load, text, caret, display }, post) => {
  let shown = { ...display, isPointing: false, query: '' };
  let reported = null;

  const recording = createRecording((edit) => sender.sendEdit(edit));

  const statusOf = (state) => ({
    ...recording.status(),
    ...pointingStatus(state),
    ...findStatus(state),
    ...state.field(noticeField),
    hasSelection: !state.selection.main.empty,
  });

  const reportStatus = EditorView.updateListener.of(({ state, transactions }) => {
    const isNews = () => JSON.stringify(statusOf(state)) !== JSON.stringify(reported);
    if (transactions.length > 0 && isNews()) sender.sendStatus();
  });

  const view = new EditorView({
    parent,
    doc: text,
    selection: { anchor: caret },
    scrollTo: EditorView.scrollIntoView(caret, { y: 'center' }),
    dispatchTransactions,
    extensions: [
      look,
      virtualization,
      createScrollRetry(),
      shaping,
      sizing(display.size),
      directions(display.direction),
      recording.extension,
      input(recording),
      mouseSelection,
      pointing,
      finding,
      noticeField,
      reportStatus,
    ],
  });

  const sender = createEditSender({
    load,
    post,
    getText: () => view.state.sliceDoc(),
    getStatus: () => (reported = statusOf(view.state)),
  });

  const show = (next) => {
    const changed = Object.keys(SETTERS).filter((name) => next[name] !== shown[name]);
    shown = next;
    for (const name of changed) SETTERS[name](view, next[name]);
  };

  const requests = {
    display: (command) => show(command.display),
    focus: () => view.focus(),
    blur: () => view.contentDOM.blur(),
    confirm: ({ token }) => sender.confirm(token),
    sendText: () => sender.sendText(),
  };

  const editingCommands = {
    undo: recording.undo,
    redo: recording.redo,
    ...pointingCommands,
    ...findCommands,
    ...rewriteCommands,
  };

  const observer = keepCaretInView(view);
  show(display);
  sender.sendStatus();

  return {
    run(command) {
      if (requests[command.type]) return requests[command.type](command);
      endComposition(view);
      return editingCommands[command.type](view, command);
    },

    destroy() {
      observer.disconnect();
      sender.close();
      view.destroy();
    },
  };
};
