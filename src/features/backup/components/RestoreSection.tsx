import {
  assertBackupSize,
  BackupError,
  MAX_BACKUP_MEGABYTES,
  readBackup,
  type Backup,
  type RestorePlan,
} from '@safi/core/backup';
import { runTask } from '@safi/core/primitives';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';

import { Button, Card, ItemRow, Notice } from '@/components';
import { createProgressListener } from '@/components/createProgressListener';
import { waitForRender } from '@/components/waitForRender';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { previewRestore } from '../services/restoreBackup';
import { RestoreSheet } from './RestoreSheet';

/** Restoring needs no Pro: a file stays usable after the subscription ends. */
export function RestoreSection(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();
  const [preview, setPreview] = useState<{ backup: Backup; plan: RestorePlan }>();
  const [errorReason, setErrorReason] = useState<BackupError['reason']>();

  async function openFile(): Promise<void> {
    const file = await services.files.pickDocument();
    if (!file) return;
    setErrorReason(undefined);
    await waitForRender();
    try {
      assertBackupSize(file.sizeBytes);
      const bytes = await services.files.readBytes(file.uri);
      const backup = await runTask(readBackup(bytes), createProgressListener());
      setPreview({ backup, plan: await previewRestore(services, store, backup) });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      reportError('readBackup', error);
      setErrorReason(error.reason);
    }
  }

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={ArchiveRestore}
        tint="teal"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.hint')}
      />
      {errorReason && (
        <Notice
          tint="red"
          icon={CircleAlert}
          title={t('backup.errors.title')}
          message={
            errorReason === 'tooLarge'
              ? t('backup.errors.tooLarge', { limit: MAX_BACKUP_MEGABYTES })
              : t(`backup.errors.${errorReason}`)
          }
        />
      )}
      <Button variant="tonal" label={t('backup.restore.chooseFile')} onPress={openFile} />
      {preview && <RestoreSheet {...preview} onClose={() => setPreview(undefined)} />}
    </Card>
  );
}
