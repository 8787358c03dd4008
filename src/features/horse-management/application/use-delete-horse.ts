import { updateHorses } from '@/features/horses/application/use-horses';
import { removeOrphanedLogs } from '@/features/log/application/use-log';
import { removeOrphanedReminders } from '@/features/reminders/application/use-reminders';
import { removeOrphanedAssignments } from '@/features/wardrobe/application/use-rugs';
import { removeById } from '@/infrastructure/collections';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

/**
 * The first write decides the outcome: if it fails, nothing has changed. Every reader ignores the
 * records of a missing horse, so a cleanup that fails or is interrupted is invisible, and the next
 * deletion completes it.
 */
async function deleteHorse(storage: StorageSession, horseId: string): Promise<void> {
  const horses = await updateHorses(storage, (current) => removeById(current, horseId));
  await Promise.allSettled([
    removeOrphanedLogs(storage, horses),
    removeOrphanedReminders(storage, horses),
    removeOrphanedAssignments(storage, horses),
  ]);
}

export function useDeleteHorse() {
  return useStorageMutation(deleteHorse);
}
