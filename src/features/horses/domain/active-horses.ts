import type { Settings } from '@/features/preferences/domain/settings';

import type { Horse } from './horse';

/** Returns the horses that get verdicts. The others are read-only. `horses` is in creation order. */
export function selectActiveHorses(
  horses: readonly Horse[],
  { isPro, freeTierHorseId }: Pick<Settings, 'isPro' | 'freeTierHorseId'>,
): readonly Horse[] {
  if (isPro) return horses;
  const activeHorse = horses.find(({ id }) => id === freeTierHorseId) ?? horses[0];
  return activeHorse ? [activeHorse] : [];
}

export function canAddHorse(horseCount: number, isPro: boolean): boolean {
  return isPro || horseCount === 0;
}
