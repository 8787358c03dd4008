import { millisecondsInHour } from 'date-fns/constants';

import type { ActiveWeather, WeatherContext } from '@/features/weather/domain/active-weather';
import type { Forecast, ForecastDay, HourlyRecord } from '@/features/weather/domain/forecast';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import type { WeatherReading } from '@/features/weather/domain/weather-reading';
import type { LocalClock } from '@/infrastructure/local-time';

import { buildConditions } from './builders';

const FETCHED_AT = '2025-01-10T07:00:00.000Z';

/**
 * Consecutive hours from `startTime`, by default 10 °C, calm, dry and sunless.
 * `overridesByIndex` takes precedence over `overrides`.
 */
export function buildHours(
  startTime: string,
  hourCount: number,
  overrides: Partial<HourlyRecord> = {},
  overridesByIndex: Record<number, Partial<HourlyRecord>> = {},
): HourlyRecord[] {
  return Array.from({ length: hourCount }, (_, index) => ({
    startMs: Date.parse(startTime) + index * millisecondsInHour,
    tempC: 10,
    windKmh: 0,
    precipMm: 0,
    radiationWm2: 0,
    isDaytime: true,
    ...overrides,
    ...overridesByIndex[index],
  }));
}

export function buildForecastDay(overrides: Partial<ForecastDay> = {}): ForecastDay {
  return {
    date: '2025-01-10',
    tMaxC: 10,
    tMinC: 10,
    precipSumMm: 0,
    windMaxKmh: 0,
    radiationSumMJ: 0,
    ...overrides,
  };
}

/** By default in UTC, with no days and no hours. */
export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    locationKey: 'gps',
    fetchedAt: FETCHED_AT,
    utcOffsetSeconds: 0,
    days: [],
    hours: [],
    ...overrides,
  };
}

/** By default live, calm, dry and sunless, with 10 °C now and overnight. */
export function buildReading(overrides: Partial<WeatherReading> = {}): WeatherReading {
  return {
    id: 'reading-1',
    source: 'live',
    fetchedAt: FETCHED_AT,
    lat: 52.24,
    lon: -0.41,
    tempC: 10,
    windKmh: 0,
    raining: false,
    precipMm: 0,
    sun: 'none',
    radiationWm2: null,
    overnightLowC: 10,
    ...overrides,
  };
}

export function buildActiveWeather(overrides: Partial<ActiveWeather> = {}): ActiveWeather {
  return {
    source: 'live',
    fetchedAt: FETCHED_AT,
    isStale: false,
    conditions: buildConditions(),
    overnightLowC: 10,
    ...overrides,
  };
}

export function buildClock(time: string, utcOffsetSeconds = 0): LocalClock {
  return { nowMs: Date.parse(time), utcOffsetSeconds };
}

/** The clock has the offset of `forecast`, or of the device when `forecast` is null. */
export function buildWeatherContext(
  time: string,
  forecast: Forecast | null = null,
  deviceUtcOffsetSeconds = 0,
): WeatherContext {
  const clock = buildClock(time, forecast?.utcOffsetSeconds ?? deviceUtcOffsetSeconds);
  return { forecast, clock, deviceUtcOffsetSeconds };
}

/** Consecutive hours from `startTime`. A null element is an hour that the forecast lacks. */
export function buildUpcomingHours(
  startTime: string,
  hourlyOverrides: readonly (Partial<WeatherConditions> | null)[],
): UpcomingHour[] {
  return hourlyOverrides.map((overrides, index) => ({
    startMs: Date.parse(startTime) + index * millisecondsInHour,
    conditions: overrides && buildConditions(overrides),
  }));
}
