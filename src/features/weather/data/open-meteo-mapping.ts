import { secondsInHour } from 'date-fns/constants';

import {
  addLocalDays,
  getLocalDate,
  type LocalClock,
  type LocalDate,
} from '@/infrastructure/local-time';

import {
  findLowestTempC,
  findPeriodHours,
  FORECAST_DAY_COUNT,
  type ForecastDay,
  type HourlyRecord,
} from '../domain/forecast';
import { getDayWindow, getNightWindow, getTonightDate, getTonightWindow } from '../domain/periods';
import type { CurrentWeather, DailyRecord } from '../domain/weather-source';
import type { OpenMeteoResponse } from './open-meteo-response';

/** Applies to `current.precipitation`, which covers 15 minutes. */
const RAINING_THRESHOLD_MM = 0.1;

/** Throws if the last hour's precipitation or the overnight low is missing. */
export function mapCurrentWeather(
  response: OpenMeteoResponse,
  receivedAtMs: number,
): CurrentWeather {
  const { current } = response;
  return {
    tempC: current.temperature_2m,
    windKmh: current.wind_speed_10m,
    raining: current.precipitation >= RAINING_THRESHOLD_MM,
    precipMm: getLastHourPrecipMm(response),
    radiationWm2: current.shortwave_radiation,
    overnightLowC: getOvernightLowC(response),
    fetchedAt: new Date(receivedAtMs).toISOString(),
  };
}

/** Omits a day that has a null value, but not its hours. Throws if no day remains. */
export function mapDailyRecords(response: OpenMeteoResponse): DailyRecord[] {
  const { nowMs, utcOffsetSeconds } = getResponseClock(response);
  const today = getLocalDate(nowMs, utcOffsetSeconds);
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    findDay(response, addLocalDays(today, dayIndex)),
  ).filter((day) => day !== null);
  if (days.length === 0) throw new Error('Forecast response has no complete row in daily');

  const hours = mapHours(response);
  const firstNight = getNightWindow(addLocalDays(today, -1), utcOffsetSeconds);
  const lastNight = getNightWindow(addLocalDays(today, FORECAST_DAY_COUNT - 1), utcOffsetSeconds);
  const getDayStartMs = ({ date }: ForecastDay) => getDayWindow(date, utcOffsetSeconds).startMs;

  return days.map((day, dayIndex) => {
    const nextDay = days[dayIndex + 1];
    const startMs = dayIndex === 0 ? firstNight.startMs : getDayStartMs(day);
    const endMs = nextDay ? getDayStartMs(nextDay) : lastNight.endMs;
    const hourlyRecords = hours.filter((hour) => startMs <= hour.startMs && hour.startMs < endMs);
    return { ...day, utcOffsetSeconds, hourlyRecords };
  });
}

/** Rows are selected by the response's own time, because the device clock can be wrong. */
function getResponseClock(response: OpenMeteoResponse): LocalClock {
  return { nowMs: response.current.time * 1000, utcOffsetSeconds: response.utc_offset_seconds };
}

function getLastHourPrecipMm({ current, hourly }: OpenMeteoResponse): number {
  const rowIndex = hourly.time.findIndex(
    (time) => time <= current.time && current.time < time + secondsInHour,
  );
  const precipMm = hourly.precipitation[rowIndex];
  if (!isPresent(precipMm)) {
    throw new Error('Forecast response has no hourly.precipitation for the last hour');
  }
  return precipMm;
}

function getOvernightLowC(response: OpenMeteoResponse): number {
  const clock = getResponseClock(response);
  const tonightHours = findPeriodHours(mapHours(response), getTonightWindow(clock));
  if (tonightHours) return findLowestTempC(tonightHours);

  const morningDate = addLocalDays(getTonightDate(clock), 1);
  const tMinC = response.daily.temperature_2m_min[findDailyRowIndex(response, morningDate)];
  if (!isPresent(tMinC)) {
    throw new Error('Forecast response has no hours and no daily.temperature_2m_min for tonight');
  }
  return tMinC;
}

/** A row's precipitation and radiation cover the preceding hour, so they come from the next row. */
function mapHours({ hourly }: OpenMeteoResponse): HourlyRecord[] {
  const rowIndexByTime = new Map(hourly.time.map((time, rowIndex) => [time, rowIndex]));
  const hours: HourlyRecord[] = [];
  for (const [time, rowIndex] of rowIndexByTime) {
    const nextRowIndex = rowIndexByTime.get(time + secondsInHour);
    const isDay = hourly.is_day[rowIndex];
    if (nextRowIndex === undefined || !isPresent(isDay)) continue;
    const values = {
      tempC: hourly.temperature_2m[rowIndex],
      windKmh: hourly.wind_speed_10m[rowIndex],
      precipMm: hourly.precipitation[nextRowIndex],
      radiationWm2: hourly.shortwave_radiation[nextRowIndex],
    };
    if (isComplete(values)) hours.push({ startMs: time * 1000, ...values, isDaytime: isDay === 1 });
  }
  return hours.sort((first, second) => first.startMs - second.startMs);
}

function findDay(response: OpenMeteoResponse, date: LocalDate): ForecastDay | null {
  const { daily } = response;
  const rowIndex = findDailyRowIndex(response, date);
  const values = {
    tMaxC: daily.temperature_2m_max[rowIndex],
    tMinC: daily.temperature_2m_min[rowIndex],
    precipSumMm: daily.precipitation_sum[rowIndex],
    windMaxKmh: daily.wind_speed_10m_max[rowIndex],
    radiationSumMJ: daily.shortwave_radiation_sum[rowIndex],
  };
  return isComplete(values) ? { date, ...values } : null;
}

function findDailyRowIndex(response: OpenMeteoResponse, date: LocalDate): number {
  return response.daily.time.findIndex(
    (time) => getLocalDate(time * 1000, response.utc_offset_seconds) === date,
  );
}

function isPresent(value: number | null | undefined): value is number {
  return typeof value === 'number';
}

function isComplete<Key extends string>(
  values: Record<Key, number | null | undefined>,
): values is Record<Key, number> {
  return Object.values<number | null | undefined>(values).every(isPresent);
}
