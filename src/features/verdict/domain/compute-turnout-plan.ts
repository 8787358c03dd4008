import type { Horse } from '@/features/horses/domain/horse';
import { STANDARD_WEIGHTS_G, type StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { clampToRange, computeSum, roundToDecimals } from '@/infrastructure/numbers';

import { assessConditions, type Assessment } from './assess-conditions';
import { getDeficitRangeC } from './target-weight';

export type TurnoutPlan = Readonly<{
  targetWeightG: StandardWeightG;
  /** Whether the horse is wet in any hour. */
  isWet: boolean;
  hourlyAssessments: readonly Assessment[];
}>;

type TurnoutPlanInput = Readonly<{ horse: Horse; hourlyConditions: readonly WeatherConditions[] }>;

/** The distance outside the range of `weightG`: positive when too cool, negative when too warm. */
export function computeFitErrorC(weightG: StandardWeightG, assessment: Assessment): number {
  const { deficitC, feelsLike } = assessment;
  return deficitC - clampToRange(deficitC, getDeficitRangeC(weightG, feelsLike.isWet));
}

/** Chooses the one weight with the lowest sum of squared errors over `hourlyConditions`. */
export function computeTurnoutPlan({ horse, hourlyConditions }: TurnoutPlanInput): TurnoutPlan {
  const hourlyAssessments = hourlyConditions.map((hour) => assessConditions(horse, hour));
  const isWet = hourlyAssessments.some(({ feelsLike }) => feelsLike.isWet);

  const options = STANDARD_WEIGHTS_G.filter((weightG) => isWet || weightG !== 0).map((weightG) => {
    const squaredErrors = hourlyAssessments.map((hour) => computeFitErrorC(weightG, hour) ** 2);
    return { weightG, cost: roundToDecimals(computeSum(squaredErrors), 6) };
  });

  // Options are ordered lightest first, so a tie keeps the lighter unless the first hour breaks it.
  const firstTargetG = hourlyAssessments[0]?.targetWeightG;
  const bestOption = options.reduce((best, option) => {
    const winsTie = option.cost === best.cost && option.weightG === firstTargetG;
    return option.cost < best.cost || winsTie ? option : best;
  });
  return { targetWeightG: bestOption.weightG, isWet, hourlyAssessments };
}
