import { createMatcher } from '../hebrew/matching';
import { ignore } from './failures';
import { passageAround } from './summaries';

// The app's one thread also handles typing, so the work comes in slices with breaks between.
const SLICE_LENGTH = 50000;
const BUSY_MS = 8;

// Decoding is the slow part on a phone, so texts are kept from key to key, up to this length.
const KEPT_LENGTH = 10000000;

/** A search of all notes, to keep for as long as the search field is open. */
export const createSearch = (store) => {
  const texts = new WeakMap();
  let keptLength = 0;
  let busySince = Date.now();

  const takeBreak = async () => {
    if (Date.now() - busySince < BUSY_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    busySince = Date.now();
  };

  const textOf = async (record) => {
    if (texts.has(record)) return texts.get(record);
    const text = await store.read(record.id).catch(ignore);
    if (text && keptLength + text.body.length <= KEPT_LENGTH) {
      texts.set(record, text);
      keptLength += text.body.length;
    }
    return text;
  };

  // No match crosses a line end, so slices that end on one miss nothing.
  const firstMatch = async (find, body, signal) => {
    for (let start = 0; start < body.length && !signal.aborted;) {
      const end = body.indexOf('\n', start + SLICE_LENGTH) + 1 || body.length;
      const match = find(body.slice(start, end));
      if (match) return { from: start + match.from, to: start + match.to };
      start = end;
      await takeBreak();
    }
    return null;
  };

  /** Calls `onHit({ record, passage, found })` for each hit. One in a title has only `record`. */
  return async (query, onHit, signal) => {
    const find = createMatcher(query);
    for (const record of find ? store.list() : []) {
      const text = await textOf(record);
      const match = text && (await firstMatch(find, text.body, signal));
      if (signal.aborted) return;
      if (match) {
        const passage = passageAround(text.body, match, record.direction);
        onHit({ record, passage, found: { query, at: match.from } });
      } else if (text && find(text.title)) {
        onHit({ record });
      }
      await takeBreak();
    }
  };
};
