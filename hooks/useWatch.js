import { useSyncExternalStore } from 'react';

/** Renders again when `source` changes what `read` returns; by default, its whole state. */
export const useWatch = (source, read = source.get) => useSyncExternalStore(source.subscribe, read);

/** Watches one field of the state, so that a key renders nothing that it does not change. */
export const useField = (source, name) => useWatch(source, () => source.get()[name]);
