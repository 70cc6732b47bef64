import type { AccountData, Transaction } from '@safi/core/records';
import { getEntryInstant } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, Divider } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import type { TransactionForm } from '../../hooks/useTransactionForm';

/** An instant cannot be negative, so a date before the epoch could not be saved. */
const MIN_DATE = '1971-01-01';

interface DateTimeFieldsProps {
  form: TransactionForm;
  data: AccountData;
  edited?: Transaction;
}

export function DateTimeFields({ form: { control }, data, edited }: DateTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [date, time, kind, walletId, counterpartWalletId] = useWatch({
    control,
    name: ['date', 'time', 'kind', 'walletId', 'counterpartWalletId'],
  });
  // An unchanged minute keeps the saved instant.
  const occurredAt = getEntryInstant({ date, time }, data.ledger.timeZone, edited?.occurredAt ?? Infinity);
  const hints = [
    useBalanceHint(data, walletId, occurredAt, edited),
    useBalanceHint(data, kind === 'transfer' ? counterpartWalletId : undefined, occurredAt, edited, walletId),
  ];
  return (
    <>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('transactions.form.date')}
        hint={hints.filter(Boolean).join('\n') || undefined}
        minimumDate={MIN_DATE}
        maximumDate={today}
        isRow
      />
      <Divider className="mx-3.5" />
      <DateTimeField control={control} name="time" mode="time" label={t('transactions.form.time')} isRow />
    </>
  );
}
