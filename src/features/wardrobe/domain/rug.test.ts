import { buildHorse, buildRug } from '@test/builders';

import { rugSchema, unassignOrphanedRugs } from './rug';

describe('rugSchema', () => {
  it.each([
    [-1, false],
    [0, true],
    [100.5, false],
    [450, true],
    [451, false],
  ])('accepts a fill of %d g: %p', (fillG, expected) => {
    expect(rugSchema.safeParse(buildRug({ fillG })).success).toBe(expected);
  });
});

describe('unassignOrphanedRugs', () => {
  it('unassigns only the rugs of a deleted horse', () => {
    const rugs = ['horse-1', 'deleted', null].map((horseId) => buildRug({ horseId }));
    const horseIds = unassignOrphanedRugs(rugs, [buildHorse()]).map(({ horseId }) => horseId);
    expect(horseIds).toEqual(['horse-1', null, null]);
  });
});
