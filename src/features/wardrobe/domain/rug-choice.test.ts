import { buildHorse, buildRug } from '@test/builders';

import {
  chooseRug,
  chooseWeight,
  getCurrentChoice,
  getWeightClass,
  isSameChoice,
} from './rug-choice';

describe('getCurrentChoice', () => {
  const horse = buildHorse({ currentRugId: 'rug-1', currentRugWeightG: 200 });

  it('follows the edited fill of the worn rug', () => {
    const rug = buildRug({ fillG: 250 });
    expect(getCurrentChoice(horse, [rug])).toEqual({ weightG: 250, rug });
  });

  it('keeps the weight of a deleted rug', () => {
    expect(getCurrentChoice(horse, [])).toEqual({ weightG: 200, rug: null });
  });
});

describe('isSameChoice', () => {
  it.each([
    ['a rug and itself', true, chooseRug(buildRug()), chooseRug(buildRug())],
    ['two rugs of one fill', false, chooseRug(buildRug()), chooseRug(buildRug({ id: 'rug-2' }))],
    ['a rug and its weight', false, chooseRug(buildRug()), chooseWeight(200)],
    ['equal weights', true, chooseWeight(100), chooseWeight(100)],
    ['no rug and a sheet', false, chooseWeight(null), chooseWeight(0)],
  ])('for %s is %p', (_, expected, first, second) => {
    expect(isSameChoice(first, second)).toBe(expected);
  });
});

describe('getWeightClass', () => {
  it.each([
    [null, 'none'],
    [0, 'sheet'],
    [49, 'sheet'],
    [50, 'light'],
    [150, 'light'],
    [151, 'medium'],
    [299, 'medium'],
    [300, 'heavy'],
  ])('for %p is %s', (weightG, expected) => {
    expect(getWeightClass(weightG)).toBe(expected);
  });
});
