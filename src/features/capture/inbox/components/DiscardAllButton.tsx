import { listWaitingCaptures } from '@safi/core/capture';
import type { ReactNode } from 'react';

import { Button, requestConfirmation } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useCaptureActions } from '../hooks/useCaptureActions';

/** Renders nothing unless several captures wait. One that arrives during the confirmation is not discarded. */
export function DiscardAllButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const { discardCaptures } = useCaptureActions();
  const captureIds = listWaitingCaptures(usePersonalAccountData()).map(({ id }) => id);
  if (captureIds.length < 2) return null;

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('inbox.discardAll.confirmTitle'),
      message: t('inbox.discardAll.confirmMessage'),
      confirmLabel: t('common.actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    await discardCaptures(captureIds);
  }

  return (
    <Button variant="tonal" label={t('inbox.discardAll.label', { total: captureIds.length })} onPress={handlePress} />
  );
}
