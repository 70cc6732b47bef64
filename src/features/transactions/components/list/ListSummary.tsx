import type { FilteredTotals, TransactionFilter } from '@safi/core/transactions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoneyText, Notice, StatTile } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useAccountData } from '../../../../storage';

export function ListSummary({ totals, filter }: { totals: FilteredTotals; filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currency } = useAccountData().ledger;
  const { incomeMinor, spentMinor, missingRateCount } = totals;

  function showMissingRates(): void {
    const title = t('transactions.list.missingRatesTitle');
    navigation.push('TransactionList', { ...filter, isRateMissing: true, title });
  }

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
      {missingRateCount > 0 && (
        <Notice
          tint="amber"
          icon={CircleAlert}
          message={t('transactions.list.missingRates', { count: missingRateCount })}
          action={{ label: t('transactions.list.showMissingRates'), onPress: showMissingRates }}
        />
      )}
    </View>
  );
}
