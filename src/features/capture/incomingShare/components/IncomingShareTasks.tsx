import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useLocalValue } from '@/preferences';
import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { NEXT_USER_ID } from '@/session/nextUserId';
import { PasteResultSheet } from '../../inbox/components/paste/PasteResultSheet';
import { useIngestPaste, type PastedMessage } from '../../ingestion/hooks/useIngestPaste';
import { queuedShares, releaseShare, type QueuedShare } from '../queuedShares';

/** Delivers the held shares one at a time: a text to the Review Inbox, a file to Import. */
export function IncomingShareTasks({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle, storage } = useServices();
  const ingestPaste = useIngestPaste();
  const [nextShare] = useLocalValue(queuedShares, NEXT_USER_ID).value;
  const activeShareId = useRef<string>(undefined);
  const [reportedMessages, setReportedMessages] = useState<PastedMessage[]>();

  async function deliverShare({ id, item, receivedAt }: QueuedShare): Promise<void> {
    if (item.kind === 'text') {
      // The stored `receivedAt` gives a delivery that repeats after a kill the same capture ids.
      const messages = await ingestPaste(item.text, receivedAt);
      navigationRef.navigate('ReviewInbox');
      if (messages.some(({ status }) => ['ignored', 'duplicate', 'informational'].includes(status)))
        setReportedMessages(messages);
    } else if (item.kind === 'file') {
      navigationRef.navigate('Import', { file: item.file });
    } else {
      showToast({ kind: 'error', message: t(`captureSetup.share.${item.kind}`) });
    }
    await releaseShare(storage, id);
  }

  const startDelivery = useEffectEvent((share: QueuedShare) => {
    if (activeShareId.current === share.id) return;
    activeShareId.current = share.id;
    deliverShare(share).catch((error: unknown) => {
      reportError('deliverShare', error);
      activeShareId.current = undefined;
      showToast({ kind: 'error', message: t('captureSetup.saveFailed') });
    });
  });

  useEffect(() => {
    if (isLocked || !nextShare) return;
    startDelivery(nextShare);
    return subscribeToForeground(appLifecycle, () => startDelivery(nextShare));
  }, [appLifecycle, isLocked, nextShare]);

  return (
    reportedMessages && <PasteResultSheet messages={reportedMessages} onClose={() => setReportedMessages(undefined)} />
  );
}
