import { getDebtTotals } from '@safi/core/debts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../i18n';
import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';
import { MissingRates } from '../../planShared/components/MissingRates';
import { MoneyTile } from '../../planShared/components/MoneyTile';

export function DebtTotals({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { owedToMe, iOwe, missingRates } = getDebtTotals(data, useToday());
  const tileProps = { currency: data.ledger.currency, onPress };
  return (
    <>
      <View className="flex-row gap-2.5">
        <MoneyTile label={t('debts.owedToMe.total')} amountMinor={owedToMe} color="income" {...tileProps} />
        <MoneyTile label={t('debts.iOwe.total')} amountMinor={iOwe} {...tileProps} />
      </View>
      <MissingRates pairs={missingRates} />
    </>
  );
}
