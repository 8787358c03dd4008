import { createUnitFormats } from './unit-formats';
import { TEMPERATURE_UNITS, WIND_UNITS } from './units';

const metric = createUnitFormats(TEMPERATURE_UNITS.celsius, WIND_UNITS.kmh);
const imperial = createUnitFormats(TEMPERATURE_UNITS.fahrenheit, WIND_UNITS.mph);

describe('createUnitFormats', () => {
  it.each([
    ['formatTemperature', -4.25, '−4.3°C', '24.4°F'],
    ['formatTemperature', -40, '−40°C', '−40°F'],
    ['formatTemperature', -17.79, '−17.8°C', '0°F'],
    ['formatDegrees', 50, '50°', '122°'],
    ['formatWholeDegrees', -5.6, '−6°', '22°'],
    ['formatWholeDegrees', -0.4, '0°', '31°'],
    ['formatDifference', -1.5, '1.5°', '2.7°'],
    ['formatDelta', -6, '−6°', '−10.8°'],
    ['formatDelta', 2, '+2°', '+3.6°'],
    ['formatDelta', 0, '0°', '0°'],
    ['formatWind', 22.2, '22 km/h', '14 mph'],
  ] as const)('%s(%d) is %s or %s', (functionName, value, metricText, imperialText) => {
    expect(metric[functionName](value)).toBe(metricText);
    expect(imperial[functionName](value)).toBe(imperialText);
  });
});
