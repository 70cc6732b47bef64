import type { ReactNode } from 'react';

import { Button, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import type { PastedMessage } from '../../../ingestion/hooks/useIngestPaste';
import { PasteResult } from './PasteResult';

interface PasteResultSheetProps {
  messages: readonly PastedMessage[];
  onClose: () => void;
}

export function PasteResultSheet({ messages, onClose }: PasteResultSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('inbox.paste.resultTitle', { count: messages.length })}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
    >
      <PasteResult messages={messages} />
    </Sheet>
  );
}
