import type { ReactNode } from 'react';

import { Button, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import { PasteResult, type PasteResultProps } from './PasteResult';

export function PasteResultSheet({ messages, onClose }: PasteResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('inbox.paste.resultTitle', { count: messages.length })}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
    >
      <PasteResult messages={messages} onClose={onClose} />
    </Sheet>
  );
}
