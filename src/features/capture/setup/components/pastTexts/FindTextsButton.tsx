import { useState, type ReactNode } from 'react';

import { Button, Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useSmsCapture } from '../../hooks/useSmsCapture';
import { DisclosureSheet } from '../DisclosureSheet';

/** Calls `onAllowed` once the user has agreed to the disclosure and the system lets the app read texts. */
export function FindTextsButton({ onAllowed }: { onAllowed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sms } = useServices().bankCapture;
  const openSettings = useOpenSettings();
  const { status, enableCapture } = useSmsCapture();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  async function requestAccess(): Promise<void> {
    await enableCapture();
    if ((await sms?.getPermission()) === 'granted') onAllowed();
  }

  return (
    <>
      {status === 'blocked' && (
        <Notice
          tint="amber"
          title={t('captureSetup.sms.deniedTitle')}
          message={t('captureSetup.sms.denied')}
          action={openSettings}
        />
      )}
      <Button
        label={t('moneySetup.sources.find')}
        onPress={status === 'on' || status === 'blocked' ? requestAccess : () => setIsDisclosureOpen(true)}
      />
      <DisclosureSheet
        source="sms"
        isOpen={isDisclosureOpen}
        onClose={() => setIsDisclosureOpen(false)}
        onAgree={requestAccess}
      />
    </>
  );
}
