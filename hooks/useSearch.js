import { useEffect, useState } from 'react';
import { createSearch } from '../notes/search';
import useApp from './useApp';

const BATCH_MS = 50;

/** The hits for `query` among `records`, growing as they are found. */
const useSearch = (query, records) => {
  const { store } = useApp();
  const [search] = useState(() => createSearch(store));
  const [result, setResult] = useState({ hits: [], isDone: false });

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
    const showSoon = () => {
      batch ??= setTimeout(() => show(false), BATCH_MS);
    };
    const handleHit = (hit) => {
      hits.push(hit);
      showSoon();
    };
    showSoon();
    search(query, handleHit, stop.signal).then(() => show(true));
    return () => stop.abort();
  }, [query, records, search]);

  // The last query's hits stay until the first batch, so the rows do not blink with each key.
  return { hits: result.hits, isDone: result.isDone && result.query === query };
};

export default useSearch;
