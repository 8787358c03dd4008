import { z } from 'zod';

import type { Store } from '@/infrastructure/storage/store';

import { horseSchema, type Horse } from '../domain/horse';

/** In creation order. */
export const horsesStore: Store<Horse[]> = {
  key: 'withers/horses',
  schema: z.array(horseSchema),
  initialValue: [],
};
