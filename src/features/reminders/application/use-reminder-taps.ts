import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useSelectHorse } from '@/features/horses/application/horse-selection';
import { useServices } from '@/services/services-context';

/** Opens a tapped reminder's horse on Today. Mounted once, in the tab layout. */
export function useReminderTaps(): void {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  const selectHorse = useSelectHorse();

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps((horseId) => {
        selectHorse(horseId);
        // The tabs lose focus under a modal. Dismissing it asks first if it has unsaved input.
        if (navigation.isFocused()) router.navigate('/');
        else router.dismissTo('/');
      }),
    [navigation, notificationScheduler, selectHorse],
  );
}
