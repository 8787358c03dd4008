import * as fc from 'fast-check';

import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';
import { conditionsArbitrary, PROPERTY_OPTIONS, yardArbitrary } from '@test/arbitraries';
import { buildConditions, buildHorse, buildRug } from '@test/builders';

import { computeYardVerdicts } from './compute-yard-verdicts';

// At −4 °C both need 200 g, with deficits of 9 and 12 °C.
const warmer = buildHorse({ id: 'warmer', clip: 'blanket' });
const colder = buildHorse({ id: 'colder', clip: 'hunter' });
const rug = buildRug({ id: 'medium', fillG: 200 });
const wornRugState = { currentRugId: rug.id, currentRugWeightG: rug.fillG };

function getRugIdsByHorseId(horses: Horse[], rugs: Rug[]) {
  const verdicts = computeYardVerdicts({ horses, rugs }, buildConditions({ tempC: -4 }));
  return Object.fromEntries([...verdicts].map(([horseId, { rugId }]) => [horseId, rugId]));
}

describe('computeYardVerdicts', () => {
  it('gives the best shared rug to the horse with the larger deficit', () => {
    const rugs = [buildRug({ id: 'light', fillG: 120 }), rug];
    expect(getRugIdsByHorseId([warmer, colder], rugs)).toEqual({
      colder: 'medium',
      warmer: 'light',
    });
  });

  it('reserves a rug for the horse that it is assigned to', () => {
    const rugIds = getRugIdsByHorseId([warmer, colder], [{ ...rug, horseId: warmer.id }]);
    expect(rugIds).toEqual({ colder: null, warmer: 'medium' });
  });

  it('reserves a rug that is assigned to a horse outside the yard', () => {
    expect(getRugIdsByHorseId([colder], [{ ...rug, horseId: 'other' }])).toEqual({ colder: null });
  });

  it('reserves a rug for its wearer, although it is assigned to another horse', () => {
    const horses = [{ ...warmer, ...wornRugState }, colder];
    const rugIds = getRugIdsByHorseId(horses, [{ ...rug, horseId: colder.id }]);
    expect(rugIds).toEqual({ colder: null, warmer: 'medium' });
  });

  it('frees a worn rug only once it has been taken off', () => {
    const pony = buildHorse({ id: 'pony', clip: 'none', breed: 'native_pony' });
    expect(getRugIdsByHorseId([{ ...pony, ...wornRugState }, colder], [rug]).colder).toBeNull();
    expect(getRugIdsByHorseId([pony, colder], [rug]).colder).toBe('medium');
  });

  it('answers for every horse and names no rug twice', () => {
    const property = fc.property(yardArbitrary, conditionsArbitrary, (yard, conditions) => {
      const verdicts = computeYardVerdicts(yard, conditions);
      const rugIds = [...verdicts.values()].flatMap(({ rugId }) => rugId ?? []);
      expect(verdicts.size).toBe(yard.horses.length);
      expect(rugIds).toEqual([...new Set(rugIds)]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
