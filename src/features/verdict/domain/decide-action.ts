import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';
import {
  chooseRug,
  chooseWeight,
  getCurrentChoice,
  type RugChoice,
} from '@/features/wardrobe/domain/rug-choice';

import { findMatchingRug, getFillDistanceG, SAME_WEIGHT_TOLERANCE_G } from './match-rug';

export type Action = 'put_on' | 'take_off' | 'change' | 'leave';

export type Decision = Readonly<{
  action: Action;
  /** What the horse wears once the action is carried out. */
  advised: RugChoice;
  /** The action is `leave` only because no owned rug is closer to the target. */
  isClosestOwned: boolean;
  /** A rug is needed and no available rug is a candidate. */
  isUnmatched: boolean;
}>;

type DecisionInput = Readonly<{
  horse: Horse;
  targetWeightG: number | null;
  isWet: boolean;
  /** The rugs available to this horse, including the one it wears. */
  rugs: readonly Rug[];
}>;

export function decideAction({ horse, targetWeightG, isWet, rugs }: DecisionInput): Decision {
  const { weightG: currentWeightG, rug: wornRug } = getCurrentChoice(horse, rugs);
  if (targetWeightG === null) {
    const action = currentWeightG === null ? 'leave' : 'take_off';
    return { action, advised: chooseWeight(null), isClosestOwned: false, isUnmatched: false };
  }

  const match = findMatchingRug({ horse, wornRug, targetWeightG, isWet, rugs });
  const replacement = {
    advised: match ? chooseRug(match) : chooseWeight(targetWeightG),
    isClosestOwned: false,
    isUnmatched: match === null,
  };
  if (currentWeightG === null) return { action: 'put_on', ...replacement };

  const isWornRugUnsuitable = isWet && wornRug?.waterproof === false;
  if (isWornRugUnsuitable && (match?.waterproof || targetWeightG === 0)) {
    return { action: 'change', ...replacement };
  }

  const currentDistanceG = getFillDistanceG(currentWeightG, targetWeightG);
  const meetsTarget = currentDistanceG <= SAME_WEIGHT_TOLERANCE_G;
  const isMatchNoCloser =
    match !== null && getFillDistanceG(match.fillG, targetWeightG) >= currentDistanceG;
  if (!meetsTarget && !isMatchNoCloser) return { action: 'change', ...replacement };

  const isMatchProbablyWorn =
    match !== null && Math.abs(match.fillG - currentWeightG) <= SAME_WEIGHT_TOLERANCE_G;
  const namedRug = wornRug ?? (isMatchProbablyWorn ? match : null);
  return {
    action: 'leave',
    advised: namedRug ? chooseRug(namedRug) : chooseWeight(currentWeightG),
    isClosestOwned: !meetsTarget,
    isUnmatched: match === null,
  };
}

/** Whether the advice rests on a weight alone. `leave` can name a rug that is only probably worn. */
export function isKnownOnlyByWeight(horse: Horse, { action, advised }: Decision): boolean {
  return advised.rug === null || (action === 'leave' && horse.currentRugId === null);
}
