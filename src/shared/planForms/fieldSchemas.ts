import { normalizeDigits, parseAmount } from '@safi/core/language';
import { z } from 'zod';

import { toErrorMessage } from '@/components/forms/toErrorMessage';
import type { PlainTranslationKey } from '@/i18n';

/** Returns NaN unless `text` is a whole number, in any digits that `normalizeDigits` reads. */
export function parseInteger(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns minor units for a live preview: 0 while `text` is not an amount. */
export function parsePreviewAmount(text: string, currency: string): number {
  const result = parseAmount(text, currency);
  return result.isValid ? result.amountMinor : 0;
}

export function createIntegerSchema(
  minValue: number,
  maxValue: number,
  errorKey: PlainTranslationKey,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseInteger)
    .refine((value) => value >= minValue && value <= maxValue, { message: toErrorMessage(errorKey), abort: true });
}

/** Blank text becomes undefined; any other text must satisfy `schema`. */
export function createOptionalSchema<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}
