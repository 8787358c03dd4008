import { useIsPro } from '@/features/billing/application/use-entitlement';
import { updateHorses, useStoredHorses } from '@/features/horses/application/use-horses';
import type { Horse } from '@/features/horses/domain/horse';
import { removeById, upsertById } from '@/infrastructure/collections';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

import { rugsStore } from '../data/rugs-store';
import { unassignOrphanedRugs, type Rug } from '../domain/rug';

/** The wardrobe. It is empty without Pro, although the rugs stay stored. */
export function useRugs(): readonly Rug[] {
  const rugs = useStoredValue(rugsStore);
  const horses = useStoredHorses();
  const isPro = useIsPro();
  return isPro ? unassignOrphanedRugs(rugs, horses) : [];
}

export function useWearersByRugId(): ReadonlyMap<string | null, Horse> {
  return new Map(useStoredHorses().map((horse) => [horse.currentRugId, horse]));
}

function updateWearer(storage: StorageSession, rugId: string, changes: Partial<Horse>) {
  return updateHorses(storage, (horses) =>
    horses.some(({ currentRugId }) => currentRugId === rugId)
      ? horses.map((horse) => (horse.currentRugId === rugId ? { ...horse, ...changes } : horse))
      : horses,
  );
}

/** The rug is written first, because its fill takes precedence over the wearer's recorded weight. */
export function useSaveRug() {
  return useStorageMutation(async (storage, rug: Rug) => {
    await storage.update(rugsStore, (rugs) => upsertById(rugs, rug));
    await updateWearer(storage, rug.id, { currentRugWeightG: rug.fillG });
  });
}

/** The wearer is written first, so that it has the rug's weight before the rug is gone. */
export function useDeleteRug() {
  return useStorageMutation(async (storage, rug: Rug) => {
    await updateWearer(storage, rug.id, { currentRugId: null, currentRugWeightG: rug.fillG });
    await storage.update(rugsStore, (rugs) => removeById(rugs, rug.id));
  });
}

export function removeOrphanedAssignments(storage: StorageSession, horses: readonly Horse[]) {
  return storage.update(rugsStore, (rugs) => unassignOrphanedRugs(rugs, horses));
}
