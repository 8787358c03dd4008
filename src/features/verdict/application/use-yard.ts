import { useActiveHorses } from '@/features/horses/application/use-horses';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import { useActiveWeather } from '@/features/weather/application/use-weather';

import type { Yard } from '../domain/allocate-rugs';
import { computeYardVerdicts, type VerdictsByHorseId } from '../domain/compute-yard-verdicts';

export function useYard(): Yard {
  return { horses: useActiveHorses(), rugs: useRugs() };
}

/** null until there is weather. */
export function useNowVerdicts(): VerdictsByHorseId | null {
  const yard = useYard();
  const weather = useActiveWeather();
  return weather && computeYardVerdicts(yard, weather.conditions);
}
