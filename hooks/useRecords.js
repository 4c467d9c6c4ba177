import { useState } from 'react';
import useApp from './useApp';
import { useWatch } from './useWatch';

/** The notes' records. They hold still while the list is not `isLive`, so a save renders no rows. */
const useRecords = (isLive) => {
  const { store } = useApp();
  const [held, setHeld] = useState(store.list);
  const records = useWatch(store, () => (isLive ? store.list() : held));
  if (records !== held) setHeld(records);
  return records;
};

export default useRecords;
