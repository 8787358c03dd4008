import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSelectHorse } from '@/features/horses/application/horse-selection';
import { useServices } from '@/services/services-context';

/** Opens a tapped reminder's horse on Today. Mounted once, while the tabs are available. */
export function useReminderTaps(): void {
  const { notificationScheduler } = useServices();
  const selectHorse = useSelectHorse();

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps((horseId) => {
        selectHorse(horseId);
        router.navigate('/');
      }),
    [notificationScheduler, selectHorse],
  );
}
