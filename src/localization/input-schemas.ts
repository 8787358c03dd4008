import { createNameInputSchema, MAX_NAME_LENGTH } from '@/infrastructure/name-input';
import { createNumberInputSchema, type NumberInputRule } from '@/infrastructure/number-input';

import type { Messages } from './british-messages';
import { formatNumber } from './format-number';

export function createNameField({ forms }: Messages) {
  return createNameInputSchema({
    blank: forms.nameBlank,
    tooLong: forms.formatNameTooLong(MAX_NAME_LENGTH),
  });
}

export function createNumberField(rule: NumberInputRule, { forms }: Messages) {
  const formatRange = rule.isInteger ? forms.formatIntegerRange : forms.formatNumberRange;
  const max = [formatNumber(rule.max), rule.unit].filter(Boolean).join(' ');
  return createNumberInputSchema(rule, formatRange(formatNumber(rule.min), max));
}

/** The text of a number field. A degree unit is shown inside the field; others are in its label. */
export function formatNumberInput(value: number, { unit }: NumberInputRule): string {
  return unit?.startsWith('°') ? `${formatNumber(value)}${unit}` : formatNumber(value);
}
