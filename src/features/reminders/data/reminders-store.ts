import { z } from 'zod';

import type { Store } from '@/infrastructure/storage/store';

import { reminderSchema, type Reminder } from '../domain/reminder';

export const remindersStore: Store<Reminder[]> = {
  key: 'withers/reminders',
  schema: z.array(reminderSchema),
  initialValue: [],
};
