// A cluster is what a reader calls one character: a letter with its marks, or a whole emoji.

/** For a character class: what clings to the character before it. */
export const CLINGING = '\\p{M}\\u200c\\u200d';

/** For a character class: controls that draw nothing and belong to no letter. */
export const INVISIBLE = '\\u061c\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069\\ufeff';

const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';
const KEYCAP = '[0-9#*]\\ufe0f?\\u20e3';
const PICTURE = '\\p{Extended_Pictographic}[\\ufe0f\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]*';
const EMOJI = `${FLAG}|${KEYCAP}|${PICTURE}(?:\\u200d${PICTURE})*`;
const CLUSTER = new RegExp(`\\n|(?:${EMOJI}|[^\\n])[${CLINGING}]*`, 'gu');
const STARTS_WITH_EMOJI = new RegExp(`^(?:${EMOJI})`, 'u');

/** No real cluster is longer, so this much text around a position is enough to find its edges. */
export const CLUSTER_REACH = 64;

export const clustersOf = (text) => text.match(CLUSTER) ?? [];

const isEmoji = (cluster) => STARTS_WITH_EMOJI.test(cluster);

/** The most whole clusters that fit in `room`, where each takes `measure(cluster)`. */
export const cutToFit = (text, room, measure = () => 1) => {
  let used = 0;
  for (const match of text.matchAll(CLUSTER)) {
    used += measure(match[0]);
    if (used > room) return text.slice(0, match.index);
  }
  return text;
};

export const cutToLength = (text, length) => cutToFit(text, length, (cluster) => cluster.length);

/** Where the cluster that holds `index` starts. */
export const clusterStart = (text, index) => {
  if (index >= text.length) return text.length;
  let start = Math.max(0, index - CLUSTER_REACH);
  for (const { length } of clustersOf(text.slice(start, index + CLUSTER_REACH))) {
    if (start + length > index) break;
    start += length;
  }
  return start;
};

/** How much of the text before the caret Backspace takes: one code point, or a whole emoji. */
export const backspaceLength = (before) => {
  if (!before) return 0;
  const cluster = clustersOf(before).pop();
  return (isEmoji(cluster) ? cluster : [...cluster].pop()).length;
};
