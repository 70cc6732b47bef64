import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';

import { useAccountData, usePersonalAccountData } from '@/storage';
import { useCatchUp } from '../hooks/useCatchUp';

function LedgerCatchUp({ data }: { data: AccountData }): ReactNode {
  useCatchUp(data);
  return null;
}

/** Keeps the personal ledger up to date, and a shared one while it is active. */
export function RecurringTasks(): ReactNode {
  const activeData = useAccountData();
  const personalData = usePersonalAccountData();
  return (
    <>
      <LedgerCatchUp data={personalData} />
      {activeData.ledger.isShared && <LedgerCatchUp data={activeData} />}
    </>
  );
}
