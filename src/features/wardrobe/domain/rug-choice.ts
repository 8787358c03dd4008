import type { Horse } from '@/features/horses/domain/horse';

import type { Rug } from './rug';

/** The weights that a verdict can advise, lightest first. null is no rug, and 0 is a sheet. */
export const STANDARD_WEIGHTS_G = [null, 0, 100, 200, 300] as const;

export const HEAVY_WEIGHT_G = 300;

export type StandardWeightG = (typeof STANDARD_WEIGHTS_G)[number];

/** What a horse wears or could wear: an owned rug, a plain weight, or nothing. */
export type RugChoice = Readonly<{ weightG: number | null; rug: Rug | null }>;

export function chooseRug(rug: Rug): RugChoice {
  return { weightG: rug.fillG, rug };
}

export function chooseWeight(weightG: number | null): RugChoice {
  return { weightG, rug: null };
}

export function isSameChoice(first: RugChoice, second: RugChoice): boolean {
  return first.weightG === second.weightG && first.rug?.id === second.rug?.id;
}

/** Falls back to the recorded weight when the worn rug is not in `rugs`. */
export function getCurrentChoice(horse: Horse, rugs: readonly Rug[]): RugChoice {
  const wornRug = horse.currentRugId && rugs.find(({ id }) => id === horse.currentRugId);
  return wornRug ? chooseRug(wornRug) : chooseWeight(horse.currentRugWeightG);
}

export type WeightClass = 'none' | 'sheet' | 'light' | 'medium' | 'heavy';

export function getWeightClass(weightG: number | null): WeightClass {
  if (weightG === null) return 'none';
  if (weightG < 50) return 'sheet';
  if (weightG <= 150) return 'light';
  return weightG < HEAVY_WEIGHT_G ? 'medium' : 'heavy';
}

const STANDARD_WEIGHT_BY_CLASS = {
  none: null,
  sheet: 0,
  light: 100,
  medium: 200,
  heavy: HEAVY_WEIGHT_G,
} as const;

export function getStandardWeightG(weightG: number | null): StandardWeightG {
  return STANDARD_WEIGHT_BY_CLASS[getWeightClass(weightG)];
}
