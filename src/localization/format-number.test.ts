import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';

import { formatNumber, formatSignedNumber } from './format-number';

describe('formatNumber', () => {
  it.each([
    [4, '4'],
    [4.25, '4.3'],
    [-4.25, '−4.3'],
    [7.999999999999999, '8'],
    [-0, '0'],
    [-0.04, '0'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });

  it('has at most one decimal, a true minus sign and no negative zero', () => {
    const property = fc.property(fc.double({ min: -200, max: 200, noNaN: true }), (value) => {
      expect(formatNumber(value)).toMatch(/^−?\d+(\.[1-9])?$/);
      expect(formatNumber(value)).not.toBe('−0');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatSignedNumber', () => {
  it.each([
    [2, '+2'],
    [-10.8, '−10.8'],
    [0.04, '0'],
    [-0.04, '0'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected);
  });
});
