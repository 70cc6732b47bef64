import { getDebtTotals } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { Columns } from '@/components';
import { MissingRates } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { MoneyTile } from '@/shared';
import { useAccountData } from '@/storage';

export function DebtTotals({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { owedToMe, iOwe, missingRates } = getDebtTotals(data, useToday());
  const tileProps = { currency: data.ledger.currency, onPress };
  return (
    <>
      <Columns>
        <MoneyTile label={t('debts.owedToMe.total')} amountMinor={owedToMe} color="income" {...tileProps} />
        <MoneyTile label={t('debts.iOwe.total')} amountMinor={iOwe} {...tileProps} />
      </Columns>
      <MissingRates pairs={missingRates} />
    </>
  );
}
