import { getSunLevel } from './weather-conditions';

describe('getSunLevel', () => {
  it.each([
    [99.9, 'none'],
    [100, 'some'],
    [399.9, 'some'],
    [400, 'bright'],
  ])('for %d W/m² is %s', (radiationWm2, expected) => {
    expect(getSunLevel(radiationWm2)).toBe(expected);
  });
});
