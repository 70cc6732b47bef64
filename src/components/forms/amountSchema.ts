import { parseAmount, type AmountError } from '@safi/core/language';
import { z } from 'zod';

import { toErrorMessage } from './toErrorMessage';

interface AmountLimits {
  canBeZero?: boolean;
  canBeNegative?: boolean;
}

/** Turns the text of an `AmountField` into minor units of `currency`. By default the amount must be positive. */
export function createAmountSchema(currency: string, limits: AmountLimits = {}): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    function rejectAmount(reason: AmountError | 'zero' | 'negative'): never {
      context.addIssue({ code: 'custom', message: toErrorMessage(`common.errors.amount.${reason}`) });
      return z.NEVER;
    }

    const result = parseAmount(text, currency);
    if (!result.isValid) return rejectAmount(result.reason);
    if (result.amountMinor < 0 && !limits.canBeNegative) return rejectAmount('negative');
    if (result.amountMinor === 0 && !limits.canBeZero) return rejectAmount('zero');
    return result.amountMinor;
  });
}

/** Like `createAmountSchema`, but blank text becomes undefined. */
export function createOptionalAmountSchema(
  currency: string,
  limits?: AmountLimits,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createAmountSchema(currency, limits).optional());
}
