import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

const PERMISSION_QUERY_KEY = ['notification-permission'] as const;

/** Reread on each return to the foreground. undefined until the first read. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notificationScheduler } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationScheduler.checkPermission(),
  }).data;
}

export function useRequestNotificationPermission() {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
}
