import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { removeStoredKeys, writeStore, type Store } from './store';
import {
  createStorageReader,
  getStoreQueryOptions,
  STORAGE_QUERY_KEY,
  type StorageReader,
} from './store-queries';

/** Exclusive access to storage for the duration of one mutation. Writes are not atomic. */
export type StorageSession = StorageReader &
  Readonly<{
    /**
     * Resolves to the new value. Skips the write when `getNextValue` returns its argument.
     * Rejects if the store cannot be read, so an unreadable value is never overwritten.
     */
    update<T>(store: Store<T>, getNextValue: (value: T) => T): Promise<T>;
    removeKeys(shouldRemove: (key: string) => boolean): Promise<void>;
  }>;

function createStorageSession(queryClient: QueryClient): StorageSession {
  const { read } = createStorageReader(queryClient);

  async function update<T>(store: Store<T>, getNextValue: (value: T) => T): Promise<T> {
    const value = await read(store);
    const nextValue = getNextValue(value);
    if (nextValue !== value) {
      await writeStore(store, nextValue);
      queryClient.setQueryData(getStoreQueryOptions(store).queryKey, () => nextValue);
    }
    return nextValue;
  }

  async function removeKeys(shouldRemove: (key: string) => boolean): Promise<void> {
    await removeStoredKeys(shouldRemove);
    await queryClient.invalidateQueries({
      queryKey: STORAGE_QUERY_KEY,
      predicate: ({ queryKey }) => shouldRemove(String(queryKey[1])),
      refetchType: 'all',
    });
  }

  return { read, update, removeKeys };
}

/** All storage mutations share one scope, so they run one at a time in call order. */
export function useStorageMutation<Variables = void, Result = void>(
  write: (storage: StorageSession, variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'storage' },
    mutationFn: (variables: Variables) => write(createStorageSession(queryClient), variables),
  });
}
