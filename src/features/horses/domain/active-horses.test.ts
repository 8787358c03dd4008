import { buildHorse } from '@test/builders';

import { canAddHorse, selectActiveHorses } from './active-horses';

describe('selectActiveHorses', () => {
  const horses = [buildHorse({ id: 'first' }), buildHorse({ id: 'second' })];

  it.each([
    [true, 'second', ['first', 'second']],
    [false, null, ['first']],
    [false, 'second', ['second']],
    [false, 'deleted', ['first']],
  ])('with isPro %p and freeTierHorseId %p is %j', (isPro, freeTierHorseId, expectedIds) => {
    const activeHorses = selectActiveHorses(horses, { isPro, freeTierHorseId });
    expect(activeHorses.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('is empty without horses', () => {
    expect(selectActiveHorses([], { isPro: false, freeTierHorseId: null })).toEqual([]);
  });
});

describe('canAddHorse', () => {
  it.each([
    [0, false, true],
    [1, false, false],
    [1, true, true],
  ])('with %d horses and isPro %p is %p', (horseCount, isPro, expected) => {
    expect(canAddHorse(horseCount, isPro)).toBe(expected);
  });
});
