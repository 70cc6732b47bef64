import { planStopSharing } from '@safi/core/account';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useSyncStatus } from '@/sync';
import { reconcileProjections } from './reconcileProjections';

/** A transaction from another phone can arrive just before the choice that keeps it private. */
const REMOTE_CHANGE_DELAY_MS = 2000;

function useProjectionReconciler(): void {
  const { storage } = useServices();
  const store = useRecordStore();
  const { phase, isActiveDevice } = useSyncStatus();
  const [mutex] = useState(() => new Mutex());
  // An inactive phone pulls no personal records, so it would undo the projections of the active one.
  const isEnabled = isActiveDevice && phase !== 'syncing';

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reconcileLedgers(): void {
      const ledgers = store.state.getState().personalData?.ledgers ?? [];
      for (const { id } of ledgers.filter(({ isShared }) => isShared)) {
        mutex
          .runExclusive(() => reconcileProjections(store, storage, id))
          .catch(createErrorReporter('reconcileProjections'));
      }
    }

    reconcileLedgers();
    const unsubscribe = store.state.subscribe(({ commitCount, personalData }, previousState) => {
      clearTimeout(timer);
      if (!personalData?.ledgers.some(({ isShared }) => isShared)) return;
      if (commitCount === previousState.commitCount) timer = setTimeout(reconcileLedgers, REMOTE_CHANGE_DELAY_MS);
      else reconcileLedgers();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isEnabled, mutex, storage, store]);
}

/** Ends the sharing with a ledger that the user has left or lost, so that joining again shares nothing unasked. */
function useSharingCleanup(): void {
  const { clock } = useServices();
  const { state, commitPersonalChanges } = useRecordStore();

  useEffect(
    () =>
      state.subscribe(({ personalData }, { personalData: previousData }) => {
        if (!personalData || !previousData) return;
        for (const { id } of previousData.ledgers) {
          if (personalData.ledgers.some((ledger) => ledger.id === id)) continue;
          commitPersonalChanges((data) => planStopSharing(data, id, clock.getNow())).catch(
            createErrorReporter('stopSharing'),
          );
        }
      }),
    [state, commitPersonalChanges, clock],
  );
}

export function useHouseholdTasks(): void {
  useProjectionReconciler();
  useSharingCleanup();
}
