import { useEffect, type ReactNode } from 'react';

import { showToast } from '@/components';
import { reportRejections } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useRemoteCopySync } from '../hooks/useRemoteCopySync';
import { deleteExpiredReceipts, retryPendingReceipts } from '../services/receiptFiles';

/** Retries failed photo writes and deletes expired photos, at start and on each return to the foreground. */
export function ReceiptTasks(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();
  useRemoteCopySync();

  useEffect(() => {
    async function retryWrites(): Promise<void> {
      const outcomes = await retryPendingReceipts(services, store);
      if (outcomes.includes('lost')) showToast({ kind: 'error', message: t('receipts.outcomes.lost') });
    }
    // A failed task leaves its work for the next run.
    const runTasks = (): void =>
      void reportRejections('runReceiptTasks', [retryWrites(), deleteExpiredReceipts(services, store)]);
    runTasks();
    return subscribeToForeground(services.appLifecycle, runTasks);
  }, [services, store, t]);

  return null;
}
