import { compareWeights, getTargetWeightG } from './target-weight';

describe('getTargetWeightG', () => {
  it.each([
    [-20, null, null],
    [0, null, null],
    [0.01, null, 0],
    [3.99, null, 0],
    [4, 100, 100],
    [7.99, 100, 100],
    [8, 200, 200],
    [13, 200, 200],
    [13.01, 300, 300],
    [60, 300, 300],
  ])('for a deficit of %d °C is %p when dry and %p when wet', (deficitC, dryG, wetG) => {
    expect(getTargetWeightG(deficitC, false)).toBe(dryG);
    expect(getTargetWeightG(deficitC, true)).toBe(wetG);
  });
});

describe('compareWeights', () => {
  it('sorts no rug before a sheet', () => {
    expect([100, 0, 300, null].sort(compareWeights)).toEqual([null, 0, 100, 300]);
  });
});
