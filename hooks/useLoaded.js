import { useEffect, useState } from 'react';
import { causeOf } from '../notes/failures';

/** Runs `load` whenever it changes. Gives its last `value`, or the cause of its `failure`. */
const useLoaded = (load) => {
  const [result, setResult] = useState({});

  useEffect(() => {
    let isWanted = true;
    load().then(
      (value) => isWanted && setResult({ value }),
      (error) => isWanted && setResult({ failure: causeOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [load]);

  return result;
};

export default useLoaded;
