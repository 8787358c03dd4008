import { getLocalHour, type LocalClock } from '@/infrastructure/local-time';

import {
  findHourAt,
  findLowestTempC,
  findPeriodHours,
  isForecastUsable,
  type Forecast,
} from './forecast';
import { createHourConditions, findNightConditions } from './forecast-conditions';
import { getPeriodAt, getTonightDate, getTonightWindow } from './periods';
import type { WeatherConditions } from './weather-conditions';
import { isStale, type Readings, type WeatherReading } from './weather-reading';

const FALLBACK_DAYTIME_HOURS = { start: 7, end: 18 } as const;

/** The weather that the "Now" verdict is based on. */
export type ActiveWeather = Readonly<{
  source: 'live' | 'manual' | 'saved_forecast';
  fetchedAt: string;
  isStale: boolean;
  conditions: WeatherConditions;
  /** null when a saved forecast ends before tonight. */
  overnightLowC: number | null;
}>;

export type WeatherContext = Readonly<{
  forecast: Forecast | null;
  /** The time at the forecast location, or on the device when there is no forecast. */
  clock: LocalClock;
  deviceUtcOffsetSeconds: number;
}>;

export function resolveActiveWeather(
  readings: Readings,
  context: WeatherContext,
): ActiveWeather | null {
  const savedForecast = readings.isSavedForecastSelected ? readSavedForecast(context) : null;
  if (savedForecast) return savedForecast;

  const reading = readings.manual ?? readings.live;
  if (!reading) return null;
  return {
    source: reading.source,
    fetchedAt: reading.fetchedAt,
    isStale: isStale(reading, context.clock.nowMs),
    conditions: createReadingConditions(reading, context),
    overnightLowC: getOvernightLowC(reading, context),
  };
}

/** Returns this hour of the stored forecast, or null if it is too old or lacks the hour. */
export function readSavedForecast({ forecast, clock }: WeatherContext): ActiveWeather | null {
  if (!forecast || !isForecastUsable(forecast, clock.nowMs)) return null;
  const hour = findHourAt(forecast, clock.nowMs);
  if (!hour) return null;
  return {
    source: 'saved_forecast',
    fetchedAt: forecast.fetchedAt,
    isStale: false,
    conditions: createHourConditions(hour, clock.utcOffsetSeconds),
    overnightLowC: findNightConditions(forecast, getTonightDate(clock))?.tempC ?? null,
  };
}

export function createReadingConditions(
  reading: WeatherReading,
  context: WeatherContext,
): WeatherConditions {
  return {
    tempC: reading.tempC,
    windKmh: reading.windKmh,
    raining: reading.raining,
    precipMm: reading.precipMm,
    sun: reading.sun,
    radiationWm2: reading.radiationWm2,
    isDaytime: isDaytimeNow(context),
    period: getPeriodAt(context.clock.nowMs, context.clock.utcOffsetSeconds),
  };
}

function isDaytimeNow({ forecast, clock, deviceUtcOffsetSeconds }: WeatherContext): boolean {
  const forecastHour = forecast && findHourAt(forecast, clock.nowMs);
  if (forecastHour) return forecastHour.isDaytime;
  const deviceHour = getLocalHour(clock.nowMs, deviceUtcOffsetSeconds);
  return deviceHour >= FALLBACK_DAYTIME_HOURS.start && deviceHour < FALLBACK_DAYTIME_HOURS.end;
}

/** A live reading's own low refers to the wrong night once 05:00 has passed since the fetch. */
function getOvernightLowC(reading: WeatherReading, { forecast, clock }: WeatherContext): number {
  if (reading.source === 'manual' || !forecast) return reading.overnightLowC;
  const tonightHours = findPeriodHours(forecast.hours, getTonightWindow(clock));
  return tonightHours ? findLowestTempC(tonightHours) : reading.overnightLowC;
}
