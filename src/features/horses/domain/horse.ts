import { differenceInYears } from 'date-fns/differenceInYears';
import { z } from 'zod';

import { nameSchema } from '@/infrastructure/name-input';
import { clampToRange } from '@/infrastructure/numbers';

export const CLIPS = ['none', 'trace', 'blanket', 'hunter', 'full'] as const;
export const BREEDS = ['native_pony', 'cob_draught', 'warmblood', 'thoroughbred_arab'] as const;
export const SHELTERS = ['none', 'natural', 'built'] as const;
export const COAT_COLORS = ['bay', 'chestnut', 'grey', 'black', 'dun', 'palomino'] as const;

export const AGE_RANGE_YEARS = { min: 0, max: 40 } as const;
export const BCS_RANGE = { min: 1, max: 9 } as const;
export const COMFORT_OFFSET_RANGE_C = { min: -4, max: 4 } as const;

export const horseSchema = z.object({
  id: z.string(),
  name: nameSchema,
  clip: z.enum(CLIPS),
  breed: z.enum(BREEDS),
  coatColor: z.enum(COAT_COLORS),
  /** The age at `ageEnteredAt`. See advanceAge. */
  ageYears: z.int().min(AGE_RANGE_YEARS.min).max(AGE_RANGE_YEARS.max),
  ageEnteredAt: z.iso.datetime(),
  /** Body condition score. */
  bcs: z.int().min(BCS_RANGE.min).max(BCS_RANGE.max),
  shelter: z.enum(SHELTERS),
  isStabledAtNight: z.boolean(),
  /** null is no rug, and 0 is a sheet. */
  currentRugWeightG: z.int().min(0).nullable(),
  currentRugId: z.string().nullable(),
  rugChangedAt: z.iso.datetime().nullable(),
  /** Set when the current rug was chosen for a turnout plan or for the night. */
  rugChosenUntil: z.iso.datetime().nullable(),
  comfortOffsetC: z.number().min(COMFORT_OFFSET_RANGE_C.min).max(COMFORT_OFFSET_RANGE_C.max),
  /** Only log entries created at the current count contribute to `comfortOffsetC`. */
  offsetResetCount: z.int().min(0),
  createdAt: z.iso.datetime(),
});

export type Horse = z.infer<typeof horseSchema>;

/** Returns the horse with its age at `nowMs`. For verdicts and display; the result is not stored. */
export function advanceAge(horse: Horse, nowMs: number): Horse {
  const elapsedYears = differenceInYears(nowMs, Date.parse(horse.ageEnteredAt));
  if (elapsedYears <= 0) return horse;
  return { ...horse, ageYears: clampToRange(horse.ageYears + elapsedYears, AGE_RANGE_YEARS) };
}
