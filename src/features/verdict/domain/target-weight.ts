import { HEAVY_WEIGHT_G, type StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import type { NumberRange } from '@/infrastructure/numbers';

/** The deficit at which each weight starts. */
export const DEFICIT_THRESHOLD_C = { sheet: 0, light: 4, medium: 8, heavy: 13 } as const;

export function getTargetWeightG(deficitC: number, isWet: boolean): StandardWeightG {
  if (deficitC <= DEFICIT_THRESHOLD_C.sheet) return null;
  if (deficitC < DEFICIT_THRESHOLD_C.light) return isWet ? 0 : null;
  if (deficitC < DEFICIT_THRESHOLD_C.medium) return 100;
  return deficitC <= DEFICIT_THRESHOLD_C.heavy ? 200 : HEAVY_WEIGHT_G;
}

/** The deficits that a rug of `weightG` suits. */
export function getDeficitRangeC(weightG: StandardWeightG, isWet: boolean): NumberRange {
  const { sheet, light, medium, heavy } = DEFICIT_THRESHOLD_C;
  switch (weightG) {
    case null:
      return { min: -Infinity, max: isWet ? sheet : light };
    case 0:
      return { min: sheet, max: light };
    case 100:
      return { min: light, max: medium };
    case 200:
      return { min: medium, max: heavy };
    case 300:
      return { min: heavy, max: Infinity };
  }
}

/** Positive when `first` is the warmer weight. No rug is the least warm. */
export function compareWeights(first: number | null, second: number | null): number {
  return (first ?? -1) - (second ?? -1);
}
