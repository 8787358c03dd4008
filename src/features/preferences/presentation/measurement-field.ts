import { clampToRange, type NumberRange } from '@/infrastructure/numbers';
import type { Messages } from '@/localization/british-messages';
import { createNumberField, formatNumberInput } from '@/localization/input-schemas';

import {
  convertFromMetric,
  convertToMetric,
  createUnitInputRule,
  type Unit,
} from '../domain/units';

/** A form field that is typed in the user's `unit` and submitted as a metric value. */
export function createMeasurementField(metricRange: NumberRange, unit: Unit, messages: Messages) {
  const rule = createUnitInputRule(metricRange, unit);
  return {
    rule,
    schema: createNumberField(rule, messages).transform((value) => convertToMetric(value, unit)),
    formatInput: (metricValue: number) =>
      formatNumberInput(clampToRange(convertFromMetric(metricValue, unit), rule), rule),
    formatWholeInput: (metricValue: number) =>
      formatNumberInput(Math.round(convertFromMetric(metricValue, unit)), rule),
  };
}
