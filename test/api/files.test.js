import phoneFiles from '../../api/files';
import { filesContract } from '../support/filesContract';
import { createDevice, createStorage } from '../support/memoryServices';

jest.mock('expo-file-system', () => require('./fileSystemDouble'));

describe.each([
  ["the phone's files", () => phoneFiles],
  ['the in-memory files', () => createStorage(createDevice()).files],
])('%s', (_, filesOf) => {
  test.each(filesContract)('%s', async (_name, run, expected) => {
    expect(await run(filesOf())).toEqual(expected);
  });
});
