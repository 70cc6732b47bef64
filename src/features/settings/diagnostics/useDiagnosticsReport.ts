import { useStore } from 'zustand';

import { errorLog } from '@/diagnostics';
import { useSyncState } from '@/features/account';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStoreState } from '@/storage';
import { useSyncStatus } from '@/sync';
import { countTextsByState, type DiagnosticsReport } from './diagnosticsReport';

const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

export function useDiagnosticsReport(): DiagnosticsReport {
  const { appVersion, platform, osVersion } = useServices().deviceInfo;
  const { captures } = usePersonalAccountData();
  const state = useSyncState();
  const { refusedRecords, lastSyncedAt } = useSyncStatus();
  const unsyncedCount = useRecordStoreState((storeState) => storeState.unsyncedCount);
  const { entries } = useStore(errorLog);

  return {
    appVersion,
    operatingSystem: `${PLATFORM_NAMES[platform]} ${osVersion}`,
    textCounts: countTextsByState(captures),
    sync: { state, unsyncedCount, refusedCount: refusedRecords.length, lastSyncedAt },
    errors: entries,
  };
}
