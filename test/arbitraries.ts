import * as fc from 'fast-check';

import { BREEDS, CLIPS, SHELTERS, type Horse } from '@/features/horses/domain/horse';
import type { Yard } from '@/features/verdict/domain/allocate-rugs';
import type { Rug } from '@/features/wardrobe/domain/rug';
import { SUN_LEVELS, type WeatherConditions } from '@/features/weather/domain/weather-conditions';

import { buildHorse, buildRug } from './builders';

export const PROPERTY_OPTIONS = { seed: 20250110, numRuns: 1000 } as const;

const MAX_HORSE_COUNT = 5;
const MAX_RUG_COUNT = 8;

export function createTenthsArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

/** Steps of 10 g make ties and the 50 g and 100 g limits frequent. */
const fillArbitrary = fc.integer({ min: 0, max: 45 }).map((stepCount) => stepCount * 10);

/** Most temperatures outside this range give no rug or the heaviest for every horse. */
export const temperatureArbitrary = createTenthsArbitrary(-15, 20);

export const conditionsArbitrary: fc.Arbitrary<WeatherConditions> = fc.record({
  tempC: temperatureArbitrary,
  windKmh: createTenthsArbitrary(0, 45),
  raining: fc.boolean(),
  precipMm: fc.constantFrom(0, 0, 0.4, 0.5),
  sun: fc.constantFrom(...SUN_LEVELS),
  radiationWm2: fc.option(fc.integer({ min: 0, max: 1000 })),
  isDaytime: fc.boolean(),
  period: fc.constantFrom('day', 'night'),
});

/** Wears nothing, or a rug that is known only by its weight. */
export const horseArbitrary: fc.Arbitrary<Horse> = fc
  .record({
    clip: fc.constantFrom(...CLIPS),
    breed: fc.constantFrom(...BREEDS),
    ageYears: fc.integer({ min: 0, max: 40 }),
    bcs: fc.integer({ min: 1, max: 9 }),
    shelter: fc.constantFrom(...SHELTERS),
    isStabledAtNight: fc.boolean(),
    comfortOffsetC: fc.integer({ min: -8, max: 8 }).map((stepCount) => stepCount / 2),
    currentRugWeightG: fc.option(fillArbitrary, { freq: 2 }),
  })
  .map(buildHorse);

const horseIndexArbitrary = fc.option(fc.nat(MAX_HORSE_COUNT - 1), { freq: 2 });

const rugDraftArbitrary = fc.record({
  fillG: fillArbitrary,
  waterproof: fc.boolean(),
  assigneeIndex: horseIndexArbitrary,
  wearerIndex: horseIndexArbitrary,
});

/** A rug has at most one wearer, which need not be the horse that it is assigned to. */
export const yardArbitrary: fc.Arbitrary<Yard> = fc
  .tuple(
    fc.array(horseArbitrary, { minLength: 1, maxLength: MAX_HORSE_COUNT }),
    fc.array(rugDraftArbitrary, { maxLength: MAX_RUG_COUNT }),
  )
  .map(([horseDrafts, rugDrafts]) => {
    const rugs = rugDrafts.map(({ fillG, waterproof, assigneeIndex }, index) => {
      const isAssigned = assigneeIndex !== null && assigneeIndex < horseDrafts.length;
      const horseId = isAssigned ? `horse-${assigneeIndex}` : null;
      return buildRug({ id: `rug-${index}`, fillG, waterproof, horseId });
    });
    const horses = horseDrafts.map((draft, index) => {
      const horse = { ...draft, id: `horse-${index}` };
      const wornRug = rugs.find((_, rugIndex) => rugDrafts[rugIndex]?.wearerIndex === index);
      if (!wornRug) return horse;
      return { ...horse, currentRugId: wornRug.id, currentRugWeightG: wornRug.fillG };
    });
    return { horses, rugs };
  });

/** One horse and the rugs that are available to it. */
export const horseWithRugsArbitrary: fc.Arbitrary<{ horse: Horse; rugs: Rug[] }> =
  yardArbitrary.chain(({ horses, rugs }) =>
    fc.constantFrom(...horses).map((horse) => ({
      horse,
      rugs: rugs.filter(
        ({ id, horseId }) => id === horse.currentRugId || horseId === null || horseId === horse.id,
      ),
    })),
  );
