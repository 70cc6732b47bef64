import { BackupError, MAX_BACKUP_MEGABYTES, MAX_PHOTO_MEGABYTES, writeBackup } from '@safi/core/backup';
import type { Instant } from '@safi/core/calendar';
import { runTask } from '@safi/core/primitives';
import { instantSchema } from '@safi/core/records';

import { requestConfirmation, showToast } from '@/components';
import { createProgressListener } from '@/components/createProgressListener';
import { waitForRender } from '@/components/waitForRender';
import { createAccountMediaStore } from '@/features/receipts';
import { useTranslation } from '@/i18n';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useRecordStore } from '@/storage';
import { collectBackup } from '../services/collectBackup';

const lastBackupInstant = defineLocalValue('lastBackupFileAt', instantSchema.optional(), undefined);

export function useCreateBackup(): { lastCreatedAt: Instant | undefined; createBackup: () => Promise<void> } {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();
  const today = useToday();
  const { value: lastCreatedAt, updateValue } = useLocalValue(lastBackupInstant, store.userId);

  function confirmOmission(photoCount: number): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.omitted.title', { count: photoCount }),
      message: t('backup.omitted.message', { limit: MAX_PHOTO_MEGABYTES }),
      confirmLabel: t('common.actions.continue'),
    });
  }

  async function createBackup(): Promise<void> {
    await waitForRender();
    const { backup, omittedPhotoCount } = await collectBackup(
      { ...services, mediaStore: createAccountMediaStore(services, store.userId) },
      store,
    );
    if (omittedPhotoCount > 0 && !(await confirmOmission(omittedPhotoCount))) return;
    try {
      const content = await runTask(writeBackup(backup), createProgressListener());
      await services.files.shareFile({ name: `Safi-backup-${today}.zip`, mimeType: 'application/zip', content });
      await updateValue(() => backup.createdAt);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      showToast({ kind: 'error', message: t('backup.errors.tooLarge', { limit: MAX_BACKUP_MEGABYTES }) });
    }
  }

  return { lastCreatedAt, createBackup };
}
