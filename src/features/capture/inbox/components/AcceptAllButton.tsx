import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';

import { Button } from '@/components';
import { waitForRender } from '@/components/waitForRender';
import { useTranslation } from '@/i18n';
import { useCaptureActions } from '../hooks/useCaptureActions';

/** From this size, planning blocks the JavaScript thread noticeably, so the spinner must render first. */
const LARGE_BATCH_SIZE = 100;

export function AcceptAllButton({ confidentCount }: { confidentCount: number }): ReactNode {
  const { t } = useTranslation();
  const { acceptConfidentCaptures } = useCaptureActions();

  async function handlePress(): Promise<void> {
    if (confidentCount >= LARGE_BATCH_SIZE) await waitForRender();
    await acceptConfidentCaptures();
  }

  return <Button icon={CheckCheck} label={t('inbox.acceptAll', { total: confidentCount })} onPress={handlePress} />;
}
