import { useState, type ReactNode } from 'react';

import { Button, Notice, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useSmsCapture } from '../../hooks/useSmsCapture';
import { DisclosureSheet } from '../DisclosureSheet';
import { SettingsPreview } from '../guide/SettingsPreview';

export function SmsPermissionStep(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { status, enableCapture, disableCapture } = useSmsCapture();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  async function stopCapture(): Promise<void> {
    await disableCapture();
    showToast({ message: t('captureSetup.sms.stopped') });
  }

  if (status === 'loading') return null;
  if (status === 'blocked') {
    return (
      <Notice
        tint="amber"
        title={t('captureSetup.sms.deniedTitle')}
        message={t('captureSetup.sms.denied')}
        action={openSettings}
      />
    );
  }
  return (
    <>
      <SettingsPreview
        rows={[
          { label: t('captureSetup.sms.bankTexts'), isChecked: true },
          { label: t('captureSetup.sms.personalTexts'), note: t('captureSetup.sms.skipped') },
          { label: t('captureSetup.sms.codes'), note: t('captureSetup.sms.skipped') },
        ]}
      />
      {status === 'on' ? (
        <Button label={t('captureSetup.sms.stop')} variant="outline" size="small" onPress={stopCapture} />
      ) : (
        <Button label={t('captureSetup.sms.allow')} size="small" onPress={() => setIsDisclosureOpen(true)} />
      )}
      <DisclosureSheet
        source="sms"
        isOpen={isDisclosureOpen}
        onClose={() => setIsDisclosureOpen(false)}
        onAgree={enableCapture}
      />
    </>
  );
}
