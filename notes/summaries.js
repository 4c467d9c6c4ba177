import { INVISIBLE, clusterStart, cutToFit } from '../hebrew/clusters';
import { paragraphDirection, paragraphsOf } from '../hebrew/direction';
import { causeOf } from './failures';
import { stemOf } from './fileNames';
import { UNTITLED } from './wording';

const PREVIEW_LETTERS = 80;
const LEAD_LENGTH = 40;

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
  const near = Math.max(lineStart, clusterStart(body, Math.max(0, from - LEAD_LENGTH)));
  const lead = body.slice(near, from);
  const [rest] = body.slice(to, to + OPENING_LENGTH).split('\n', 1);
  return {
    before: near > lineStart ? `…${lead.replace(/^\S*\s/, '')}` : lead,
    match: body.slice(from, to),
    after: shorten(rest, PREVIEW_LETTERS / 2),
    direction: paragraphDirection(body.slice(lineStart, to) + rest, setting),
  };
};
