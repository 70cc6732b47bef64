import { findUnconvertedLimitCurrency } from '@safi/core/budgets';
import type { DateRange } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components';
import { MissingRatesNotice, RateSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface MissingRateNoticesProps {
  period: DateRange;
  transactionCount: number;
  bills?: readonly Bill[];
}

/** States what the figures of `period` leave out for lack of an exchange rate, each with a way to enter it. */
export function MissingRateNotices({ period, transactionCount, bills = [] }: MissingRateNoticesProps): ReactNode {
  const { t, language } = useTranslation();
  const data = useAccountData();
  const [editedCurrency, setEditedCurrency] = useState<string>();
  const limitCurrency = findUnconvertedLimitCurrency(data, period);
  const [bill] = bills;

  return (
    <>
      <MissingRatesNotice count={transactionCount} filter={{ range: period, scope: 'budget' }} />
      {bill && (
        <Notice
          tint="amber"
          message={t('budgets.missingRate.bill', {
            name: bill.name,
            currency: getLocalizedCurrencyName(bill.currency, language),
          })}
          action={{ label: t('budgets.missingRate.addRate'), onPress: () => setEditedCurrency(bill.currency) }}
        />
      )}
      {limitCurrency !== undefined && (
        <Notice
          tint="amber"
          message={t('budgets.missingRate.limits', { currency: getLocalizedCurrencyName(limitCurrency, language) })}
          action={{ label: t('budgets.missingRate.addRate'), onPress: () => setEditedCurrency(limitCurrency) }}
        />
      )}
      {editedCurrency !== undefined && (
        <RateSheet
          asset={editedCurrency}
          currency={data.ledger.currency}
          onClose={() => setEditedCurrency(undefined)}
        />
      )}
    </>
  );
}
