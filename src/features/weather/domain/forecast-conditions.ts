import { addLocalDays, type LocalDate } from '@/infrastructure/local-time';
import { computeMean } from '@/infrastructure/numbers';

import {
  findLowestTempC,
  findPeriodHours,
  type Forecast,
  type ForecastDay,
  type HourlyRecord,
} from './forecast';
import { getDayWindow, getNightWindow, getPeriodAt } from './periods';
import { getSunLevel, WET_THRESHOLD_MM, type WeatherConditions } from './weather-conditions';

const MIN_WET_HOURS_PER_PERIOD = 2;
const DAYLIGHT_SECONDS = 43_200;

type WindAndRain = Pick<WeatherConditions, 'windKmh' | 'raining' | 'precipMm'>;

export function createHourConditions(
  hour: HourlyRecord,
  utcOffsetSeconds: number,
): WeatherConditions {
  return {
    tempC: hour.tempC,
    windKmh: hour.windKmh,
    raining: false,
    precipMm: hour.precipMm,
    sun: getSunLevel(hour.radiationWm2),
    radiationWm2: hour.radiationWm2,
    isDaytime: hour.isDaytime,
    period: getPeriodAt(hour.startMs, utcOffsetSeconds),
  };
}

export function createNightConditions(
  lowC: number,
  { windKmh, raining, precipMm }: WindAndRain,
): WeatherConditions {
  return {
    tempC: lowC,
    windKmh,
    raining,
    precipMm,
    sun: 'none',
    radiationWm2: null,
    isDaytime: false,
    period: 'night',
  };
}

/** Returns null when the forecast does not cover `date`. */
export function findDayConditions(forecast: Forecast, date: LocalDate): WeatherConditions | null {
  const hours = findPeriodHours(forecast.hours, getDayWindow(date, forecast.utcOffsetSeconds));
  if (hours) {
    return createDayConditions(
      Math.max(...hours.map(({ tempC }) => tempC)),
      computeMean(hours.map(({ radiationWm2 }) => radiationWm2)),
      summarizeHours(hours),
    );
  }

  const day = findDay(forecast, date);
  if (!day) return null;
  const radiationWm2 = (day.radiationSumMJ * 1e6) / DAYLIGHT_SECONDS;
  return createDayConditions(day.tMaxC, radiationWm2, summarizeDay(day));
}

/** Returns null when the forecast does not cover the night that starts on `date`. */
export function findNightConditions(forecast: Forecast, date: LocalDate): WeatherConditions | null {
  const hours = findPeriodHours(forecast.hours, getNightWindow(date, forecast.utcOffsetSeconds));
  if (hours) return createNightConditions(findLowestTempC(hours), summarizeHours(hours));

  // A calendar day's minimum usually falls in its early morning, so it describes the night before.
  const nextDay = findDay(forecast, addLocalDays(date, 1));
  const day = findDay(forecast, date) ?? nextDay;
  return day ? createNightConditions((nextDay ?? day).tMinC, summarizeDay(day)) : null;
}

function createDayConditions(
  highC: number,
  radiationWm2: number,
  windAndRain: WindAndRain,
): WeatherConditions {
  return {
    ...windAndRain,
    tempC: highC,
    sun: getSunLevel(radiationWm2),
    radiationWm2,
    isDaytime: true,
    period: 'day',
  };
}

function summarizeHours(hours: readonly HourlyRecord[]): WindAndRain {
  const wetHours = hours.filter(({ precipMm }) => precipMm >= WET_THRESHOLD_MM);
  return {
    windKmh: computeMean(hours.map(({ windKmh }) => windKmh)),
    raining: wetHours.length >= MIN_WET_HOURS_PER_PERIOD,
    precipMm: 0,
  };
}

function summarizeDay(day: ForecastDay): WindAndRain {
  return { windKmh: day.windMaxKmh, raining: day.precipSumMm >= WET_THRESHOLD_MM, precipMm: 0 };
}

function findDay(forecast: Forecast, date: LocalDate): ForecastDay | undefined {
  return forecast.days.find((day) => day.date === date);
}
