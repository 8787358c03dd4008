import { millisecondsInHour } from 'date-fns/constants';

import { getLocalDate, getLocalHour, getTimeMsAtHour } from '@/infrastructure/local-time';

import type { ActiveWeather, WeatherContext } from './active-weather';
import { findHourAt, isForecastUsable } from './forecast';
import { createHourConditions } from './forecast-conditions';
import type { WeatherConditions } from './weather-conditions';

/** The current hour and the 24 after it, which covers any time of day. */
const UPCOMING_HOUR_COUNT = 25;

export type UpcomingHour = Readonly<{
  startMs: number;
  /** null when the forecast lacks this hour. */
  conditions: WeatherConditions | null;
}>;

/**
 * Lists consecutive hours from the current one, which uses `weather` unless it is stale.
 * The list is empty without a usable forecast, and for a manual reading, which overrides it.
 */
export function listUpcomingHours(
  weather: ActiveWeather,
  { forecast, clock }: WeatherContext,
): UpcomingHour[] {
  const { nowMs, utcOffsetSeconds } = clock;
  if (weather.source === 'manual' || !forecast || !isForecastUsable(forecast, nowMs)) return [];

  const currentHourMs = getTimeMsAtHour(
    getLocalDate(nowMs, utcOffsetSeconds),
    getLocalHour(nowMs, utcOffsetSeconds),
    utcOffsetSeconds,
  );
  return Array.from({ length: UPCOMING_HOUR_COUNT }, (_, index) => {
    const startMs = currentHourMs + index * millisecondsInHour;
    if (index === 0 && !weather.isStale) return { startMs, conditions: weather.conditions };
    const hour = findHourAt(forecast, startMs);
    return { startMs, conditions: hour ? createHourConditions(hour, utcOffsetSeconds) : null };
  });
}
