import type { Horse } from '@/features/horses/domain/horse';

const BASE_COMFORT_LOW_C = 5;
const COMFORT_SPAN_C = 15;

const CLIP_ADJUSTMENT_C: Record<Horse['clip'], number> = {
  none: -5,
  trace: -2,
  blanket: 0,
  hunter: 3,
  full: 5,
};

const BREED_ADJUSTMENT_C: Record<Horse['breed'], number> = {
  native_pony: -4,
  cob_draught: -2,
  warmblood: 0,
  thoroughbred_arab: 2,
};

export type ComfortRange = Readonly<{ lowC: number; highC: number }>;

export function computeComfortRange(horse: Horse): ComfortRange {
  const lowC =
    BASE_COMFORT_LOW_C +
    CLIP_ADJUSTMENT_C[horse.clip] +
    BREED_ADJUSTMENT_C[horse.breed] +
    getAgeAdjustmentC(horse.ageYears) +
    getConditionAdjustmentC(horse.bcs) +
    horse.comfortOffsetC;
  return { lowC, highC: lowC + COMFORT_SPAN_C };
}

function getAgeAdjustmentC(ageYears: number): number {
  return ageYears < 3 || ageYears > 20 ? 2 : 0;
}

function getConditionAdjustmentC(bcs: number): number {
  if (bcs <= 3) return 3;
  return bcs >= 7 ? -1 : 0;
}
