import { clusterStart } from '../hebrew/clusters';

/** The line length at which CodeMirror would start to hide text itself. */
export const LONG_LINE_LENGTH = 20000;

/** Every long line contains a multiple of LONG_LINE_LENGTH, so other positions are skipped. */
const findLongLines = (doc) => {
  const longLines = [];
  for (let position = 0; position <= doc.length; position += LONG_LINE_LENGTH) {
    const line = doc.lineAt(position);
    const isDuplicate = line.number === longLines.at(-1)?.number;
    if (line.length >= LONG_LINE_LENGTH && !isDuplicate) longLines.push(line);
  }
  return longLines;
};

const subtractRanges = (line, sortedRanges) => {
  const remainingRanges = [];
  let from = line.from;
  for (const range of sortedRanges) {
    const to = Math.min(range.from, line.to);
    if (from < to) remainingRanges.push({ from, to });
    from = Math.max(from, range.to);
  }
  if (from < line.to) remainingRanges.push({ from, to: line.to });
  return remainingRanges;
};

const alignToCluster = (line, position) =>
  line.from + clusterStart(line.text, position - line.from);

/** Returns the parts of the long lines in `doc` that are outside `renderedRanges`, in order. */
export const getHiddenRanges = (doc, renderedRanges) => {
  const sortedRanges = [...renderedRanges].sort((a, b) => a.from - b.from);
  return findLongLines(doc).flatMap((line) =>
    subtractRanges(line, sortedRanges)
      .map(({ from, to }) => ({ from: alignToCluster(line, from), to: alignToCluster(line, to) }))
      .filter(({ from, to }) => from < to),
  );
};
