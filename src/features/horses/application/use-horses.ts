import { useSettings } from '@/features/preferences/application/use-settings';
import { useNowMs } from '@/infrastructure/clock';
import type { StorageReader } from '@/infrastructure/storage/store-queries';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

import { horsesStore } from '../data/horses-store';
import { selectActiveHorses } from '../domain/active-horses';
import { advanceAge, type Horse } from '../domain/horse';
import { applyHorseProfile, type HorseProfile } from '../domain/horse-profile';

/** Every horse as stored, including read-only ones, with its age as entered. */
export function useStoredHorses(): readonly Horse[] {
  return useStoredValue(horsesStore);
}

/** The horses that get verdicts, with their age today. */
export function useActiveHorses(): readonly Horse[] {
  const { isPro, freeTierHorseId } = useSettings();
  const horses = useStoredHorses();
  const nowMs = useNowMs();
  return selectActiveHorses(horses, { isPro, freeTierHorseId }).map((horse) =>
    advanceAge(horse, nowMs),
  );
}

export function readHorses(storage: StorageReader): Promise<Horse[]> {
  return storage.read(horsesStore);
}

export function updateHorses(storage: StorageSession, getNextHorses: (horses: Horse[]) => Horse[]) {
  return storage.update(horsesStore, getNextHorses);
}

/** Writes nothing if the horse no longer exists or `getNextHorse` returns its argument. */
export async function updateHorse(
  storage: StorageSession,
  horseId: string,
  getNextHorse: (horse: Horse) => Horse,
): Promise<Horse | undefined> {
  const horses = await updateHorses(storage, (current) => {
    const next = current.map((horse) => (horse.id === horseId ? getNextHorse(horse) : horse));
    return next.some((horse, index) => horse !== current[index]) ? next : current;
  });
  return horses.find(({ id }) => id === horseId);
}

export function useSaveHorse() {
  return useStorageMutation((storage, change: { id: string; profile: HorseProfile }) =>
    updateHorses(storage, (horses) => applyHorseProfile(horses, { ...change, nowMs: Date.now() })),
  );
}
