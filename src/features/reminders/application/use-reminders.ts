import { useStoredHorses } from '@/features/horses/application/use-horses';
import type { Horse } from '@/features/horses/domain/horse';
import { removeById, upsertById } from '@/infrastructure/collections';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

import { remindersStore } from '../data/reminders-store';
import { omitOrphanedReminders, type Reminder } from '../domain/reminder';

export function useReminders(): readonly Reminder[] {
  return omitOrphanedReminders(useStoredValue(remindersStore), useStoredHorses());
}

export function useSaveReminder() {
  return useStorageMutation((storage, reminder: Reminder) =>
    storage.update(remindersStore, (reminders) => upsertById(reminders, reminder)),
  );
}

export function useDeleteReminder() {
  return useStorageMutation((storage, reminderId: string) =>
    storage.update(remindersStore, (reminders) => removeById(reminders, reminderId)),
  );
}

export function removeOrphanedReminders(storage: StorageSession, horses: readonly Horse[]) {
  return storage.update(remindersStore, (reminders) => omitOrphanedReminders(reminders, horses));
}
