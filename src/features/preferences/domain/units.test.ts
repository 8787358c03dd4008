import { TEMPERATURE_RANGE_C, WIND_RANGE_KMH } from '@/features/weather/domain/weather-reading';

import {
  convertDifferenceFromMetric,
  convertFromMetric,
  convertToMetric,
  createUnitInputRule,
  TEMPERATURE_UNITS,
  WIND_UNITS,
} from './units';

const { celsius, fahrenheit } = TEMPERATURE_UNITS;
const { kmh, mph } = WIND_UNITS;

describe('unit conversion', () => {
  it.each([
    [-3.5, -3.5, celsius],
    [-40, -40, fahrenheit],
    [0, 32, fahrenheit],
    [-8.333333, 17, fahrenheit],
    [20, 20, kmh],
    [16.09344, 10, mph],
  ])('converts between metric %d and displayed %d', (metricValue, displayedValue, unit) => {
    expect(convertFromMetric(metricValue, unit)).toBeCloseTo(displayedValue, 5);
    expect(convertToMetric(displayedValue, unit)).toBe(metricValue);
  });

  it('converts a temperature difference without the 32', () => {
    expect(convertDifferenceFromMetric(-6, fahrenheit)).toBeCloseTo(-10.8, 5);
  });
});

describe('createUnitInputRule', () => {
  it.each([
    ['°C', -40, 50, TEMPERATURE_RANGE_C, celsius],
    ['°F', -40, 122, TEMPERATURE_RANGE_C, fahrenheit],
    ['km/h', 0, 150, WIND_RANGE_KMH, kmh],
    ['mph', 0, 93, WIND_RANGE_KMH, mph],
  ])('in %s is %d to %d', (symbol, min, max, metricRange, unit) => {
    expect(createUnitInputRule(metricRange, unit)).toEqual({ min, max, unit: symbol });
  });
});
