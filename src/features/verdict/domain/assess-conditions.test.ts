import * as fc from 'fast-check';

import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import {
  conditionsArbitrary,
  createTenthsArbitrary,
  horseArbitrary,
  PROPERTY_OPTIONS,
} from '@test/arbitraries';
import { buildConditions, buildHorse } from '@test/builders';

import { assessConditions } from './assess-conditions';

const clippedThoroughbred = buildHorse({ clip: 'full', breed: 'thoroughbred_arab' });

describe('assessConditions', () => {
  it('advises 200 g for a fully clipped thoroughbred at a calm, dry 4 °C', () => {
    const assessment = assessConditions(clippedThoroughbred, buildConditions({ tempC: 4 }));
    expect(assessment).toMatchObject({ deficitC: 8, targetWeightG: 200 });
  });

  it('advises no rug for an unclipped native pony at a calm, dry 4 °C', () => {
    const pony = buildHorse({ clip: 'none', breed: 'native_pony' });
    expect(assessConditions(pony, buildConditions({ tempC: 4 })).targetWeightG).toBeNull();
  });

  it('rounds away floating-point error at a band boundary', () => {
    const conditions = buildConditions({ tempC: 8.3, windKmh: 22.2 });
    const assessment = assessConditions(clippedThoroughbred, conditions);
    expect(assessment).toMatchObject({ deficitC: 8, targetWeightG: 200 });
  });

  it('advises no sheet for a stabled horse on a wet night', () => {
    const horse = buildHorse({ isStabledAtNight: true });
    const conditions = buildConditions({ tempC: 3, raining: true, period: 'night' });
    expect(assessConditions(horse, conditions)).toMatchObject({ deficitC: 2, targetWeightG: null });
  });

  it.each<[string, (before: WeatherConditions, amount: number) => Partial<WeatherConditions>]>([
    ['colder air', ({ tempC }, amount) => ({ tempC: tempC - amount })],
    ['more wind', ({ windKmh }, amount) => ({ windKmh: windKmh + amount })],
    ['more precipitation', ({ precipMm }, amount) => ({ precipMm: precipMm + amount })],
    ['rain', () => ({ raining: true })],
  ])('never lowers the target weight for %s', (_, createOverrides) => {
    const property = fc.property(
      horseArbitrary,
      conditionsArbitrary,
      createTenthsArbitrary(0, 15),
      (horse, before, amount) => {
        const after = { ...before, ...createOverrides(before, amount) };
        const beforeG = assessConditions(horse, before).targetWeightG ?? -Infinity;
        const afterG = assessConditions(horse, after).targetWeightG ?? -Infinity;
        expect(afterG).toBeGreaterThanOrEqual(beforeG);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
