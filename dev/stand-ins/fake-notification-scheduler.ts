import type {
  DailyNotification,
  NotificationScheduler,
} from '@/features/reminders/domain/notification-scheduler';

export type FakeNotificationScheduler = NotificationScheduler &
  Readonly<{
    setPermission: (isGranted: boolean) => void;
    simulateTap: (horseId: string) => void;
  }>;

/** Keeps the schedule in memory and delivers nothing. */
export function createFakeNotificationScheduler(hasPermission: boolean): FakeNotificationScheduler {
  let isGranted = hasPermission;
  const scheduled = new Map<string, DailyNotification>();
  const tapListeners = new Set<(horseId: string) => void>();
  return {
    checkPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    listScheduled: async () => [...scheduled.values()],
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    async cancel(notificationId) {
      scheduled.delete(notificationId);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    setPermission(nextIsGranted) {
      isGranted = nextIsGranted;
    },
    simulateTap: (horseId) => tapListeners.forEach((listener) => listener(horseId)),
  };
}
