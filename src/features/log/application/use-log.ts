import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateHorse } from '@/features/horses/application/use-horses';
import type { Horse } from '@/features/horses/domain/horse';
import { removeById, upsertById } from '@/infrastructure/collections';
import { getStoreQueryOptions } from '@/infrastructure/storage/store-queries';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

import { getLogStore, LOG_KEY_PREFIX } from '../data/log-store';
import { computeComfortOffsetC, resetComfortOffset } from '../domain/comfort-offset';
import type { LogEntry } from '../domain/log-entry';

/** Copies the offset that the log implies to the horse, so that verdicts never load the log. */
async function syncComfortOffset(storage: StorageSession, horseId: string): Promise<number> {
  const entries = await storage.read(getLogStore(horseId));
  const horse = await updateHorse(storage, horseId, (current) => {
    const comfortOffsetC = computeComfortOffsetC(current, entries);
    return comfortOffsetC === current.comfortOffsetC ? current : { ...current, comfortOffsetC };
  });
  return horse?.comfortOffsetC ?? 0;
}

/** Loads a horse's log on demand, and repairs an offset left behind by an interrupted write. */
export function useLog(horseId: string) {
  const store = getLogStore(horseId);
  const { data: entries, error, refetch } = useQuery(getStoreQueryOptions(store));
  const { mutate: repairOffset } = useStorageMutation(syncComfortOffset);

  useEffect(() => {
    if (entries) repairOffset(horseId);
  }, [entries, horseId, repairOffset]);

  return { entries, error, storageKey: store.key, reloadLog: refetch };
}

/** Resolves to the horse's new offset. */
export function useSaveLogEntry() {
  return useStorageMutation(async (storage, entry: LogEntry) => {
    await storage.update(getLogStore(entry.horseId), (entries) => upsertById(entries, entry));
    return syncComfortOffset(storage, entry.horseId);
  });
}

/** Resolves to the horse's new offset. */
export function useDeleteLogEntry() {
  return useStorageMutation(async (storage, entry: LogEntry) => {
    await storage.update(getLogStore(entry.horseId), (entries) => removeById(entries, entry.id));
    return syncComfortOffset(storage, entry.horseId);
  });
}

export function useResetComfortOffset() {
  return useStorageMutation((storage, horseId: string) =>
    updateHorse(storage, horseId, resetComfortOffset),
  );
}

export function removeOrphanedLogs(storage: StorageSession, horses: readonly Horse[]) {
  const retainedKeys = new Set<string>(horses.map(({ id }) => getLogStore(id).key));
  return storage.removeKeys((key) => key.startsWith(LOG_KEY_PREFIX) && !retainedKeys.has(key));
}
