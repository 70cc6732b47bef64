import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useLedgerData } from '@/storage';
import { useLedgerSpending } from '../../hooks/useLedgerSpending';
import { LedgerCard } from '../LedgerCard';

function CurrentPeriodCard({ data }: { data: AccountData }): ReactNode {
  const { formatDateRange } = useFormatter();
  const navigation = useAppNavigation();
  const activeLedger = useAccountData().ledger;
  const { period, spentMinor } = useLedgerSpending(data, 0);
  return (
    <LedgerCard
      ledger={data.ledger}
      spentMinor={spentMinor}
      periodLabel={formatDateRange(period)}
      isActive={data.ledger.id === activeLedger.id}
      onPress={() => navigation.navigate('SharedLedgerDetail', { ledgerId: data.ledger.id })}
    />
  );
}

export function LedgerListItem({ ledgerId }: { ledgerId: string }): ReactNode {
  const data = useLedgerData(ledgerId);
  return data && <CurrentPeriodCard data={data} />;
}
