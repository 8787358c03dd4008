import type { Horse } from '@/features/horses/domain/horse';
import type { RugChoice } from '@/features/wardrobe/domain/rug-choice';

import { SAME_WEIGHT_TOLERANCE_G } from './match-rug';

const MAX_WARNING_COUNT = 2;
const EXTREME_DEFICIT_C = 18;
const MILD_AIR_C = 15;
const COLD_RAIN_AIR_C = 5;

export type Warning =
  | 'young_foal'
  | 'not_waterproof'
  | 'lighter_than_advised'
  | 'extreme_cold'
  | 'mild_air'
  | 'borderline_clipped'
  | 'cold_rain';

type WarningInput = Readonly<{
  horse: Horse;
  advised: RugChoice;
  targetWeightG: number | null;
  deficitC: number;
  airTempC: number;
  isWet: boolean;
}>;

/** Returns the most important warnings first. */
export function listWarnings(input: WarningInput): Warning[] {
  const { horse, advised, targetWeightG, deficitC, airTempC, isWet } = input;
  const advisedFillG = advised.weightG ?? 0;
  const isUnrugged = targetWeightG === null;
  const warnings: Warning[] = [];

  if (horse.ageYears === 0) warnings.push('young_foal');
  if (isWet && advised.rug?.waterproof === false) warnings.push('not_waterproof');
  if (!isUnrugged && targetWeightG - advisedFillG > SAME_WEIGHT_TOLERANCE_G) {
    warnings.push('lighter_than_advised');
  }
  if (deficitC > EXTREME_DEFICIT_C) warnings.push('extreme_cold');
  if (advisedFillG > 0 && airTempC >= MILD_AIR_C) warnings.push('mild_air');
  if (isUnrugged && deficitC > 0 && horse.clip !== 'none') warnings.push('borderline_clipped');
  if (isUnrugged && isWet && airTempC <= COLD_RAIN_AIR_C && horse.shelter === 'none') {
    warnings.push('cold_rain');
  }
  return warnings.slice(0, MAX_WARNING_COUNT);
}

/** Drops what `displayed` already says, except a warning about the particular rug. */
export function omitRepeatedWarnings(
  warnings: readonly Warning[],
  displayed: readonly Warning[],
): Warning[] {
  return warnings.filter(
    (warning) =>
      warning === 'not_waterproof' ||
      warning === 'lighter_than_advised' ||
      !displayed.includes(warning),
  );
}
