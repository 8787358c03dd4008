import { formatNumber, formatSignedNumber } from '@/localization/format-number';

import { convertDifferenceFromMetric, convertFromMetric, type Unit } from './units';

export type UnitFormats = ReturnType<typeof createUnitFormats>;

/** Every function takes a metric value. */
export function createUnitFormats(tempUnit: Unit, windUnit: Unit) {
  return {
    tempUnit,
    windUnit,
    /** "−4.3°C" */
    formatTemperature: (tempC: number) =>
      `${formatNumber(convertFromMetric(tempC, tempUnit))}${tempUnit.symbol}`,
    /** "−4.3°" */
    formatDegrees: (tempC: number) => `${formatNumber(convertFromMetric(tempC, tempUnit))}°`,
    /** "−4°" */
    formatWholeDegrees: (tempC: number) =>
      `${formatNumber(Math.round(convertFromMetric(tempC, tempUnit)))}°`,
    /** "1.5°", without a sign */
    formatDifference: (differenceC: number) =>
      `${formatNumber(convertDifferenceFromMetric(Math.abs(differenceC), tempUnit))}°`,
    /** "+2°" or "−6°" */
    formatDelta: (deltaC: number) =>
      `${formatSignedNumber(convertDifferenceFromMetric(deltaC, tempUnit))}°`,
    /** "22 km/h" */
    formatWind: (windKmh: number) =>
      `${Math.round(convertFromMetric(windKmh, windUnit))} ${windUnit.symbol}`,
  };
}
