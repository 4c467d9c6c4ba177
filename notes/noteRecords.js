import { DIRECTIONS } from '../hebrew/direction';
import { ignore } from './failures';
import { isSize } from './limits';
import { isOneOf, readFields } from './storedValues';

const PREFIX = 'note:';

const isName = (value) => typeof value === 'string' && /^[^/]+$/.test(value);
const isTime = (value) => typeof value === 'number' && !Number.isNaN(new Date(value).getTime());

/** The notes' records: what the list knows that a text file cannot hold. */
export const createNoteRecords = ({ records, settings, newId }) => {
  const fields = () => ({
    fileName: [isName],
    pendingName: [isName],
    createdAt: [isTime],
    updatedAt: [isTime],
    viewSize: [isSize, settings.get().defaultViewSize],
    direction: [isOneOf(DIRECTIONS), settings.get().defaultDirection],
  });

  return {
    fresh: (time) => ({
      id: newId(),
      ...readFields(fields(), null),
      createdAt: time,
      updatedAt: time,
    }),

    async readAll() {
      const keys = (await records.keys()).filter((key) => key.startsWith(PREFIX));
      const stored = await records.read(keys);
      const shape = fields();
      return keys.map((key, index) => ({
        id: key.slice(PREFIX.length),
        ...readFields(shape, stored[index]),
      }));
    },

    write: (record) => records.write(PREFIX + record.id, JSON.stringify(record)),

    /** A record that stays behind has no file, so the next start drops it. */
    remove: (record) => records.remove(PREFIX + record.id).catch(ignore),
  };
};
