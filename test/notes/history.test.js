import * as fc from 'fast-check';
import { createHistory } from '../../notes/history';
import { anyEdit, edited } from '../support/arbitraries';

const typed = (start, insertedText) => ({
  start,
  deletedText: '',
  insertedText,
  caretAfter: start + 1,
});

const type = (history, start, time, kind = 'typing') =>
  history.record(typed(start, 'abcdef'[start]), { caretBefore: start, kind, time });

const stepsOf = (history) => {
  const steps = [];
  while (history.canUndo()) steps.unshift(history.undo().deletedText);
  return steps;
};

test('keys within a second of each other are one step, and a pause starts another', () => {
  const history = createHistory();
  [0, 1000, 2000, 3001].forEach((time, start) => type(history, start, time));
  expect(stepsOf(history)).toEqual(['abc', 'd']);
});

test('a paste and a moved caret each start another step', () => {
  const history = createHistory();
  type(history, 0, 0);
  type(history, 1, 0, null);
  type(history, 2, 0);
  history.endStep();
  type(history, 3, 0);
  expect(stepsOf(history)).toEqual(['a', 'b', 'c', 'd']);
});

test('a new edit clears redo, and does not join the step before the undone one', () => {
  const history = createHistory();
  type(history, 0, 0);
  type(history, 1, 0, null);
  expect(history.undo().caretAfter).toBe(1);
  expect(history.canRedo()).toBe(true);
  type(history, 1, 0);
  expect(history.canRedo()).toBe(false);
  expect(stepsOf(history)).toEqual(['a', 'b']);
});

test('any edits, however they join, undo to the start and redo to the end', () => {
  const edits = fc.array(fc.tuple(anyEdit, fc.constantFrom('typing', 'typing', null)), {
    size: 'medium',
  });
  fc.assert(
    fc.property(edits, (steps) => {
      const history = createHistory();
      let text = 'אב';
      for (const [editFor, kind] of steps) {
        history.record(editFor(text), { caretBefore: 0, kind, time: 0 });
        text = edited(text, editFor(text));
      }
      const last = text;
      while (history.canUndo()) text = edited(text, history.undo());
      expect(text).toBe('אב');
      while (history.canRedo()) text = edited(text, history.redo());
      expect(text).toBe(last);
    }),
  );
});
