import { focusManager, useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsPro } from '@/features/billing/application/use-entitlement';
import { readHorses, useStoredHorses } from '@/features/horses/application/use-horses';
import { readSettings } from '@/features/preferences/application/use-settings';
import { createStorageReader } from '@/infrastructure/storage/store-queries';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';
import { useCatalog } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { remindersStore } from '../data/reminders-store';
import { listExpectedNotifications, reconcileNotifications } from './reconcile-notifications';
import { useHasNotificationPermission } from './use-notification-permission';

const SYNC_MUTATION_KEY = ['notification-sync'] as const;

/** Returns a function that reconciles the scheduled notifications with what is stored. */
export function useSyncNotifications(): () => void {
  const { notificationScheduler } = useServices();
  const { notificationBodies } = useCatalog().reminders;
  const storage = createStorageReader(useQueryClient());

  return useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    scope: { id: 'notifications' },
    mutationFn: async () => {
      const { isPro } = await readSettings(storage);
      const reminders = isPro ? await storage.read(remindersStore) : [];
      const horses = await readHorses(storage);
      const expected = listExpectedNotifications(reminders, horses, notificationBodies);
      await reconcileNotifications(notificationScheduler, expected);
    },
  }).mutate;
}

export function useHasSyncFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SYNC_MUTATION_KEY },
    select: ({ state }) => state.status,
  });
  return statuses.at(-1) === 'error';
}

/**
 * The only place that schedules or cancels. Deleting a horse, a lapse and Delete all data cancel
 * notifications by changing the state that this observes. Mounted once.
 */
export function useAutomaticNotificationSync(): void {
  const syncNotifications = useSyncNotifications();
  const reminders = useStoredValue(remindersStore);
  const horses = useStoredHorses();
  const isPro = useIsPro();
  const hasPermission = useHasNotificationPermission();
  const messages = useCatalog();

  useEffect(() => {
    syncNotifications();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) syncNotifications();
    });
  }, [syncNotifications, reminders, horses, isPro, hasPermission, messages]);
}
