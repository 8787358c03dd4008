import { buildConditions, buildHorse } from '@test/builders';

import { assessConditions } from './assess-conditions';
import { computeFitErrorC, computeTurnoutPlan } from './compute-turnout-plan';

const horse = buildHorse();

function buildDryHour(deficitC: number) {
  return buildConditions({ tempC: 5 - deficitC });
}

function buildWetHour(deficitC: number) {
  return buildConditions({ tempC: 11 - deficitC, raining: true });
}

describe('computeFitErrorC', () => {
  it.each([
    [null, -30, 0],
    [null, 5, 1],
    [0, -1, -1],
    [0, 5, 1],
    [100, 3, -1],
    [100, 6, 0],
    [100, 9, 1],
    [200, 7, -1],
    [200, 14, 1],
    [300, 12, -1],
    [300, 40, 0],
  ] as const)('for %p at a dry deficit of %d °C is %d °C', (weightG, deficitC, expectedC) => {
    const assessment = assessConditions(horse, buildDryHour(deficitC));
    expect(computeFitErrorC(weightG, assessment)).toBe(expectedC);
  });

  it('counts any deficit as an error for no rug when wet', () => {
    expect(computeFitErrorC(null, assessConditions(horse, buildWetHour(3)))).toBe(3);
  });
});

describe('computeTurnoutPlan', () => {
  it.each([
    ['suits most hours rather than the first', [5, 10, 11, 10], 200],
    ['minimises squared rather than absolute error', [6, 6, 6, 15], 200],
    ['is the first target on a tie with a lighter weight', [9, 7], 200],
    ['is the first target on a tie with a heavier weight', [7, 9], 100],
    ['is the first target on a band boundary', [8, 8], 200],
    ['is the lighter on a tie that excludes the first target', [3, 7, 11, 12], 100],
    ['is no rug when every hour is mild', [-10, 0, 3], null],
  ])('%s', (_, deficitsC, expectedG) => {
    const plan = computeTurnoutPlan({ horse, hourlyConditions: deficitsC.map(buildDryHour) });
    expect(plan.targetWeightG).toBe(expectedG);
  });

  it('offers the sheet when one hour is wet', () => {
    const hourlyConditions = [buildDryHour(1), buildDryHour(1), buildWetHour(3)];
    const plan = computeTurnoutPlan({ horse, hourlyConditions });
    expect(plan).toMatchObject({ targetWeightG: 0, isWet: true });
  });

  it('ignores rain that falls while the horse is stabled', () => {
    const plan = computeTurnoutPlan({
      horse: buildHorse({ isStabledAtNight: true }),
      hourlyConditions: [buildConditions({ tempC: 3, raining: true, period: 'night' })],
    });
    expect(plan).toMatchObject({ targetWeightG: null, isWet: false });
  });
});
