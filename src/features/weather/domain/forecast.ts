import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { PeriodWindow } from './periods';

export const FORECAST_DAY_COUNT = 7;

const MAX_USABLE_AGE_MS = 72 * millisecondsInHour;

/** Temperature and wind are instants at `startMs`; precipitation and radiation cover the hour after it. */
const hourlyRecordSchema = z.object({
  startMs: z.number(),
  tempC: z.number(),
  windKmh: z.number(),
  precipMm: z.number(),
  radiationWm2: z.number(),
  isDaytime: z.boolean(),
});

const forecastDaySchema = z.object({
  date: z.iso.date(),
  tMaxC: z.number(),
  tMinC: z.number(),
  precipSumMm: z.number(),
  windMaxKmh: z.number(),
  radiationSumMJ: z.number(),
});

export const forecastSchema = z.object({
  /** See getLocationKey. */
  locationKey: z.string(),
  fetchedAt: z.iso.datetime(),
  utcOffsetSeconds: z.number(),
  days: z.array(forecastDaySchema),
  /** In chronological order. Hours can be missing. */
  hours: z.array(hourlyRecordSchema),
});

export type HourlyRecord = z.infer<typeof hourlyRecordSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type Forecast = z.infer<typeof forecastSchema>;

export function findHourAt(forecast: Forecast, timeMs: number): HourlyRecord | undefined {
  return forecast.hours.find(
    ({ startMs }) => startMs <= timeMs && timeMs < startMs + millisecondsInHour,
  );
}

/** Returns the hours that start inside `window`, or null if more than half of them are missing. */
export function findPeriodHours(
  hours: readonly HourlyRecord[],
  window: PeriodWindow,
): HourlyRecord[] | null {
  const periodHours = hours.filter(
    ({ startMs }) => window.startMs <= startMs && startMs < window.endMs,
  );
  const expectedCount = (window.endMs - window.startMs) / millisecondsInHour;
  return periodHours.length >= expectedCount / 2 ? periodHours : null;
}

export function findLowestTempC(hours: readonly { tempC: number }[]): number {
  return Math.min(...hours.map(({ tempC }) => tempC));
}

/** Whether the forecast is recent enough to be read hour by hour. */
export function isForecastUsable(forecast: Forecast, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(forecast.fetchedAt);
  return ageMs >= 0 && ageMs < MAX_USABLE_AGE_MS;
}
