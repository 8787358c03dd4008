import { chooseRug, chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { buildHorse, buildRug } from '@test/builders';

import { listWarnings, type Warning } from './warnings';

type WarningInput = Parameters<typeof listWarnings>[0];

const rugged: WarningInput = {
  horse: buildHorse({ clip: 'none' }),
  advised: chooseWeight(200),
  targetWeightG: 200,
  deficitC: 10,
  airTempC: 5,
  isWet: false,
};
const unrugged = { ...rugged, advised: chooseWeight(null), targetWeightG: null, deficitC: 0 };
const heavy = { ...rugged, advised: chooseWeight(300), targetWeightG: 300 };
const sheet = { ...rugged, advised: chooseWeight(0), targetWeightG: 0, deficitC: 2, isWet: true };

const foal = buildHorse({ ageYears: 0 });
const traceClipped = buildHorse({ clip: 'trace' });
const stableRug = chooseRug(buildRug({ waterproof: false }));

describe('listWarnings', () => {
  it.each<[string, WarningInput, Warning[]]>([
    ['age 0', { ...rugged, horse: foal }, ['young_foal']],
    ['age 1', { ...rugged, horse: buildHorse({ ageYears: 1 }) }, []],
    ['a stable rug when wet', { ...rugged, advised: stableRug, isWet: true }, ['not_waterproof']],
    ['a stable rug when dry', { ...rugged, advised: stableRug }, []],
    ['a weight when wet', { ...rugged, isWet: true }, []],
    [
      'a rug 51 g under the target',
      { ...rugged, advised: chooseRug(buildRug({ fillG: 149 })) },
      ['lighter_than_advised'],
    ],
    ['a weight 51 g under', { ...rugged, advised: chooseWeight(149) }, ['lighter_than_advised']],
    ['a weight 50 g under', { ...rugged, advised: chooseWeight(150) }, []],
    ['a weight 100 g over', { ...rugged, advised: chooseWeight(300) }, []],
    ['a deficit of 18 °C', { ...heavy, deficitC: 18 }, []],
    ['a deficit of 18.1 °C', { ...heavy, deficitC: 18.1 }, ['extreme_cold']],
    ['a filled rug at 14.9 °C', { ...rugged, airTempC: 14.9 }, []],
    ['a filled rug at 15 °C', { ...rugged, airTempC: 15 }, ['mild_air']],
    ['a sheet at 15 °C', { ...sheet, airTempC: 15 }, []],
    [
      'a clipped horse with no rug and a deficit',
      { ...unrugged, horse: traceClipped, deficitC: 0.1 },
      ['borderline_clipped'],
    ],
    ['a clipped horse with no rug and no deficit', { ...unrugged, horse: traceClipped }, []],
    ['an unclipped horse with no rug and a deficit', { ...unrugged, deficitC: 3 }, []],
    ['a clipped horse in a sheet', { ...sheet, horse: traceClipped }, []],
    ['no rug in rain at 5 °C', { ...unrugged, isWet: true }, ['cold_rain']],
    ['no rug in rain at 5.1 °C', { ...unrugged, isWet: true, airTempC: 5.1 }, []],
    [
      'no rug in rain at 5 °C with shelter',
      { ...unrugged, isWet: true, horse: buildHorse({ shelter: 'natural' }) },
      [],
    ],
  ])('for %s', (_, input, expected) => {
    expect(listWarnings(input)).toEqual(expected);
  });

  const everyRuggedWarning = { ...heavy, advised: stableRug, deficitC: 19, airTempC: 15 };

  it.each<[WarningInput, Warning[]]>([
    [{ ...everyRuggedWarning, isWet: true, horse: foal }, ['young_foal', 'not_waterproof']],
    [{ ...everyRuggedWarning, isWet: true }, ['not_waterproof', 'lighter_than_advised']],
    [everyRuggedWarning, ['lighter_than_advised', 'extreme_cold']],
    [{ ...everyRuggedWarning, advised: chooseWeight(300) }, ['extreme_cold', 'mild_air']],
    [
      { ...unrugged, horse: traceClipped, deficitC: 1, isWet: true },
      ['borderline_clipped', 'cold_rain'],
    ],
  ])('keeps the two with the highest priority (case %#)', (input, expected) => {
    expect(listWarnings(input)).toEqual(expected);
  });
});
