import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button, ItemRow, RowGroup, Sheet } from '@/components';
import { useTranslation } from '@/i18n';

interface DisclosureSheetProps {
  source: 'sms' | 'notifications';
  isOpen: boolean;
  onClose: () => void;
  onAgree: () => Promise<void>;
}

/** Google Play requires this disclosure, and a tap that accepts it, directly before the system prompt. */
export function DisclosureSheet({ source, isOpen, onClose, onAgree }: DisclosureSheetProps): ReactNode {
  const { t } = useTranslation();

  function acceptDisclosure(): Promise<void> {
    onClose();
    return onAgree();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`captureSetup.disclosure.${source}.title`)}
      footer={
        <>
          <Button label={t('captureSetup.disclosure.agree')} onPress={acceptDisclosure} />
          <Button label={t('common.actions.notNow')} variant="plain" size="small" onPress={onClose} />
        </>
      }
    >
      <RowGroup>
        <ItemRow
          icon={MessageSquareText}
          tint="blue"
          title={t('captureSetup.disclosure.readsTitle')}
          subtitle={t(`captureSetup.disclosure.${source}.reads`)}
        />
        <ItemRow
          icon={CloudUpload}
          tint="purple"
          title={t('captureSetup.disclosure.storesTitle')}
          subtitle={t('captureSetup.disclosure.stores')}
        />
        <ItemRow
          icon={ShieldCheck}
          tint="green"
          title={t('captureSetup.disclosure.skipsTitle')}
          subtitle={t('captureSetup.disclosure.skips')}
        />
      </RowGroup>
    </Sheet>
  );
}
