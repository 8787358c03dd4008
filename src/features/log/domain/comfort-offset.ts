import { COMFORT_OFFSET_RANGE_C, type Horse } from '@/features/horses/domain/horse';
import { clampToRange } from '@/infrastructure/numbers';

import type { LogEntry } from './log-entry';

const OFFSET_STEP_C: Record<LogEntry['feedback'], number> = { cold: 0.5, fine: 0, warm: -0.5 };

/** Replays the entries created since the last reset. `entries` is in creation order. */
export function computeComfortOffsetC(horse: Horse, entries: readonly LogEntry[]): number {
  return entries
    .filter(({ offsetResetCount }) => offsetResetCount === horse.offsetResetCount)
    .reduce(
      (offsetC, { feedback }) =>
        clampToRange(offsetC + OFFSET_STEP_C[feedback], COMFORT_OFFSET_RANGE_C),
      0,
    );
}

/** Counting resets, instead of recording their time, is unaffected by changes to the clock. */
export function resetComfortOffset(horse: Horse): Horse {
  return { ...horse, comfortOffsetC: 0, offsetResetCount: horse.offsetResetCount + 1 };
}
