import type { TransactionDay } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { AmountText, SectionHeader } from '@/components';
import { useFormatter } from '@/i18n';

/** Income, and refunds that exceed the day's spending, are green with a plus, as in their rows. */
export function DayHeader({ day, currency }: { day: TransactionDay; currency: string }): ReactNode {
  const { formatDay } = useFormatter();
  const { date, incomeMinor, spentMinor } = day;
  const creditProps = { currency, size: 'small', color: 'income', sign: 'always' } as const;
  return (
    <SectionHeader
      isListItem
      title={formatDay(date)}
      trailing={
        <>
          {incomeMinor > 0 && <AmountText amountMinor={incomeMinor} {...creditProps} />}
          {spentMinor < 0 && <AmountText amountMinor={Math.abs(spentMinor)} {...creditProps} />}
          {spentMinor > 0 && <AmountText amountMinor={spentMinor} currency={currency} size="small" color="secondary" />}
        </>
      }
    />
  );
}
