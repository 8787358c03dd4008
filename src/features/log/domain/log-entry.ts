import { z } from 'zod';

import { RUG_COLORS } from '@/features/wardrobe/domain/rug';

export const FEEDBACK_VALUES = ['cold', 'fine', 'warm'] as const;

export const MAX_LOG_ENTRY_COUNT = 5000;

/** The air temperature limits, widened by the largest wind, wet and sun effects. */
export const FEELS_LIKE_RANGE_C = { min: -54, max: 54 } as const;

export const logEntrySchema = z.object({
  id: z.string(),
  horseId: z.string(),
  date: z.iso.date(),
  rugId: z.string().nullable(),
  /** Copied from the rug, as is `rugColor`, so that the entry outlives it. */
  rugName: z.string().nullable(),
  rugColor: z.enum(RUG_COLORS).nullable(),
  /** null is no rug, and 0 is a sheet. */
  rugWeightG: z.int().min(0).nullable(),
  feelsLikeC: z.number(),
  feedback: z.enum(FEEDBACK_VALUES),
  /** The horse's `offsetResetCount` when the entry was created. */
  offsetResetCount: z.int().min(0),
});

export type LogEntry = z.infer<typeof logEntrySchema>;

/** `entries` is in creation order. Within a date, the entry created last comes first. */
export function sortNewestFirst(entries: readonly LogEntry[]): LogEntry[] {
  return entries
    .map((entry, index) => ({ entry, index }))
    .sort((first, second) => {
      if (first.entry.date === second.entry.date) return second.index - first.index;
      return first.entry.date < second.entry.date ? 1 : -1;
    })
    .map(({ entry }) => entry);
}
