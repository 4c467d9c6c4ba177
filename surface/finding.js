import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { createMatcher } from '../hebrew/matching';
import { counted } from '../notes/wording';
import { firstEndingAfter, rescan, scanLines } from './matches';
import { notice } from './notices';

const queried = StateEffect.define();
const MATCH = Decoration.mark({ class: 'match' });
const CURRENT = Decoration.mark({ class: 'current' });

const findField = StateField.define({
  create: () => ({ find: null, matches: [] }),
  update({ find, matches }, transaction) {
    const effect = transaction.effects.find((other) => other.is(queried));
    if (effect) {
      const next = createMatcher(effect.value);
      return { find: next, matches: next ? scanLines(next, transaction.newDoc) : [] };
    }
    const isStale = find && transaction.docChanged;
    return { find, matches: isStale ? rescan(find, matches, transaction) : matches };
  },
});

/** The current match is the one at or after the caret, wrapping round at the end. */
const found = (state) => {
  const { matches } = state.field(findField);
  const index = firstEndingAfter(matches, state.selection.main.from) % matches.length || 0;
  return { matches, index };
};

const highlights = ({ state, visibleRanges }) => {
  const { matches, index } = found(state);
  const marks = [];
  let at = 0;
  for (const { from, to } of visibleRanges) {
    for (at = Math.max(at, firstEndingAfter(matches, from)); matches[at]?.from < to; at += 1) {
      marks.push((at === index ? CURRENT : MATCH).range(matches[at].from, matches[at].to));
    }
  }
  return Decoration.set(marks);
};

export const finding = [findField, EditorView.decorations.of(highlights)];

export const findStatus = (state) => {
  const { matches, index } = found(state);
  return { matchCount: matches.length, matchIndex: index };
};

const stepMatch = (view, { by }) => {
  const { matches, index } = found(view.state);
  if (matches.length === 0) return;
  const { from } = matches[(index + by + matches.length) % matches.length];
  const yMargin = view.defaultLineHeight;
  view.dispatch({
    selection: { anchor: from },
    effects: EditorView.scrollIntoView(from, { yMargin }),
  });
};

export const setQuery = (view, query) => {
  view.dispatch({ effects: queried.of(query) });
  stepMatch(view, { by: 0 });
};

export const findCommands = {
  stepMatch,

  replace(view, { text }) {
    const { matches, index } = found(view.state);
    if (matches.length === 0) return;
    const { from, to } = matches[index];
    view.dispatch({
      changes: { from, to, insert: text },
      selection: { anchor: from + text.length },
      scrollIntoView: true,
    });
    stepMatch(view, { by: 0 });
  },

  // One change for them all: a change apiece would copy a long paragraph once for each.
  replaceAll(view, { text }) {
    const { matches, index } = found(view.state);
    if (matches.length === 0) return;
    const body = view.state.sliceDoc();
    const pieces = matches.map(({ to }, at) => text + body.slice(to, matches[at + 1]?.from ?? to));
    const [{ from }] = matches;
    view.dispatch({
      changes: { from, to: matches[matches.length - 1].to, insert: pieces.join('') },
      selection: { anchor: pieces.slice(0, index).reduce((sum, { length }) => sum + length, from) },
      scrollIntoView: true,
      effects: notice.of(`Replaced ${counted(matches.length, 'match', 'matches')}.`),
    });
  },
};
