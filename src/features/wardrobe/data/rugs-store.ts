import { z } from 'zod';

import type { Store } from '@/infrastructure/storage/store';

import { rugSchema, type Rug } from '../domain/rug';

export const rugsStore: Store<Rug[]> = {
  key: 'withers/rugs',
  schema: z.array(rugSchema),
  initialValue: [],
};
