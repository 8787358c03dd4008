import { z } from 'zod';

import { nameSchema } from '@/infrastructure/name-input';

export const FILL_RANGE_G = { min: 0, max: 450 } as const;

export const RUG_COLORS = [
  'navy',
  'teal',
  'red',
  'sky',
  'green',
  'gold',
  'orange',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
] as const;

export const rugSchema = z.object({
  id: z.string(),
  name: nameSchema,
  fillG: z.int().min(FILL_RANGE_G.min).max(FILL_RANGE_G.max),
  waterproof: z.boolean(),
  neckCover: z.boolean(),
  color: z.enum(RUG_COLORS),
  /** The horse that the rug is assigned to, or null for any horse. */
  horseId: z.string().nullable(),
});

export type Rug = z.infer<typeof rugSchema>;

/** Clears assignments to horses that are not in `horses`. */
export function unassignOrphanedRugs(
  rugs: readonly Rug[],
  horses: readonly { id: string }[],
): Rug[] {
  const horseIds = new Set(horses.map(({ id }) => id));
  return rugs.map((rug) =>
    rug.horseId === null || horseIds.has(rug.horseId) ? rug : { ...rug, horseId: null },
  );
}

export function sortRugsByFill(rugs: readonly Rug[]): Rug[] {
  return [...rugs].sort((first, second) => first.fillG - second.fillG);
}
