import { createCaptureLookup, isWaitingCapture } from '@safi/core/capture';
import type { ReactNode } from 'react';

import { LinkButton, showToast, type Action } from '@/components';
import { useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useAccountData, usePersonalAccountData } from '@/storage';
import { useCaptureActions } from '../../hooks/useCaptureActions';

/** Leads to what became of a text that the account had before it was pasted. */
export function KnownTextLink({ captureId, onClose }: { captureId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { restoreCaptures } = useCaptureActions();
  const data = usePersonalAccountData();
  const isPersonalLedger = useAccountData().ledger.id === data.ledger.id;
  const findCapture = createCaptureLookup(data);
  const capture = findCapture(findCapture(captureId)?.duplicateOfId ?? captureId);

  function openReview(): void {
    onClose();
    navigationRef.navigate('ReviewInbox');
  }

  async function restoreCapture(id: string): Promise<void> {
    await restoreCaptures([id]);
    openReview();
    showToast({ message: t('inbox.history.restored') });
  }

  function openTransaction(transactionId: string): void {
    onClose();
    navigationRef.navigate('TransactionDetail', { transactionId });
  }

  function findAction(): Action | undefined {
    if (!capture) return undefined;
    const { id, state, transactionId } = capture;
    if (state === 'discarded') return { label: t('inbox.paste.known.discarded'), onPress: () => restoreCapture(id) };
    if (isWaitingCapture(capture)) return { label: t('inbox.paste.known.waiting'), onPress: openReview };
    if (transactionId === undefined || !isPersonalLedger) return undefined;
    return { label: t('inbox.paste.known.posted'), onPress: () => openTransaction(transactionId) };
  }

  const action = findAction();
  return action && <LinkButton {...action} className="-my-1.5 self-start" />;
}
