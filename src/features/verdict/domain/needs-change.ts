import type { Horse } from '@/features/horses/domain/horse';
import { getChosenUntilMs } from '@/features/horses/domain/rug-state';
import { getTonightDate, MORNING_START_HOUR } from '@/features/weather/domain/periods';
import { addLocalDays, getTimeMsAtHour, type LocalClock } from '@/infrastructure/local-time';

import type { Verdict } from './compute-verdict';

export function needsChangeNow(horse: Horse, verdict: Verdict, { nowMs }: LocalClock): boolean {
  return verdict.action !== 'leave' && getChosenUntilMs(horse, nowMs) === null;
}

/** A rug chosen only for the day does not exempt the horse from tonight's change. */
export function needsChangeTonight(horse: Horse, verdict: Verdict, clock: LocalClock): boolean {
  const morningDate = addLocalDays(getTonightDate(clock), 1);
  const morningMs = getTimeMsAtHour(morningDate, MORNING_START_HOUR, clock.utcOffsetSeconds);
  const chosenUntilMs = getChosenUntilMs(horse, clock.nowMs);
  return verdict.action !== 'leave' && (chosenUntilMs === null || chosenUntilMs < morningMs);
}
