import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';
import { HEAVY_WEIGHT_G } from '@/features/wardrobe/domain/rug-choice';

/** Weights at most this far apart count as the same. */
export const SAME_WEIGHT_TOLERANCE_G = 50;

const MAX_MATCH_DISTANCE_G = 100;

/** Any fill from 300 g meets the heavy target. */
export function getFillDistanceG(fillG: number, targetWeightG: number): number {
  if (targetWeightG === HEAVY_WEIGHT_G && fillG >= HEAVY_WEIGHT_G) return 0;
  return Math.abs(fillG - targetWeightG);
}

type MatchInput = Readonly<{
  horse: Horse;
  wornRug: Rug | null;
  targetWeightG: number;
  isWet: boolean;
  rugs: readonly Rug[];
}>;

export function findMatchingRug(input: MatchInput): Rug | null {
  const { horse, wornRug, targetWeightG, isWet, rugs } = input;
  const requiresWaterproof = targetWeightG === 0 || (isWet && wornRug?.waterproof === true);

  function compareRugs(first: Rug, second: Rug): number {
    const firstDistanceG = getFillDistanceG(first.fillG, targetWeightG);
    const secondDistanceG = getFillDistanceG(second.fillG, targetWeightG);
    return (
      preferTrue(isWet && first.waterproof, isWet && second.waterproof) ||
      preferTrue(
        firstDistanceG <= SAME_WEIGHT_TOLERANCE_G,
        secondDistanceG <= SAME_WEIGHT_TOLERANCE_G,
      ) ||
      preferTrue(first.horseId === horse.id, second.horseId === horse.id) ||
      firstDistanceG - secondDistanceG ||
      preferTrue(first === wornRug, second === wornRug) ||
      first.fillG - second.fillG ||
      (first.id < second.id ? -1 : 1)
    );
  }

  let match: Rug | null = null;
  for (const rug of rugs) {
    if (requiresWaterproof && !rug.waterproof) continue;
    if (getFillDistanceG(rug.fillG, targetWeightG) > MAX_MATCH_DISTANCE_G) continue;
    if (match === null || compareRugs(rug, match) < 0) match = rug;
  }
  return match;
}

function preferTrue(first: boolean, second: boolean): number {
  return Number(second) - Number(first);
}
