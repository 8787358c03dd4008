import * as fc from 'fast-check';

import { conditionsArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildHorse, buildRug } from '@test/builders';

import { computeVerdict } from './compute-verdict';
import { createSharedRugPool } from './shared-rug-pool';

it('offers the next rug of a kind once the first is withdrawn', () => {
  const [first, second] = [buildRug({ id: 'a' }), buildRug({ id: 'b' })];
  const pool = createSharedRugPool([second, first]);

  pool.withdrawRug(first);

  expect(pool.listCandidates()).toEqual([second]);
});

it('gives the same verdict from its candidates as from every rug', () => {
  const rugsArbitrary = fc.uniqueArray(
    fc
      .record({
        id: fc.uuid(),
        fillG: fc.constantFrom(0, 100, 150, 250, 350),
        waterproof: fc.boolean(),
        neckCover: fc.boolean(),
      })
      .map(buildRug),
    { selector: ({ id }) => id, maxLength: 20 },
  );
  const horse = buildHorse();

  fc.assert(
    fc.property(rugsArbitrary, conditionsArbitrary, (rugs, conditions) => {
      const candidates = createSharedRugPool(rugs).listCandidates();
      expect(computeVerdict({ horse, conditions, rugs: candidates })).toEqual(
        computeVerdict({ horse, conditions, rugs }),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
