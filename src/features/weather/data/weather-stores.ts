import type { Store } from '@/infrastructure/storage/store';

import { forecastSchema, type Forecast } from '../domain/forecast';
import { EMPTY_READINGS, readingsSchema, type Readings } from '../domain/weather-reading';

export const readingsStore: Store<Readings> = {
  key: 'withers/readings',
  schema: readingsSchema,
  initialValue: EMPTY_READINGS,
  isCache: true,
};

export const forecastStore: Store<Forecast | null> = {
  key: 'withers/forecast',
  schema: forecastSchema.nullable(),
  initialValue: null,
  isCache: true,
};
