import { z } from 'zod';

import type { Horse } from './horse';

/** A rug as a form or record refers to it. `rugId` is null for a plain weight or no rug. */
export const rugSelectionSchema = z.object({
  weightG: z.number().nullable(),
  rugId: z.string().nullable(),
});

export type RugSelection = z.infer<typeof rugSelectionSchema>;

export const NO_RUG_SELECTION: RugSelection = { weightG: null, rugId: null };

export function getCurrentSelection(horse: Horse): RugSelection {
  return { weightG: horse.currentRugWeightG, rugId: horse.currentRugId };
}

export function isSameSelection(first: RugSelection, second: RugSelection): boolean {
  return first.weightG === second.weightG && first.rugId === second.rugId;
}
