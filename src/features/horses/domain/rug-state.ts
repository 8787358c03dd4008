import { millisecondsInHour } from 'date-fns/constants';

import type { Horse } from './horse';

/** From 05:00 to the end of the coming night. A later expiry means that the clock was set back. */
const MAX_CHOSEN_DURATION_MS = 27 * millisecondsInHour;

export type RugState = Pick<
  Horse,
  'currentRugWeightG' | 'currentRugId' | 'rugChangedAt' | 'rugChosenUntil'
>;

export function getRugState(horse: Horse): RugState {
  const { currentRugWeightG, currentRugId, rugChangedAt, rugChosenUntil } = horse;
  return { currentRugWeightG, currentRugId, rugChangedAt, rugChosenUntil };
}

/** Sets the rug state of one horse. Any other wearer of that rug keeps only its weight. */
export function applyRugState(horses: readonly Horse[], horseId: string, state: RugState): Horse[] {
  return horses.map((horse) => {
    if (horse.id === horseId) return { ...horse, ...state };
    const wearsSameRug = state.currentRugId !== null && horse.currentRugId === state.currentRugId;
    return wearsSameRug ? { ...horse, currentRugId: null } : horse;
  });
}

/** Returns the time until which the current rug was chosen to last, or null if that has passed. */
export function getChosenUntilMs(horse: Horse, nowMs: number): number | null {
  if (horse.rugChosenUntil === null) return null;
  const untilMs = Date.parse(horse.rugChosenUntil);
  return untilMs > nowMs && untilMs - nowMs <= MAX_CHOSEN_DURATION_MS ? untilMs : null;
}
