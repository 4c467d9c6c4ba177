import { DIRECTIONS } from '../hebrew/direction';
import { ignore } from './failures';
import { isSize } from './limits';
import { createListeners } from './listeners';
import { isBoolean, isOneOf, readFields } from './storedValues';

/** Settings that are kept as one JSON value under `key`. */
export const createSettings = (records, key, fields) => {
  const { subscribe, notify } = createListeners();
  let current = readFields(fields, null);

  return {
    subscribe,
    get: () => current,

    async load() {
      const stored = await records.read([key]).catch(ignore);
      current = readFields(fields, stored?.[0]);
      notify();
    },

    /** Takes effect at once, and rejects if it could not be stored. */
    update(changes) {
      current = { ...current, ...changes };
      notify();
      return records.write(key, JSON.stringify(current));
    },
  };
};

export const createAppSettings = (records) =>
  createSettings(records, 'settings', {
    defaultViewSize: [isSize, 20],
    defaultPrintSize: [isSize, 14],
    defaultDirection: [isOneOf(DIRECTIONS), 'auto'],
    autoAdvance: [isBoolean, true],
  });
