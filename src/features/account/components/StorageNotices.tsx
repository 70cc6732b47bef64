import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useRecordStoreState } from '@/storage';
import { useSyncNow, useSyncStatus } from '@/sync';

/** Warns of each condition under which the records on this phone may be incomplete. */
export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const hasWriteError = useRecordStoreState((state) => state.hasWriteError);
  const hasUnreadableValues = useRecordStoreState((state) => state.hasUnreadableValues);
  const { hasInvalidRecords } = useSyncStatus();
  const retryAction = { label: t('common.actions.retry'), onPress: useSyncNow() };

  return (
    <>
      {hasWriteError && (
        <Notice
          tint="red"
          icon={HardDrive}
          title={t('account.diskFull.title')}
          message={t('account.diskFull.message')}
          action={retryAction}
        />
      )}
      {hasUnreadableValues && (
        <Notice
          tint="amber"
          title={t('account.unreadable.title')}
          message={t('account.unreadable.message')}
          action={retryAction}
        />
      )}
      {hasInvalidRecords && (
        <Notice tint="amber" title={t('account.outdated.title')} message={t('account.outdated.message')} />
      )}
    </>
  );
}
