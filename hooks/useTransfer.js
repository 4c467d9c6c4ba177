import { useState } from 'react';
import { causeOf } from '../notes/failures';
import { exportNotes, importNotes } from '../notes/transfer';
import useApp from './useApp';

const JOBS = { import: importNotes, export: exportNotes };

/** Runs an import or an export. `transfer` holds its `progress`, then its `result` or `failure`. */
const useTransfer = () => {
  const { store, pickers } = useApp();
  const [transfer, setTransfer] = useState(null);

  const start = async (job) => {
    try {
      const result = await JOBS[job](store, pickers, (progress) => setTransfer({ job, progress }));
      setTransfer(result && { job, result });
    } catch (error) {
      setTransfer({ job, failure: causeOf(error) });
    }
  };

  return { transfer, start, dismiss: () => setTransfer(null) };
};

export default useTransfer;
