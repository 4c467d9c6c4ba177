import { findAll } from '../hebrew/matching';

// A note's matches, as a sorted array of { from, to }. None crosses a line end.

/** The index of the first match that ends after `position`. */
export const firstEndingAfter = (matches, position) => {
  let [low, high] = [0, matches.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (matches[middle].to > position) high = middle;
    else low = middle + 1;
  }
  return low;
};

export const scanLines = (find, doc, firstLine = 1, lastLine = doc.lines) => {
  const matches = [];
  let start = doc.line(firstLine).from;
  for (const line of doc.iterLines(firstLine, lastLine + 1)) {
    for (const { from, to } of findAll(find, line)) {
      matches.push({ from: start + from, to: start + to });
    }
    start += line.length + 1;
  }
  return matches;
};

/** The matches after a change. Only the lines that it touched are searched again. */
export const rescan = (find, matches, { changes, newDoc }) => {
  let first = null;
  let last;
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => {
    first ??= newDoc.lineAt(from);
    last = newDoc.lineAt(to);
  });
  const growth = changes.newLength - changes.length;
  const later = matches.slice(firstEndingAfter(matches, last.to - growth));
  return matches.slice(0, firstEndingAfter(matches, first.from)).concat(
    scanLines(find, newDoc, first.number, last.number),
    later.map(({ from, to }) => ({ from: from + growth, to: to + growth })),
  );
};
