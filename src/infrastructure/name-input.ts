import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

function hasValidLength(name: string): boolean {
  return [...name].length <= MAX_NAME_LENGTH;
}

export const nameSchema = z.string().min(1).refine(hasValidLength);

/** A form schema for a single-line name of 1 to MAX_NAME_LENGTH code points. */
export function createNameInputSchema(errorMessages: { blank: string; tooLong: string }) {
  return z
    .string()
    .transform((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine((name) => !INVISIBLE_TEXT.test(name), errorMessages.blank)
    .refine(hasValidLength, errorMessages.tooLong);
}
