import { joinEdits } from './edits';

const PAUSE_MS = 1000;

/** Undo and redo with no step limit. A step is an edit and where the caret stood before it. */
export const createHistory = () => {
  const done = [];
  const undone = [];
  let run = null;

  const shift = (from, to) => {
    run = null;
    const step = from.pop();
    if (step) to.push(step);
    return step;
  };

  return {
    canUndo: () => done.length > 0,
    canRedo: () => undone.length > 0,

    /** Edits of one `kind` that follow each other with no pause are one step; no kind, no joining. */
    record(edit, { caretBefore, kind, time }) {
      const last = done[done.length - 1];
      const continues = run && run.kind === kind && time - run.time <= PAUSE_MS;
      const joined = continues && joinEdits(last.edit, edit);
      if (joined) last.edit = joined;
      else done.push({ edit, caretBefore });
      undone.length = 0;
      run = kind ? { kind, time } : null;
    },

    endStep() {
      run = null;
    },

    /** The edit that takes the last step back, if there is one. */
    undo() {
      const step = shift(done, undone);
      return (
        step && {
          start: step.edit.start,
          deletedText: step.edit.insertedText,
          insertedText: step.edit.deletedText,
          caretAfter: step.caretBefore,
        }
      );
    },

    redo: () => shift(undone, done)?.edit,
  };
};
