import type { Horse } from '@/features/horses/domain/horse';
import { parseTimeOfDay } from '@/infrastructure/local-time';

import type { DailyNotification, NotificationScheduler } from '../domain/notification-scheduler';
import type { Reminder } from '../domain/reminder';

const COMPARED_FIELDS = ['id', 'horseId', 'hour', 'minute', 'title', 'body'] as const;

/** A notification names the horse but carries no verdict, which would be stale on delivery. */
export function listExpectedNotifications(
  reminders: readonly Reminder[],
  horses: readonly Horse[],
  bodies: Record<Reminder['type'], string>,
): DailyNotification[] {
  return reminders.flatMap(({ notificationId, horseId, type, timeLocal, enabled }) => {
    const horse = horses.find(({ id }) => id === horseId);
    if (!enabled || !horse) return [];
    const { hour, minute } = parseTimeOfDay(timeLocal);
    return { id: notificationId, horseId, hour, minute, title: horse.name, body: bodies[type] };
  });
}

/** Makes the scheduled notifications equal to `expected`, touching only those that differ. */
export async function reconcileNotifications(
  scheduler: NotificationScheduler,
  expected: readonly DailyNotification[],
): Promise<void> {
  const scheduled = await scheduler.listScheduled();
  const obsolete = scheduled.filter((notification) => !includesEqual(expected, notification));
  await Promise.all(obsolete.map(({ id }) => scheduler.cancel(id)));

  const missing = expected.filter((notification) => !includesEqual(scheduled, notification));
  if (missing.length === 0 || !(await scheduler.checkPermission())) return;
  await Promise.all(missing.map((notification) => scheduler.schedule(notification)));
}

function includesEqual(notifications: readonly DailyNotification[], other: DailyNotification) {
  return notifications.some((notification) =>
    COMPARED_FIELDS.every((field) => notification[field] === other[field]),
  );
}
