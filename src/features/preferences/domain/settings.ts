import { z } from 'zod';

export const settingsSchema = z.object({
  /** null follows the device's region, as do `windUnit` and `wording`. */
  tempUnit: z.enum(['celsius', 'fahrenheit']).nullable(),
  windUnit: z.enum(['kmh', 'mph']).nullable(),
  wording: z.enum(['british', 'north_american']).nullable(),
  locationMode: z.enum(['gps', 'manual']),
  manualLat: z.number().min(-90).max(90).nullable(),
  manualLon: z.number().min(-180).max(180).nullable(),
  placeLabel: z.string().nullable(),
  isPro: z.boolean(),
  proCheckedAt: z.iso.datetime().nullable(),
  /** The horse that stays active without Pro. null selects the one added first. */
  freeTierHorseId: z.string().nullable(),
  hasCompletedOnboarding: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = {
  tempUnit: null,
  windUnit: null,
  wording: null,
  locationMode: 'gps',
  manualLat: null,
  manualLon: null,
  placeLabel: null,
  isPro: false,
  proCheckedAt: null,
  freeTierHorseId: null,
  hasCompletedOnboarding: false,
};
