import type { FilterResult, TransactionFilter } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns, MoneyText, StatTile } from '../../../../components';
import { useFormatter, useTranslation } from '../../../../i18n';
import { useAccountData } from '../../../../storage';
import { MissingRatesNotice } from './MissingRatesNotice';

export function ListSummary({ result, filter }: { result: FilterResult; filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { currency } = useAccountData().ledger;
  const { incomeMinor, spentMinor, missingRateCount } = result.getTotals();
  const excludedMinor = result.getExcludedAmount();
  const excludedCaption = t('transactions.list.excluded', { amount: formatAmount(excludedMinor, currency) });

  return (
    <View className="gap-2.5">
      <Columns>
        <StatTile
          testID="moneyInTile"
          label={t('transactions.list.moneyIn')}
          value={
            <MoneyText
              amountMinor={incomeMinor}
              currency={currency}
              size="medium"
              color={incomeMinor > 0 ? 'income' : 'secondary'}
            />
          }
        />
        <StatTile
          testID="spentTile"
          label={t(spentMinor < 0 ? 'transactions.list.refunded' : 'transactions.list.spent')}
          value={<MoneyText amountMinor={spentMinor} currency={currency} size="medium" sign="never" />}
          caption={excludedMinor === 0 || filter.isExcludedFromBudget ? undefined : excludedCaption}
        />
      </Columns>
      <MissingRatesNotice count={missingRateCount} filter={filter} />
    </View>
  );
}
