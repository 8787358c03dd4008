import { millisecondsInMinute } from 'date-fns/constants';

import type {
  DailyNotification,
  NotificationScheduler,
} from '@/features/reminders/domain/notification-scheduler';

/**
 * Acts as the operating system: once a minute of fake time, appends each scheduled notification
 * that is due to the returned array.
 */
export function observeDeliveries(scheduler: NotificationScheduler): readonly DailyNotification[] {
  const deliveries: DailyNotification[] = [];
  setInterval(async () => {
    const now = new Date();
    const scheduled = await scheduler.listScheduled();
    deliveries.push(
      ...scheduled.filter(
        ({ hour, minute }) => hour === now.getHours() && minute === now.getMinutes(),
      ),
    );
  }, millisecondsInMinute);
  return deliveries;
}
