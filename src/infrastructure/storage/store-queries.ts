import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { readStore, type Store } from './store';

export const STORAGE_QUERY_KEY = ['storage'] as const;

export function getStoreQueryOptions<T>(store: Store<T>) {
  return queryOptions({
    queryKey: [...STORAGE_QUERY_KEY, store.key],
    queryFn: () => readStore(store),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    // A failed read waits for the user's Retry.
    retryOnMount: false,
  });
}

export type StorageReader = Readonly<{
  /** Resolves to the cached value, loading it first if needed. Rejects if that fails. */
  read<T>(store: Store<T>): Promise<T>;
}>;

export function createStorageReader(queryClient: QueryClient): StorageReader {
  return { read: (store) => queryClient.ensureQueryData(getStoreQueryOptions(store)) };
}
