import { getDebtTotals } from '@safi/core/debts';
import type { ReactNode } from 'react';

import { Columns } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';
import { MoneyTile } from '../../planLayout/MoneyTile';
import { MissingRates } from '../../rates/components/MissingRates';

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
