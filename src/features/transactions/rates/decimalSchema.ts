import { parseDecimal } from '@safi/core/language';
import { z } from 'zod';

import { toErrorMessage } from '@/components/forms/toErrorMessage';
import type { PlainTranslationKey } from '@/i18n';

const MAX_WHOLE_DIGIT_COUNT = 10;
const MAX_FRACTION_DIGIT_COUNT = 20;

/** Turns the text of a `DecimalField` into a decimal string. By default the number must be positive. */
export function createDecimalSchema({ canBeZero = false, maxWholeDigitCount = MAX_WHOLE_DIGIT_COUNT } = {}): z.ZodType<
  string,
  string
> {
  return z.string().transform((text, context) => {
    function rejectNumber(key: PlainTranslationKey): never {
      context.addIssue({ code: 'custom', message: toErrorMessage(key) });
      return z.NEVER;
    }

    if (text.trim() === '') return rejectNumber('rates.errors.empty');
    const decimal = parseDecimal(text);
    if (decimal === undefined) return rejectNumber('common.errors.amount.malformed');
    const [whole = '', fraction = ''] = decimal.split('.');
    if (whole.length > maxWholeDigitCount) return rejectNumber('rates.errors.tooLarge');
    if (fraction.length > MAX_FRACTION_DIGIT_COUNT) return rejectNumber('rates.errors.tooPrecise');
    return decimal === '0' && !canBeZero ? rejectNumber('rates.errors.zero') : decimal;
  });
}
