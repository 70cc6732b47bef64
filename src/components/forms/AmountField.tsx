import { parseAmount } from '@safi/core/language';
import { formatDecimal } from '@safi/core/money';
import { getCurrencyLabel } from '@safi/core/reference';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { TextField, type TextFieldProps } from './TextField';
import { useField } from './useField';

const MAX_AMOUNT_TEXT_LENGTH = 24;

interface AmountFieldProps<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  currency: string;
  /** Adds a sign button, because the iOS number pad has no minus key. */
  canBeNegative?: boolean;
}

/** Holds the typed text. Validate it with `createAmountSchema`, and fill it with core's `formatDecimal`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  canBeNegative,
  hint,
  ...fieldProps
}: AmountFieldProps<Values, Output>): ReactNode {
  const { t, language } = useTranslation();
  const { value = '', setValue } = useField<string, Values, Output>({
    control: fieldProps.control,
    name: fieldProps.name,
  });

  // A comma groups thousands for some users and starts the fraction for others, so the field states its reading.
  const result = value.includes(',') ? parseAmount(value, currency) : undefined;
  const reading = result?.isValid && isolateNumber(formatDecimal(result.amountMinor, currency), language);

  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      placeholder="0"
      hint={reading ? t('common.fields.amountReadAs', { amount: reading }) : hint}
      leading={<Text color="secondary">{getCurrencyLabel(currency, language)}</Text>}
      trailing={
        canBeNegative && (
          <IconButton
            icon={Diff}
            variant="plain"
            accessibilityLabel={t('common.fields.switchSign')}
            onPress={() => setValue(value.startsWith('-') ? value.slice(1) : `-${value}`)}
          />
        )
      }
      {...fieldProps}
    />
  );
}
