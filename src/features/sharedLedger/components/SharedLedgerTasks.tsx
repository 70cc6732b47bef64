import { StackActions } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';

import { dismissToast } from '@/components/overlays/toastStore';
import { navigationRef } from '@/navigation/navigationRef';
import { useAccountData, useRecordStore } from '@/storage';
import { useSaveJoinedLedgerNames } from '../hooks/useJoinedLedgerNames';
import { useHouseholdTasks } from '../household/useHouseholdTasks';

/** Closes whatever belongs to the previous ledger when the active one changes. */
function useLedgerChangeCleanup(): void {
  const { state, getLedgerData } = useRecordStore();

  useEffect(
    () =>
      state.subscribe(({ data }, { data: previousData }) => {
        if (!data || !previousData || data.ledger.id === previousData.ledger.id) return;
        // An Undo would plan against the new ledger.
        dismissToast();
        if (getLedgerData(previousData.ledger.id)) return;
        // An open form would otherwise save to the personal ledger.
        if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      }),
    [state, getLedgerData],
  );
}

export function SharedLedgerTasks(): ReactNode {
  const { ledgers, profile } = useAccountData();
  const joinedLedgers = useMemo(() => ledgers.filter(({ ownerId }) => ownerId !== profile.id), [ledgers, profile.id]);
  useSaveJoinedLedgerNames(joinedLedgers);
  useLedgerChangeCleanup();
  useHouseholdTasks();
  return null;
}
