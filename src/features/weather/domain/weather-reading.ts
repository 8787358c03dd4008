import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { SUN_LEVELS } from './weather-conditions';

export const TEMPERATURE_RANGE_C = { min: -40, max: 50 } as const;
export const WIND_RANGE_KMH = { min: 0, max: 150 } as const;

const STALE_AFTER_MS = 3 * millisecondsInHour;
const REFETCH_AFTER_MS = 30 * millisecondsInMinute;

const weatherReadingSchema = z.object({
  id: z.string(),
  source: z.enum(['live', 'manual']),
  fetchedAt: z.iso.datetime(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  tempC: z.number(),
  windKmh: z.number(),
  raining: z.boolean(),
  precipMm: z.number(),
  sun: z.enum(SUN_LEVELS),
  radiationWm2: z.number().nullable(),
  overnightLowC: z.number(),
});

export const readingsSchema = z.object({
  /** `locationKey`: see getLocationKey. */
  live: weatherReadingSchema.extend({ locationKey: z.string() }).nullable(),
  manual: weatherReadingSchema.nullable(),
  isSavedForecastSelected: z.boolean(),
});

export type WeatherReading = z.infer<typeof weatherReadingSchema>;
export type Readings = z.infer<typeof readingsSchema>;

export const EMPTY_READINGS: Readings = {
  live: null,
  manual: null,
  isSavedForecastSelected: false,
};

export type ManualWeather = Pick<
  WeatherReading,
  'tempC' | 'windKmh' | 'raining' | 'sun' | 'overnightLowC'
>;

export function createManualReading(
  weather: ManualWeather,
  { id, nowMs }: { id: string; nowMs: number },
): WeatherReading {
  return {
    ...weather,
    id,
    source: 'manual',
    fetchedAt: new Date(nowMs).toISOString(),
    lat: null,
    lon: null,
    precipMm: 0,
    radiationWm2: null,
  };
}

type Timestamped = Readonly<{ fetchedAt: string }>;

/** A record dated in the future has an unknown age, so it is never within the limit. */
function isWithinAge({ fetchedAt }: Timestamped, maxAgeMs: number, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs >= 0 && ageMs <= maxAgeMs;
}

export function isStale(record: Timestamped, nowMs: number): boolean {
  return !isWithinAge(record, STALE_AFTER_MS, nowMs);
}

export function isRefetchDue(record: Timestamped | null, nowMs: number): boolean {
  return record === null || !isWithinAge(record, REFETCH_AFTER_MS, nowMs);
}
