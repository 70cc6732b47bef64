import type { AccountData } from '@safi/core/records';
import { planRepairs } from '@safi/core/repairs';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useServices } from '@/services/services';
import { useAccountData, useLedgerData, useRecordStore, useRecordStoreState } from '@/storage';
import { useSyncStatus } from '@/sync';

/** Another phone uploads the captures and the transactions of one action separately, and each has its own listener. */
const LISTENER_DELAY_MS = 2000;

function LedgerRepairs({ ledgerId }: { ledgerId: string }): ReactNode {
  const { clock } = useServices();
  const { commitChanges, deviceId, findRecord, getLedgerData } = useRecordStore();
  const data = useLedgerData(ledgerId);
  const commitCount = useRecordStoreState((state) => state.commitCount);
  const isSyncing = useSyncStatus().phase === 'syncing';
  const repairedData = useRef<AccountData>(undefined);

  const repairLedger = useEffectEvent(() => {
    commitChanges(() => {
      const latestData = getLedgerData(ledgerId);
      if (!latestData || latestData === repairedData.current) return [];
      const changes = planRepairs(latestData, {
        now: clock.getNow(),
        findRecord,
        deviceId,
        repairedData: repairedData.current,
      });
      if (changes.length === 0) repairedData.current = latestData;
      return changes;
    }).catch(createErrorReporter('repairLedger'));
  });

  useEffect(() => {
    if (!isSyncing) repairLedger();
  }, [isSyncing, commitCount]);

  useEffect(() => {
    if (isSyncing) return undefined;
    const timer = setTimeout(repairLedger, data?.ledger.isShared ? 0 : LISTENER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSyncing, data]);
  return null;
}

/** Repairs every ledger after each pull and each commit. */
export function RepairTasks(): ReactNode {
  return useAccountData().ledgers.map(({ id }) => <LedgerRepairs key={id} ledgerId={id} />);
}
