import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { letterAtCaret, letterBefore, letterFrom, readLetter } from '../hebrew/letters';
import { addMark, hasVowel, removeMarkAt, toggleMark } from '../hebrew/pointing';
import { positionAt } from './pointer';
import { getScrollAnchor } from './scrollAnchor';

// The letter being pointed is the one at the caret, so undo returns to it with no state of its own.

const switched = StateEffect.define();
const HIGHLIGHT = Decoration.mark({ class: 'current' });

const textOf = ({ doc }) => ({
  length: doc.length,
  slice: (from, to) => doc.sliceString(from, to),
});

const letterAt = (state, from) => {
  if (from === null) return null;
  const letter = readLetter(textOf(state), from);
  return { ...letter, from, to: from + letter.pointed.length };
};

const selectedLetter = (state) => {
  const { from, empty } = state.selection.main;
  return letterAt(state, letterAtCaret(textOf(state), empty ? from : from + 1));
};

const pointingField = StateField.define({
  create: () => ({ isOn: false, letter: null }),
  update(value, transaction) {
    const isOn = transaction.effects.find((effect) => effect.is(switched))?.value ?? value.isOn;
    const moved = isOn && (transaction.docChanged || transaction.selection);
    if (isOn === value.isOn && !moved) return value;
    const next = { doc: transaction.newDoc, selection: transaction.newSelection };
    return { isOn, letter: isOn ? selectedLetter(next) : null };
  },
  provide: (field) => [
    // Text that is not editable never raises the keyboard.
    EditorView.editable.from(field, ({ isOn }) => !isOn),
    EditorView.contentAttributes.from(field, ({ isOn }) => (isOn ? { class: 'pointing' } : {})),
    EditorView.decorations.from(field, ({ letter }) =>
      Decoration.set(letter ? HIGHLIGHT.range(letter.from, letter.to) : []),
    ),
  ],
});

const selectLetter = (view, letter) =>
  letter && view.dispatch({ selection: { anchor: letter.to }, scrollIntoView: true });

const distanceTo = (view, letter, { clientX, clientY }) => {
  const [start, end] = [view.domAtPos(letter.from), view.domAtPos(letter.to, -1)];
  const range = document.createRange();
  range.setStart(start.node, start.offset);
  range.setEnd(end.node, end.offset);
  const box = [...range.getClientRects()].find(({ width }) => width > 0);
  if (!box) return Infinity;
  const across = Math.max(box.left - clientX, clientX - box.right, 0);
  const down = Math.max(box.top - clientY, clientY - box.bottom, 0);
  // Any letter on the tapped line is nearer than one on another.
  return across + down * view.scrollDOM.clientWidth;
};

/** The browser says which two letters the tap fell between; their boxes say which was meant. */
const handleTap = (event, view) => {
  const { state } = view;
  if (!state.field(pointingField).isOn) return false;
  const at = positionAt(view, event);
  const [nearest] = [letterBefore(textOf(state), at), letterFrom(textOf(state), at)]
    .map((from) => letterAt(state, from))
    .filter(Boolean)
    .sort((a, b) => distanceTo(view, a, event) - distanceTo(view, b, event));
  selectLetter(view, nearest);
  return true;
};

export const pointing = [pointingField, EditorView.domEventHandlers({ mousedown: handleTap })];

export const isPointing = (state) => state.field(pointingField).isOn;

export const pointingStatus = (state) => {
  const { letter } = state.field(pointingField);
  return { pointed: letter?.pointed ?? '', controlsBefore: letter?.before ?? '' };
};

export const setPointing = (view, isOn) => {
  // A reader who has only scrolled has no caret, and must not be thrown back to the note's start.
  const hasNoCaret = isOn && !view.hasFocus && view.state.selection.main.empty;
  const selection = hasNoCaret ? { anchor: getScrollAnchor(view).position } : undefined;
  if (isOn) view.contentDOM.blur();
  view.dispatch({ selection, effects: switched.of(isOn) });
  selectLetter(view, view.state.field(pointingField).letter);
};

const onLetter = (command) => (view, options) => {
  const { letter } = view.state.field(pointingField);
  if (letter) command(view, letter, options);
};

const nextLetter = (state, letter) => letterAt(state, letterFrom(textOf(state), letter.to));

/** Makes the change, and leaves the caret after `landing`. */
const change = (view, { from, to }, insert, landing) =>
  view.dispatch({
    changes: { from, to, insert },
    selection: { anchor: landing.to + insert.length - (to - from) },
    scrollIntoView: true,
  });

export const pointingCommands = {
  nextLetter: onLetter((view, letter) => selectLetter(view, nextLetter(view.state, letter))),

  previousLetter: onLetter((view, { from }) =>
    selectLetter(view, letterAt(view.state, letterBefore(textOf(view.state), from))),
  ),

  mark: onLetter((view, letter, { mark, isSecond, autoAdvance }) => {
    const pointed = (isSecond ? addMark : toggleMark)(letter.pointed, mark);
    if (pointed === letter.pointed) return;
    const advances = autoAdvance && !isSecond && !hasVowel(letter.pointed) && hasVowel(pointed);
    change(view, letter, pointed, (advances && nextLetter(view.state, letter)) || letter);
  }),

  /** A negative `index` counts back through the controls before the letter. */
  removeMark: onLetter((view, letter, { index }) => {
    const from = letter.from + index;
    if (index >= 0) change(view, letter, removeMarkAt(letter.pointed, index), letter);
    else if (-index <= letter.before.length) change(view, { from, to: from + 1 }, '', letter);
  }),
};
