import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';

import type { Decision } from './decide-action';
import { createSharedRugPool } from './shared-rug-pool';

export type Yard = Readonly<{ horses: readonly Horse[]; rugs: readonly Rug[] }>;

type AllocationRule<Result> = Readonly<{
  getDeficitC: (horse: Horse) => number;
  decideForHorse: (horse: Horse, availableRugs: readonly Rug[]) => Result;
}>;

/**
 * Decides for each horse in descending deficit order and withdraws each named rug, so that no rug
 * is named twice. Returns the results by horse id.
 */
export function allocateRugs<Result extends Decision>(
  { horses, rugs }: Yard,
  { getDeficitC, decideForHorse }: AllocationRule<Result>,
): Map<string, Result> {
  const wearerIdByRugId = new Map(horses.map((horse) => [horse.currentRugId, horse.id]));
  const sharedRugs: Rug[] = [];
  const reservedRugsByHorseId = new Map<string, Rug[]>(horses.map(({ id }) => [id, []]));
  for (const rug of rugs) {
    const horseId = wearerIdByRugId.get(rug.id) ?? rug.horseId;
    if (horseId === null) sharedRugs.push(rug);
    else reservedRugsByHorseId.get(horseId)?.push(rug);
  }

  const coldestFirst = horses
    .map((horse) => ({ horse, deficitC: getDeficitC(horse) }))
    .sort((first, second) => second.deficitC - first.deficitC);

  const pool = createSharedRugPool(sharedRugs);
  const results = new Map<string, Result>();
  for (const { horse } of coldestFirst) {
    const reservedRugs = reservedRugsByHorseId.get(horse.id) ?? [];
    const result = decideForHorse(horse, [...reservedRugs, ...pool.listCandidates()]);
    if (result.advised.rug) pool.withdrawRug(result.advised.rug);
    results.set(horse.id, result);
  }
  return results;
}
