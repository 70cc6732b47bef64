import { parseDecimal } from '@safi/core/language';
import { getCurrencyLabel } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { Text, TextField } from '@/components';
import type { TextFieldProps } from '@/components/forms/TextField';
import { useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';

const MAX_DECIMAL_TEXT_LENGTH = 32;

/** Holds the text of a price in `currency`, or of a quantity without one. Validate it with `createDecimalSchema`. */
export function DecimalField<Values extends FieldValues, Output>({
  currency,
  hint,
  ...fieldProps
}: TextFieldProps<Values, Output> & { currency?: string }): ReactNode {
  const { t, language } = useTranslation();
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const reading = text.includes(',') && parseDecimal(text);
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_DECIMAL_TEXT_LENGTH}
      placeholder="0"
      hint={reading ? t('common.fields.amountReadAs', { amount: isolateNumber(reading, language) }) : hint}
      leading={currency !== undefined && <Text color="secondary">{getCurrencyLabel(currency, language)}</Text>}
      {...fieldProps}
    />
  );
}
