import { useEffect, useState } from 'react';
import { createSearch } from '../notes/search';
import useApp from './useApp';

const BATCH_MS = 50;
const NOTHING_YET = { hits: [], isDone: false };

/** The hits for `query` among `records`, growing as they are found. */
const useSearch = (query, records) => {
  const { store } = useApp();
  const [search] = useState(() => createSearch(store));
  const [result, setResult] = useState(NOTHING_YET);

  useEffect(() => {
    if (!query) return undefined;
    const stop = new AbortController();
    const hits = [];
    let batch = null;
    const show = (isDone) => {
      clearTimeout(batch);
      batch = null;
      if (!stop.signal.aborted) setResult({ query, hits: [...hits], isDone });
    };
    const handleHit = (hit) => {
      hits.push(hit);
      batch ??= setTimeout(() => show(false), BATCH_MS);
    };
    search(query, handleHit, stop.signal).then(() => show(true));
    return () => stop.abort();
  }, [query, records, search]);

  return result.query === query ? result : NOTHING_YET;
};

export default useSearch;
