import { findWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { getEntryInstant } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, Divider } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import type { TransactionForm } from '../../hooks/useTransactionForm';

/** An instant cannot be negative, so a date before the epoch could not be saved. */
const MIN_DATE = '1971-01-01';

export function DateTimeFields({ form: { control }, data }: { form: TransactionForm; data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [date, time, walletId] = useWatch({ control, name: ['date', 'time', 'walletId'] });
  const latestInstant = getEntryInstant({ date, time }, data.ledger.timeZone, Infinity);
  const precedesOpeningBalance = latestInstant < (findWallet(data, walletId)?.openingBalanceAt ?? 0);
  return (
    <>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('transactions.form.date')}
        hint={precedesOpeningBalance ? t('transactions.form.openingBalanceHint') : undefined}
        minimumDate={MIN_DATE}
        maximumDate={today}
        isRow
      />
      <Divider className="mx-3.5" />
      <DateTimeField control={control} name="time" mode="time" label={t('transactions.form.time')} isRow />
    </>
  );
}
