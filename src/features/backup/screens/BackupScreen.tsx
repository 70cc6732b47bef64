import { MAX_BACKUP_MEGABYTES, MAX_PHOTO_MEGABYTES } from '@safi/core/backup';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { Button, ItemRow, ProLockedState, RowGroup, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { BackupCard } from '../components/BackupCard';
import { RestoreSection } from '../components/RestoreSection';
import { useCreateBackup } from '../hooks/useCreateBackup';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('driveBackup');
  const { lastCreatedAt, createBackup } = useCreateBackup();
  const card = <BackupCard lastCreatedAt={lastCreatedAt} />;

  return (
    <Screen title={t('backup.title')}>
      {isUnlocked ? (
        <>
          {card}
          <RowGroup>
            <ItemRow
              icon={Images}
              tint="purple"
              title={t('backup.photosTitle')}
              subtitle={t('backup.photosHint', { photoLimit: MAX_PHOTO_MEGABYTES, fileLimit: MAX_BACKUP_MEGABYTES })}
            />
            <ItemRow icon={LockOpen} tint="amber" title={t('backup.privacyTitle')} subtitle={t('backup.privacyHint')} />
          </RowGroup>
          <Button icon={CloudUpload} label={t('backup.create')} onPress={createBackup} />
        </>
      ) : (
        <ProLockedState
          title={t('backup.lockedTitle')}
          message={t('backup.lockedMessage')}
          preview={card}
          onSeePro={openPro}
        />
      )}
      <RestoreSection />
    </Screen>
  );
}
