import { upsertById } from '@/infrastructure/collections';

import { advanceAge, type Horse } from './horse';
import { getCurrentSelection, isSameSelection, type RugSelection } from './rug-selection';
import { applyRugState } from './rug-state';

/** What the horse editor submits. `ageYears` is the age today. */
export type HorseProfile = Pick<
  Horse,
  'name' | 'clip' | 'breed' | 'coatColor' | 'ageYears' | 'bcs' | 'shelter' | 'isStabledAtNight'
> &
  Readonly<{ currentRug: RugSelection }>;

/** Creates or updates horse `id`. An unchanged age or rug keeps its timestamp. */
export function applyHorseProfile(
  horses: readonly Horse[],
  { id, profile, nowMs }: { id: string; profile: HorseProfile; nowMs: number },
): Horse[] {
  const { currentRug, ageYears, ...attributes } = profile;
  const now = new Date(nowMs).toISOString();
  const existing = horses.find((horse) => horse.id === id) ?? {
    id,
    ...attributes,
    ageYears,
    ageEnteredAt: now,
    currentRugWeightG: null,
    currentRugId: null,
    rugChangedAt: null,
    rugChosenUntil: null,
    comfortOffsetC: 0,
    offsetResetCount: 0,
    createdAt: now,
  };

  const isAgeChanged = advanceAge(existing, nowMs).ageYears !== ageYears;
  const updatedHorses = upsertById(horses, {
    ...existing,
    ...attributes,
    ...(isAgeChanged && { ageYears, ageEnteredAt: now }),
  });

  if (isSameSelection(currentRug, getCurrentSelection(existing))) return updatedHorses;
  return applyRugState(updatedHorses, id, {
    currentRugWeightG: currentRug.weightG,
    currentRugId: currentRug.rugId,
    rugChangedAt: now,
    rugChosenUntil: null,
  });
}
