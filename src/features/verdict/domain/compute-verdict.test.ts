import * as fc from 'fast-check';

import { conditionsArbitrary, horseWithRugsArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildConditions, buildHorse, buildRug } from '@test/builders';

import { computeVerdict } from './compute-verdict';

const coldRain = buildConditions({ tempC: 2, raining: true });

describe('computeVerdict', () => {
  it('gives a full answer for 2 °C, 30 km/h and rain', () => {
    const conditions = buildConditions({ tempC: 2, windKmh: 30, raining: true });
    expect(computeVerdict({ horse: buildHorse(), conditions, rugs: [] })).toMatchObject({
      action: 'put_on',
      targetWeightG: 300,
      rugId: null,
      feelsLikeC: -10.25,
      reasons: [
        { kind: 'below_comfort', deficitC: 15.25 },
        { kind: 'wind', deltaC: -6.25 },
        { kind: 'wet', deltaC: -6 },
      ],
      warnings: [],
      period: 'day',
    });
  });

  it('takes off even a sheet above the comfort high', () => {
    const horse = buildHorse({ currentRugWeightG: 0 });
    const conditions = buildConditions({ tempC: 27, raining: true });
    expect(computeVerdict({ horse, conditions, rugs: [] })).toMatchObject({
      action: 'take_off',
      requiresWaterproof: false,
    });
  });

  it('names the only match with a warning when it is not waterproof', () => {
    const rugs = [buildRug({ id: 'stable', fillG: 220, waterproof: false })];
    expect(computeVerdict({ horse: buildHorse(), conditions: coldRain, rugs })).toMatchObject({
      action: 'put_on',
      targetWeightG: 200,
      rugId: 'stable',
      warnings: ['not_waterproof'],
    });
  });

  it('bases the mild air warning on air temperature, not feels-like', () => {
    const horse = buildHorse({ clip: 'full' });
    const conditions = buildConditions({ tempC: 15, windKmh: 25, raining: true });
    expect(computeVerdict({ horse, conditions, rugs: [] }).warnings).toEqual(['mild_air']);
  });

  it.each([
    ['a weight is advised', {}, [], true],
    ['an owned rug is advised', {}, [buildRug()], false],
    ['the worn rug is known only by weight', { currentRugWeightG: 200 }, [buildRug()], true],
    [
      'the worn rug is known',
      { currentRugWeightG: 200, currentRugId: 'rug-1' },
      [buildRug()],
      false,
    ],
  ])('sets requiresWaterproof in rain when %s', (_, rugState, rugs, expected) => {
    const verdict = computeVerdict({ horse: buildHorse(rugState), conditions: coldRain, rugs });
    expect(verdict.requiresWaterproof).toBe(expected);
  });

  it('does not require a waterproof rug when dry', () => {
    const conditions = buildConditions({ tempC: -4 });
    const verdict = computeVerdict({ horse: buildHorse(), conditions, rugs: [] });
    expect(verdict).toMatchObject({ targetWeightG: 200, requiresWaterproof: false });
  });

  it('gives leave once its advice is applied', () => {
    const property = fc.property(
      horseWithRugsArbitrary,
      conditionsArbitrary,
      ({ horse, rugs }, conditions) => {
        const { advised, rugId } = computeVerdict({ horse, conditions, rugs });
        const updated = { ...horse, currentRugWeightG: advised.weightG, currentRugId: rugId };
        expect(computeVerdict({ horse: updated, conditions, rugs }).action).toBe('leave');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never advises a change to the rug that is on', () => {
    const property = fc.property(
      horseWithRugsArbitrary,
      conditionsArbitrary,
      ({ horse, rugs }, conditions) => {
        const { action, advised, rugId } = computeVerdict({ horse, conditions, rugs });
        fc.pre(action === 'change');
        expect([rugId, advised.weightG]).not.toEqual([horse.currentRugId, horse.currentRugWeightG]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
