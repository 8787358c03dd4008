import { z } from 'zod';

export const REMINDER_TYPES = ['flip', 'change', 'check'] as const;

/** Across all horses, because iOS keeps only 64 pending notifications per app. */
export const MAX_REMINDER_COUNT = 60;

export const reminderSchema = z.object({
  id: z.string(),
  horseId: z.string(),
  type: z.enum(REMINDER_TYPES),
  timeLocal: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
  /** Equal to `id`, so scheduling a reminder again replaces its notification. */
  notificationId: z.string(),
});

export type Reminder = z.infer<typeof reminderSchema>;

export function omitOrphanedReminders(
  reminders: readonly Reminder[],
  horses: readonly { id: string }[],
): Reminder[] {
  const horseIds = new Set(horses.map(({ id }) => id));
  return reminders.filter(({ horseId }) => horseIds.has(horseId));
}
