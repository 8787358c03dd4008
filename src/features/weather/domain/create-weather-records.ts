import { getDeviceUtcOffsetSeconds } from '@/infrastructure/local-time';

import type { Coordinates } from './coordinates';
import type { Forecast } from './forecast';
import { getSunLevel } from './weather-conditions';
import type { Readings } from './weather-reading';
import type { CurrentWeather, DailyRecord } from './weather-source';

export function createLiveReading(
  current: CurrentWeather,
  origin: Coordinates & Readonly<{ id: string; locationKey: string }>,
): Readings['live'] {
  return { ...current, ...origin, source: 'live', sun: getSunLevel(current.radiationWm2) };
}

export function createForecast(
  records: readonly DailyRecord[],
  { locationKey, nowMs }: { locationKey: string; nowMs: number },
): Forecast {
  return {
    locationKey,
    fetchedAt: new Date(nowMs).toISOString(),
    utcOffsetSeconds: records[0]?.utcOffsetSeconds ?? getDeviceUtcOffsetSeconds(nowMs),
    days: records.map(({ hourlyRecords, utcOffsetSeconds, ...day }) => day),
    hours: records.flatMap(({ hourlyRecords }) => hourlyRecords ?? []),
  };
}
