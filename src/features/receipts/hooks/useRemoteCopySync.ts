import { hasPro } from '@safi/core/account';
import { MINUTE_MS } from '@safi/core/calendar';
import { memoizeByPartition, type MonthPartition, type Transaction } from '@safi/core/records';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { reportError } from '@/diagnostics';
import { useLocalValue } from '@/preferences';
import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { useRecordStore, useRecordStoreState, type RecordStore } from '@/storage';
import { isOwnReceiptPath, remoteCopyStates } from '../services/accountMediaStore';
import { syncRemoteCopies } from '../services/syncRemoteCopies';

export const RETRY_DELAY_MS = MINUTE_MS;

const listPartitionPaths = memoizeByPartition(({ records }: MonthPartition<Transaction>, userId: string) =>
  records.flatMap(({ receiptPath }) => (receiptPath && isOwnReceiptPath(receiptPath, userId) ? receiptPath : [])),
);

function listOwnReceiptPaths({ state, getLedgerData, userId }: RecordStore): string[] {
  return (state.getState().personalData?.ledgers ?? [])
    .flatMap(({ id }) => getLedgerData(id)?.transactions ?? [])
    .flatMap((partition) => listPartitionPaths(partition, userId));
}

/** Keeps the account's copies of the photos up to date: after each change, on connection and in the foreground. */
export function useRemoteCopySync(): void {
  const services = useServices();
  const store = useRecordStore();
  const { userId } = store;
  const paths = useRecordStoreState(useShallow(() => listOwnReceiptPaths(store)));
  const isPro = useRecordStoreState(({ data }) => data !== undefined && hasPro(data, services.clock.getNow()));
  const states = Object.values(useLocalValue(remoteCopyStates, userId).value);
  const removedCount = states.filter((state) => state !== 'uploaded').length;

  useEffect(() => {
    const { appLifecycle, connectivity } = services;
    const abortController = new AbortController();
    const { signal } = abortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function runSync(): void {
      clearTimeout(retryTimer);
      if (!connectivity.isOnline()) return;
      syncRemoteCopies(services, { userId, paths, isPro, signal }).catch((error: unknown) => {
        reportError('syncReceiptCopies', error);
        if (!signal.aborted) retryTimer = setTimeout(runSync, RETRY_DELAY_MS);
      });
    }

    const unsubscribers = [connectivity.subscribeToStatus(runSync), subscribeToForeground(appLifecycle, runSync)];
    runSync();
    return () => {
      abortController.abort();
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [services, userId, paths, isPro, removedCount]);
}
