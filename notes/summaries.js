import { CLUSTER_REACH, INVISIBLE, clustersOf, clusterStart, cutToFit } from '../hebrew/clusters';
import { paragraphDirection, paragraphsOf } from '../hebrew/direction';
import { causeOf } from './failures';
import { stemOf } from './fileNames';
import { UNTITLED } from './wording';

const PREVIEW_LETTERS = 80;
const LETTERS_BEFORE_MATCH = 20;

/** A row is made from no more than this much of a note: bytes of its file, or characters. */
export const OPENING_LENGTH = 8192;

const VISIBLE = new RegExp(`[^\\s${INVISIBLE}]`);

const isBlank = (text) => !VISIBLE.test(text);

const shorten = (text, letters) => {
  const kept = cutToFit(text, letters);
  return kept === text ? text : `${kept}…`;
};

/** A row's `heading` and `preview`, each `{ text, direction }`. */
export const summarize = ({ title, body }, setting) => {
  const lines = paragraphsOf(body.slice(0, OPENING_LENGTH), setting).filter(
    ({ text }) => !isBlank(text),
  );
  const heading = isBlank(title)
    ? (lines[0] ?? { text: UNTITLED, direction: 'ltr' })
    : { text: title, direction: paragraphDirection(title, setting) };
  return {
    heading: { ...heading, text: isBlank(title) ? shorten(heading.text, PREVIEW_LETTERS) : title },
    preview: {
      text: shorten(lines.map(({ text }) => text).join(' '), PREVIEW_LETTERS),
      direction: (lines[0] ?? heading).direction,
    },
  };
};

/** A note's summary and `title`. One that cannot be read goes by its file name, with a `failure`. */
export const readSummary = (store, { id, fileName = '', direction }) =>
  store.readOpening(id).then(
    (text) => ({ title: text.title, ...summarize(text, direction) }),
    (error) => ({ failure: causeOf(error), ...summarize({ title: stemOf(fileName), body: '' }) }),
  );

/** A match in the body, with a little of its paragraph on either side. */
export const passageAround = (body, { from, to }, setting) => {
  const lineStart = body.lastIndexOf('\n', from) + 1;
  const near = Math.max(lineStart, from - LETTERS_BEFORE_MATCH * CLUSTER_REACH);
  const lead = clustersOf(body.slice(clusterStart(body, near), from));
  const [rest] = body.slice(to, to + OPENING_LENGTH).split('\n', 1);
  return {
    before:
      (lead.length > LETTERS_BEFORE_MATCH ? '…' : '') + lead.slice(-LETTERS_BEFORE_MATCH).join(''),
    match: body.slice(from, to),
    after: shorten(rest, PREVIEW_LETTERS - 2 * LETTERS_BEFORE_MATCH),
    direction: paragraphDirection(body.slice(lineStart, to) + rest, setting),
  };
};
