import { parseAmount } from '@safi/core/language';
import { getYearlyAmount } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountText, Card, Divider, ItemRow, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { RuleIcon } from '../components/rules/RuleIcon';
import type { RuleForm } from './ruleForm';

/** Shows the rule as it is typed, with its yearly total. An invalid amount shows as 0. */
export function RulePreview({ form: { control } }: { form: RuleForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const [kind, name, amount, currency, categoryId, frequency, interval, nextDate] = useWatch({
    control,
    name: ['kind', 'name', 'amount', 'currency', 'categoryId', 'frequency', 'interval', 'nextDate'],
  });
  const parsedAmount = parseAmount(amount, currency);
  const yearlyMinor = parsedAmount.isValid ? getYearlyAmount(parsedAmount.amountMinor, { frequency, interval }) : 0;

  return (
    <Card className="gap-2.5">
      <ItemRow
        isFlush
        leading={<RuleIcon template={{ kind, categoryId }} />}
        title={name.trim() || t(`recurring.form.unnamed.${kind}`)}
        subtitle={formatDetails(
          nextDate !== '' && formatDay(nextDate, 'short'),
          t(`recurring.every.${frequency}`, { count: interval }),
        )}
      />
      <Divider />
      <KeyValueRow
        label={t('recurring.perYear')}
        value={
          <AmountText
            amountMinor={yearlyMinor}
            currency={currency}
            size="medium"
            fraction="auto"
            color={kind === 'income' ? 'income' : 'foreground'}
            hasCurrencyLabel
          />
        }
      />
    </Card>
  );
}
