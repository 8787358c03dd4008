import { formatCoordinates, roundCoordinates } from './coordinates';

describe('roundCoordinates', () => {
  it('keeps two decimals', () => {
    expect(roundCoordinates({ lat: 52.2449, lon: -0.4061 })).toEqual({ lat: 52.24, lon: -0.41 });
  });
});

describe('formatCoordinates', () => {
  it.each([
    [52.24, -0.41, '52.24° N, 0.41° W'],
    [-34.9, 138.6, '34.90° S, 138.60° E'],
  ])('formats %d, %d as %s', (lat, lon, expected) => {
    expect(formatCoordinates({ lat, lon })).toBe(expected);
  });
});
