import { useYard } from '@/features/verdict/application/use-yard';
import { computeYardVerdicts } from '@/features/verdict/domain/compute-yard-verdicts';
import {
  computeYardTurnoutAdvice,
  findTurnoutWindow,
} from '@/features/verdict/domain/turnout-advice';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { listUpcomingHours, type UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import { listUpcomingPeriods } from '@/features/weather/domain/upcoming-periods';

// Each result covers the whole yard, so switching horses reuses it.

export function useUpcomingHours(weather: ActiveWeather): readonly UpcomingHour[] {
  return listUpcomingHours(weather, useWeatherContext());
}

export function usePeriodVerdicts(weather: ActiveWeather) {
  const yard = useYard();
  const context = useWeatherContext();
  return listUpcomingPeriods(weather, context).map(({ name, conditions }) => ({
    name,
    verdicts: computeYardVerdicts(yard, conditions),
  }));
}

/** null when the forecast lacks an hour before `endMs`. */
export function useTurnoutPlans(upcomingHours: readonly UpcomingHour[], endMs: number) {
  const yard = useYard();
  const window = findTurnoutWindow(upcomingHours, endMs);
  return window && { window, adviceByHorseId: computeYardTurnoutAdvice(yard, window) };
}
