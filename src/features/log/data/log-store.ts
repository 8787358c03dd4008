import { z } from 'zod';

import type { Store } from '@/infrastructure/storage/store';

import { logEntrySchema, type LogEntry } from '../domain/log-entry';

export const LOG_KEY_PREFIX = 'withers/log/';

const logSchema = z.array(logEntrySchema);

/** One key per horse, in creation order. */
export function getLogStore(horseId: string): Store<LogEntry[]> {
  return { key: `${LOG_KEY_PREFIX}${horseId}`, schema: logSchema, initialValue: [] };
}
