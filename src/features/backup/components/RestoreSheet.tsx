import type { Backup, RestorePlan } from '@safi/core/backup';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import { useState, type ReactNode } from 'react';

import { Button, Card, KeyValueRow, Notice, RowGroup, Sheet, showToast, SwitchRow, Text } from '@/components';
import { waitForRender } from '@/components/waitForRender';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { restoreBackup } from '../services/restoreBackup';

interface RestoreSheetProps {
  backup: Backup;
  plan: RestorePlan;
  onClose: () => void;
}

export function RestoreSheet({ backup, plan, onClose }: RestoreSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatCount, formatInstant } = useFormatter();
  const services = useServices();
  const store = useRecordStore();
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const { added = 0, updated = 0, kept = 0, removed = 0, deletedSince = 0, needsPro = 0, noLedger = 0 } = plan.counts;
  const hasChanges = plan.changes.length > 0 || plan.photos.length > 0 || restoresDeleted;

  async function confirmRestore(): Promise<void> {
    await waitForRender();
    await restoreBackup(services, store, backup, restoresDeleted);
    onClose();
    showToast({ message: t('backup.restore.done') });
  }

  const footer = hasChanges ? (
    <Button label={t('backup.restore.confirm')} onPress={confirmRestore} />
  ) : (
    <Button variant="tonal" label={t('common.actions.done')} onPress={onClose} />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(hasChanges ? 'backup.restore.previewTitle' : 'backup.restore.nothingNew')}
      subtitle={t('backup.restore.createdAt', { time: formatInstant(backup.createdAt) })}
      footer={footer}
    >
      {plan.isOtherAccount && <Notice message={t('backup.restore.otherAccount')} />}
      <Card>
        <KeyValueRow isTotal label={t('backup.restore.added')} value={formatCount(added)} />
        <KeyValueRow label={t('backup.restore.updated')} value={formatCount(updated)} />
        {removed > 0 && <KeyValueRow label={t('backup.restore.removed')} value={formatCount(removed)} />}
        <KeyValueRow label={t('backup.restore.photos')} value={formatCount(plan.photos.length)} />
        <KeyValueRow label={t('backup.restore.kept')} value={formatCount(kept)} />
      </Card>
      {deletedSince > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('backup.restore.deletedTitle', { count: deletedSince })}
            subtitle={t('backup.restore.deletedHint')}
            value={restoresDeleted}
            onChange={setRestoresDeleted}
          />
        </RowGroup>
      )}
      {needsPro > 0 && <Notice tint="amber" message={t('backup.restore.needsPro')} />}
      {noLedger > 0 && <Notice tint="amber" message={t('backup.restore.noLedger', { count: noLedger })} />}
      {plan.otherCurrency !== undefined && (
        <Notice
          tint="amber"
          message={t('backup.restore.otherCurrency', {
            currency: getLocalizedCurrencyName(plan.otherCurrency, language),
          })}
        />
      )}
      <Text variant="caption">{t('backup.restore.mergeRule')}</Text>
    </Sheet>
  );
}
