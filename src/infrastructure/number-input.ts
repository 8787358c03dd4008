import { z } from 'zod';

import type { NumberRange } from './numbers';

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Maps the digits, dashes and separators that phone keyboards produce to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim();
}

// A third decimal is rejected because "1,000" could be 1 or 1000.
const NUMBER_WITH_UNIT = /^([+-]?) ?(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2}) ?(\D*)$/;

/**
 * Returns null unless `text` is one number, optionally followed by `unit` or the start of it.
 * Any other unit is rejected, so "17°F" is never read as 17 °C.
 */
export function parseNumberInput(text: string, unit = ''): number | null {
  const match = NUMBER_WITH_UNIT.exec(normalizeNumericText(text));
  if (!match) return null;

  const [, sign = '', digits = '', typedUnit = ''] = match;
  if (!normalizeUnit(unit).startsWith(normalizeUnit(typedUnit))) return null;

  const value = Number(sign + digits.replace(',', '.')) + 0;
  return Number.isFinite(value) ? value : null;
}

function normalizeUnit(unit: string): string {
  return unit.replace(/[°\s]/g, '').toLowerCase();
}

export type NumberInputRule = NumberRange & Readonly<{ unit?: string; isInteger?: boolean }>;

/** A form schema that turns typed text into a number that satisfies `rule`. */
export function createNumberInputSchema(rule: NumberInputRule, errorMessage: string) {
  const rangeSchema = z
    .number(errorMessage)
    .min(rule.min, errorMessage)
    .max(rule.max, errorMessage);
  return z
    .string()
    .transform((text) => parseNumberInput(text, rule.unit))
    .pipe(rule.isInteger ? rangeSchema.int(errorMessage) : rangeSchema);
}
