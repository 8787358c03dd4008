import { addLocalDays, getLocalDate } from '@/infrastructure/local-time';

import type { ActiveWeather, WeatherContext } from './active-weather';
import {
  createNightConditions,
  findDayConditions,
  findNightConditions,
} from './forecast-conditions';
import { getPeriodAt, getTonightDate } from './periods';
import type { WeatherConditions } from './weather-conditions';

export type UpcomingPeriod = Readonly<{
  name: 'day' | 'night' | 'tonight' | 'tomorrow';
  conditions: WeatherConditions;
}>;

/** Tonight's low with the current wind and rain. */
export function estimateTonightConditions(weather: ActiveWeather): WeatherConditions | null {
  if (weather.overnightLowC === null) return null;
  return createNightConditions(weather.overnightLowC, weather.conditions);
}

export function findTonightConditions(
  weather: ActiveWeather,
  { forecast, clock }: WeatherContext,
): WeatherConditions | null {
  if (weather.source === 'manual') return estimateTonightConditions(weather);
  return forecast && findNightConditions(forecast, getTonightDate(clock));
}

/** The current day and night periods in chronological order, without any that has no data. */
export function listUpcomingPeriods(
  weather: ActiveWeather,
  context: WeatherContext,
): UpcomingPeriod[] {
  const { nowMs, utcOffsetSeconds } = context.clock;
  const isNight = getPeriodAt(nowMs, utcOffsetSeconds) === 'night';
  const today = getLocalDate(nowMs, utcOffsetSeconds);
  const dayDate = isNight ? addLocalDays(getTonightDate(context.clock), 1) : today;

  const nightConditions = findTonightConditions(weather, context);
  const dayConditions: WeatherConditions | null =
    weather.source === 'manual'
      ? { ...weather.conditions, isDaytime: true, period: 'day' }
      : context.forecast && findDayConditions(context.forecast, dayDate);

  const day: UpcomingPeriod | null = dayConditions && {
    name: dayDate === today ? 'day' : 'tomorrow',
    conditions: dayConditions,
  };
  const night: UpcomingPeriod | null = nightConditions && {
    name: isNight ? 'tonight' : 'night',
    conditions: nightConditions,
  };
  return (isNight ? [night, day] : [day, night]).filter((period) => period !== null);
}
