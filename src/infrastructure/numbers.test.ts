import { clampToRange, computeMean, roundToDecimals } from './numbers';

describe('clampToRange', () => {
  it.each([
    [-5, -4],
    [1.5, 1.5],
    [5, 4],
  ])('limits %d to %d', (value, expected) => {
    expect(clampToRange(value, { min: -4, max: 4 })).toBe(expected);
  });
});

describe('roundToDecimals', () => {
  it.each([
    [7.999999999999999, 6, 8],
    [-10.86, 1, -10.9],
  ])('rounds %d at %d decimals to %d', (value, decimalCount, expected) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expected);
  });

  it('never returns negative zero', () => {
    expect(roundToDecimals(-0.04, 1)).toBe(0);
  });
});

describe('computeMean', () => {
  it('divides the sum by the count', () => {
    expect(computeMean([-1, 2, 8])).toBe(3);
  });
});
