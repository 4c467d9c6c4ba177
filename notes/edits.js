import { Text } from '@codemirror/state';

// An edit is { start, deletedText, insertedText, caretAfter }.

/** A rope: editing it costs the same however long it is. `String(rope)` gives the text back. */
export const ropeOf = (text) => Text.of(text.split('\n'));

/** The rope with the edit made, or null if the edit was not made on this text. */
export const applyEdit = (rope, { start, deletedText, insertedText }) => {
  const end = start + deletedText.length;
  const fits = end <= rope.length && rope.sliceString(start, end) === deletedText;
  return fits ? rope.replace(start, end, ropeOf(insertedText)) : null;
};

/** One edit that does what `first` and then `second` do, or null if they do not touch. */
export const joinEdits = (first, second) => {
  // Both are measured from the start of what `first` inserted.
  const from = second.start - first.start;
  const to = from + second.deletedText.length;
  const { length } = first.insertedText;
  if (to < 0 || from > length) return null;
  return {
    start: Math.min(first.start, second.start),
    deletedText:
      second.deletedText.slice(0, Math.max(0, -from)) +
      first.deletedText +
      second.deletedText.slice(length - from),
    insertedText:
      first.insertedText.slice(0, Math.max(0, from)) +
      second.insertedText +
      first.insertedText.slice(to),
    caretAfter: second.caretAfter,
  };
};
