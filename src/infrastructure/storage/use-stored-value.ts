import { createContext, use } from 'react';

import type { Store } from './store';

/** The current value of each store that is loaded at startup, by key. */
export const StoredValuesContext = createContext<ReadonlyMap<string, unknown>>(new Map());

export function useStoredValue<T>(store: Store<T>): T {
  const value = use(StoredValuesContext).get(store.key);
  if (value === undefined) throw new Error(`Storage key "${store.key}" is not loaded at startup.`);
  return value as T;
}
