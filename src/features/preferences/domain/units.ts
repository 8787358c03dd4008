import type { NumberInputRule } from '@/infrastructure/number-input';
import { roundToDecimals, type NumberRange } from '@/infrastructure/numbers';

/** A display unit. The displayed value is the metric value × `scale` + `offset`. */
export type Unit = Readonly<{ symbol: string; scale: number; offset: number }>;

export const TEMPERATURE_UNITS = {
  celsius: { symbol: '°C', scale: 1, offset: 0 },
  fahrenheit: { symbol: '°F', scale: 1.8, offset: 32 },
} as const satisfies Record<string, Unit>;

export const WIND_UNITS = {
  kmh: { symbol: 'km/h', scale: 1, offset: 0 },
  mph: { symbol: 'mph', scale: 1 / 1.609344, offset: 0 },
} as const satisfies Record<string, Unit>;

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue * unit.scale + unit.offset;
}

export function convertToMetric(value: number, unit: Unit): number {
  return roundToDecimals((value - unit.offset) / unit.scale, 6);
}

export function convertDifferenceFromMetric(metricDifference: number, unit: Unit): number {
  return metricDifference * unit.scale;
}

/** Converts `metricRange` to the whole-number limits in `unit` that lie inside it. */
export function createUnitInputRule(metricRange: NumberRange, unit: Unit): NumberInputRule {
  return {
    min: Math.ceil(roundToDecimals(convertFromMetric(metricRange.min, unit), 6)),
    max: Math.floor(roundToDecimals(convertFromMetric(metricRange.max, unit), 6)),
    unit: unit.symbol,
  };
}
