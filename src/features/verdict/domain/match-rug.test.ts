import type { Rug } from '@/features/wardrobe/domain/rug';
import { buildHorse, buildRug } from '@test/builders';

import { findMatchingRug } from './match-rug';

type MatchInput = Parameters<typeof findMatchingRug>[0];

const horse = buildHorse();

function findMatch(rugs: Rug[], overrides: Partial<MatchInput> = {}) {
  const defaults = { horse, wornRug: null, targetWeightG: 200, isWet: false };
  return findMatchingRug({ ...defaults, rugs, ...overrides });
}

describe('findMatchingRug candidates', () => {
  it.each([
    [200, 99, false],
    [200, 100, true],
    [200, 220, true],
    [200, 300, true],
    [200, 301, false],
    [300, 199, false],
    [300, 200, true],
    [300, 450, true],
    [0, 100, true],
    [0, 101, false],
  ])('target %d g, fill %d g: %p', (targetWeightG, fillG, isCandidate) => {
    const rug = buildRug({ fillG });
    expect(findMatch([rug], { targetWeightG })).toBe(isCandidate ? rug : null);
  });

  it('exclude a non-waterproof rug for the sheet target', () => {
    const cooler = buildRug({ fillG: 0, waterproof: false });
    expect(findMatch([cooler], { targetWeightG: 0, isWet: true })).toBeNull();
  });

  it.each([
    [true, true, false],
    [true, false, true],
    [false, true, true],
  ])(
    'wet %p, worn rug waterproof %p: include a non-waterproof rug %p',
    (isWet, waterproof, isCandidate) => {
      const wornRug = buildRug({ id: 'worn', fillG: 0, waterproof });
      const stableRug = buildRug({ waterproof: false });
      const match = findMatch([wornRug, stableRug], { wornRug, isWet });
      expect(match).toBe(isCandidate ? stableRug : null);
    },
  );
});

describe('findMatchingRug order', () => {
  type OrderCase = {
    title: string;
    expected: Partial<Rug>;
    other: Partial<Rug>;
    worn?: 'expected' | 'other';
    input?: Partial<MatchInput>;
  };

  // In each case the keys after the one under test favour the other rug.
  it.each<OrderCase>([
    {
      title: 'waterproof when wet, before fill within 50 g',
      expected: { fillG: 300 },
      other: { fillG: 200, waterproof: false, horseId: horse.id },
      input: { isWet: true },
    },
    {
      title: 'the closer fill when dry, although it is not waterproof',
      expected: { fillG: 200, waterproof: false },
      other: { fillG: 190 },
    },
    {
      title: 'fill within 50 g, before assignment',
      expected: { fillG: 250 },
      other: { fillG: 149, horseId: horse.id },
    },
    {
      title: 'assignment, before fill distance',
      expected: { fillG: 250, horseId: horse.id },
      other: { fillG: 200 },
    },
    {
      title: 'fill distance, before the worn rug',
      expected: { fillG: 210 },
      other: { fillG: 180 },
      worn: 'other',
    },
    {
      title: 'any fill from 300 g as an exact match for the heavy target',
      expected: { fillG: 450 },
      other: { fillG: 290 },
      input: { targetWeightG: 300 },
    },
    {
      title: 'the worn rug, before the lighter',
      expected: { fillG: 220 },
      other: { fillG: 180 },
      worn: 'expected',
    },
    { title: 'the lighter rug, before id', expected: { fillG: 180 }, other: { fillG: 220 } },
    { title: 'the lower id', expected: { id: 'a' }, other: { id: 'b' } },
  ])('prefers $title', ({ expected, other, worn, input }) => {
    const rugs = {
      expected: buildRug({ id: 'b', ...expected }),
      other: buildRug({ id: 'a', ...other }),
    };
    const overrides = { wornRug: worn ? rugs[worn] : null, ...input };

    expect(findMatch([rugs.expected, rugs.other], overrides)).toBe(rugs.expected);
    expect(findMatch([rugs.other, rugs.expected], overrides)).toBe(rugs.expected);
  });
});
