import { useQueryClient } from '@tanstack/react-query';

import { recheckEntitlement } from '@/features/billing/application/use-entitlement';
import {
  cancelWeatherRefresh,
  clearRefreshOutcome,
} from '@/features/weather/application/use-weather-refresh';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';

/** Notifications are cancelled by useAutomaticNotificationSync once the reminders are gone. */
export function useDeleteAllData() {
  const queryClient = useQueryClient();
  return useStorageMutation(async (storage) => {
    await cancelWeatherRefresh(queryClient);
    await storage.removeKeys(() => true);
    clearRefreshOutcome(queryClient);
    recheckEntitlement(queryClient);
  });
}
