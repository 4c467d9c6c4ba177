import { cutToLength } from '../hebrew/clusters';
import { createEditReceiver } from './editReceiver';
import { TITLE_LIMIT, snapSize } from './limits';
import { createListeners } from './listeners';
import { UNTITLED } from './wording';

const COPY = ' (copy)';

const copyTitle = (title) => cutToLength(title || UNTITLED, TITLE_LIMIT - COPY.length) + COPY;

const displayOf = ({ size, direction, mode, query }) => ({
  size,
  direction,
  isPointing: mode === 'point',
  query: mode === 'find' ? query : '',
});

/**
 * A note in the editor. Its state is what the user set here, and the status that the surface last
 * reported. With a `query`, it opens finding it from `at`. Rejects if the note cannot be read.
 */
export const openNote = async (store, id, { query = '', at = 0 } = {}) => {
  const { title, body, hasNoBytes } = await store.open(id);
  const { viewSize, direction } = store.record(id);
  const { subscribe, notify } = createListeners();
  const mode = query ? 'find' : 'write';
  let state = { title, size: viewSize, direction, query, mode, isInStep: true };
  let surface = null;

  const send = (command) => surface?.(command);

  const update = (changes) => {
    if (Object.keys(changes).every((name) => changes[name] === state[name])) return false;
    state = { ...state, ...changes };
    notify();
    return true;
  };

  const display = (changes) => {
    if (update(changes)) send({ type: 'display', display: displayOf(state) });
  };

  const receiver = createEditReceiver({
    text: body,
    send,
    onBody: (edited) => store.edit(id, { title: state.title, body: edited }),
    onStatus: (status) => update({ ...status, isStarted: true }),
  });

  return {
    id,
    subscribe,
    get: () => state,
    send,

    /** The file was found with no bytes, as a power cut can leave it, and an older one is kept. */
    canRecover: hasNoBytes && (await store.hasPrevious(id)),

    /** Routes commands to a surface, until the function that this returns is called. */
    connect(run) {
      surface = run;
      return () => {
        surface = null;
        update({ isStarted: false, isInStep: true, canUndo: false, canRedo: false });
      };
    },

    start() {
      const { load, text, caret } = receiver.start();
      return { load, text, caret: Math.min(caret ?? at, text.length), display: displayOf(state) };
    },

    receive: receiver.receive,

    /** Resolves once the store has the last key. Whatever leaves or reads the note waits for it. */
    settle: async () => (state.isStarted ? receiver.settle() : undefined),

    /** 'point' or 'find' */
    openPanel: (panel) => display({ mode: panel }),
    closePanel: () => display({ mode: 'write' }),
    setQuery: (text) => display({ query: text }),

    setTitle(text) {
      if (update({ title: text })) store.edit(id, { title: text, body: receiver.body() });
    },

    setSize(size) {
      display({ size: snapSize(size) });
      store.setLook(id, { viewSize: state.size });
    },

    setDirection(setting) {
      display({ direction: setting });
      store.setLook(id, { direction: setting });
    },

    async restorePrevious() {
      send({ type: 'restore', text: (await store.readPrevious(id)).body });
    },

    /** Returns the copy's id. */
    duplicate: () =>
      store.create(
        { title: copyTitle(state.title), body: receiver.body() },
        { viewSize: state.size, direction: state.direction },
      ),
  };
};
