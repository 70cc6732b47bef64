import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { useRecordStoreState } from '@/storage';
import { useSyncStatus } from '@/sync';
import type { Tint } from '@/theme';
import { useIsDeviceReplaced } from './useDeviceClaim';

const APPEARANCE_BY_STATE = {
  signInExpired: { icon: CloudAlert, tint: 'amber' },
  refused: { icon: CloudAlert, tint: 'red' },
  stopped: { icon: CloudAlert, tint: 'red' },
  failed: { icon: CloudAlert, tint: 'amber' },
  offline: { icon: CloudOff, tint: 'neutral' },
  syncing: { icon: CloudUpload, tint: 'blue' },
  replaced: { icon: CloudUpload, tint: 'amber' },
  synced: { icon: CloudCheck, tint: 'green' },
} as const;

export type SyncState = keyof typeof APPEARANCE_BY_STATE;

/** Returns the most urgent fact about the backup. */
export function useSyncState(): SyncState {
  const { isSignInExpired } = useSession();
  const { phase, refusedRecords } = useSyncStatus();
  const hasUnsyncedRecords = useRecordStoreState(({ unsyncedCount }) => unsyncedCount > 0);
  const isReplaced = useIsDeviceReplaced();

  if (isSignInExpired) return 'signInExpired';
  if (phase !== 'idle') return phase;
  if (refusedRecords.length > 0) return 'refused';
  if (hasUnsyncedRecords) return 'syncing';
  return isReplaced ? 'replaced' : 'synced';
}

export function useSyncSummary(): { title: string; message: string; icon: LucideIcon; tint: Tint } {
  const { t } = useTranslation();
  const state = useSyncState();
  return {
    ...APPEARANCE_BY_STATE[state],
    title: t(`account.sync.states.${state}.title`),
    message: t(`account.sync.states.${state}.message`),
  };
}
