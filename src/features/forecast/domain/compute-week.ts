import type { Yard } from '@/features/verdict/domain/allocate-rugs';
import {
  computeYardVerdicts,
  type VerdictsByHorseId,
} from '@/features/verdict/domain/compute-yard-verdicts';
import { FORECAST_DAY_COUNT, type Forecast } from '@/features/weather/domain/forecast';
import {
  findDayConditions,
  findNightConditions,
} from '@/features/weather/domain/forecast-conditions';
import { isWetWeather, type WeatherConditions } from '@/features/weather/domain/weather-conditions';
import type { LocalDate } from '@/infrastructure/local-time';

export type PeriodOutlook = Readonly<{
  conditions: WeatherConditions;
  verdicts: VerdictsByHorseId;
}>;

/** A day and the night after it. */
export type DayOutlook = Readonly<{
  date: LocalDate;
  day: PeriodOutlook;
  night: PeriodOutlook;
  minC: number;
  maxC: number;
  isWet: boolean;
}>;

/** Treats every horse as wearing nothing, and allocates the rugs of each period separately. */
export function computeDayOutlook(
  yard: Yard,
  forecast: Forecast,
  date: LocalDate,
): DayOutlook | null {
  const day = findDayConditions(forecast, date);
  const night = findNightConditions(forecast, date);
  if (!day || !night) return null;

  const unruggedYard = {
    rugs: yard.rugs,
    horses: yard.horses.map((horse) => ({ ...horse, currentRugWeightG: null, currentRugId: null })),
  };
  return {
    date,
    day: { conditions: day, verdicts: computeYardVerdicts(unruggedYard, day) },
    night: { conditions: night, verdicts: computeYardVerdicts(unruggedYard, night) },
    minC: Math.min(day.tempC, night.tempC),
    maxC: Math.max(day.tempC, night.tempC),
    isWet: isWetWeather(day) || isWetWeather(night),
  };
}

export function computeWeek(yard: Yard, forecast: Forecast, today: LocalDate): DayOutlook[] {
  return forecast.days
    .filter(({ date }) => date >= today)
    .slice(0, FORECAST_DAY_COUNT)
    .flatMap(({ date }) => computeDayOutlook(yard, forecast, date) ?? []);
}
