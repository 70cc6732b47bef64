import { getCategory } from '@safi/core/reference';
import type { FilterResult, TransactionFilter } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Columns, StatTile } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { MissingRatesNotice } from './MissingRatesNotice';

export function ListSummary({ result, filter }: { result: FilterResult; filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const data = useAccountData();
  const { currency } = data.ledger;
  const categoryKind = filter.categoryId === undefined ? undefined : getCategory(data, filter.categoryId).kind;
  const { incomeMinor, spentMinor, missingRateCount } = result.getTotals();
  const excludedMinor = result.getExcludedAmount();
  const excludedCaption = t('transactions.list.excluded', { amount: formatAmount(excludedMinor, currency) });
  const isTransferList = filter.kind === 'neutral' && !categoryKind;
  const spentLabel = t(spentMinor < 0 ? 'transactions.list.refunded' : 'transactions.list.spent');

  return (
    <View className="gap-2.5">
      <Columns>
        {isTransferList && (
          <StatTile
            testID="movedTile"
            label={t('transactions.list.moved')}
            value={<AmountText amountMinor={result.getMovedAmount()} currency={currency} size="medium" />}
          />
        )}
        {categoryKind !== 'expense' && !isTransferList && (
          <StatTile
            testID="moneyInTile"
            label={t('transactions.list.moneyIn')}
            value={
              <AmountText
                amountMinor={incomeMinor}
                currency={currency}
                size="medium"
                color={incomeMinor > 0 ? 'income' : 'secondary'}
              />
            }
          />
        )}
        {categoryKind !== 'income' && (
          <StatTile
            testID="spentTile"
            label={isTransferList ? t('transactions.list.fees') : spentLabel}
            value={<AmountText amountMinor={spentMinor} currency={currency} size="medium" sign="never" />}
            caption={excludedMinor === 0 || filter.isExcludedFromBudget ? undefined : excludedCaption}
          />
        )}
        {categoryKind && <StatTile label={t('transactions.title')} value={result.transactionCount} />}
      </Columns>
      <MissingRatesNotice count={missingRateCount} filter={filter} />
    </View>
  );
}
