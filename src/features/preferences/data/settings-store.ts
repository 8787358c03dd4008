import type { Store } from '@/infrastructure/storage/store';

import { INITIAL_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

export const settingsStore: Store<Settings> = {
  key: 'withers/settings',
  schema: settingsSchema,
  initialValue: INITIAL_SETTINGS,
};
