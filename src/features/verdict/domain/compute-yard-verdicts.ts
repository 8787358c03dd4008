import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';

import { allocateRugs, type Yard } from './allocate-rugs';
import { assessConditions } from './assess-conditions';
import { computeVerdict, type Verdict } from './compute-verdict';

export type VerdictsByHorseId = ReadonlyMap<string, Verdict>;

export function computeYardVerdicts(yard: Yard, conditions: WeatherConditions): VerdictsByHorseId {
  return allocateRugs(yard, {
    getDeficitC: (horse) => assessConditions(horse, conditions).deficitC,
    decideForHorse: (horse, rugs) => computeVerdict({ horse, conditions, rugs }),
  });
}
