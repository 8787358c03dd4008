import type { Horse } from '@/features/horses/domain/horse';
import type { StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { roundToDecimals } from '@/infrastructure/numbers';

import { computeComfortRange, type ComfortRange } from './comfort-range';
import { computeFeelsLike, type FeelsLike } from './feels-like';
import { getTargetWeightG } from './target-weight';

/** What the weather calls for, regardless of what the horse wears or which rugs are owned. */
export type Assessment = Readonly<{
  feelsLike: FeelsLike;
  comfortRange: ComfortRange;
  /** Comfort low minus feels-like. */
  deficitC: number;
  targetWeightG: StandardWeightG;
}>;

export function assessConditions(horse: Horse, conditions: WeatherConditions): Assessment {
  const feelsLike = computeFeelsLike(horse, conditions);
  const comfortRange = computeComfortRange(horse);
  // Without rounding, floating-point error moves a deficit of exactly 8 into the band below.
  const deficitC = roundToDecimals(comfortRange.lowC - feelsLike.feelsLikeC, 6);
  return {
    feelsLike,
    comfortRange,
    deficitC,
    targetWeightG: getTargetWeightG(deficitC, feelsLike.isWet),
  };
}
