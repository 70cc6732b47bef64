import type { FilteredTotals, TransactionFilter } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoneyText, StatTile } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useAccountData } from '../../../../storage';
import { MissingRatesNotice } from './MissingRatesNotice';

export function ListSummary({ totals, filter }: { totals: FilteredTotals; filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccountData().ledger;
  const { incomeMinor, spentMinor, missingRateCount } = totals;

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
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
          label={t('transactions.list.spent')}
          value={<MoneyText amountMinor={spentMinor} currency={currency} size="medium" />}
        />
      </View>
      <MissingRatesNotice count={missingRateCount} filter={filter} />
    </View>
  );
}
