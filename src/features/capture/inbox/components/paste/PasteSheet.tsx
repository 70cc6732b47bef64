import { buildAlertContext, isHistoryPaste } from '@safi/core/capture';
import { useState, type ReactNode } from 'react';

import { useBankPatterns } from '@/features/capture/ingestion/hooks/useBankPatterns';
import { useIngestPaste, type PastedMessage } from '@/features/capture/ingestion/hooks/useIngestPaste';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { PasteForm } from './PasteForm';
import { PasteResultSheet } from './PasteResultSheet';

export function PasteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const alertContext = buildAlertContext(usePersonalAccountData(), useBankPatterns());
  const ingestPaste = useIngestPaste();
  const [messages, setMessages] = useState<PastedMessage[]>();

  async function submitText(text: string): Promise<void> {
    if (isHistoryPaste(text, clock.getNow(), alertContext)) {
      onClose();
      return navigation.navigate('MoneySetup', { source: { kind: 'paste', text } });
    }
    const pastedMessages = await ingestPaste(text);
    // The new cards are the whole result when every message has one.
    if (pastedMessages.every(({ status }) => status === 'pending' || status === 'failed')) onClose();
    else setMessages(pastedMessages);
  }

  if (messages) return <PasteResultSheet messages={messages} onClose={onClose} />;

  return <PasteForm subtitle={t('inbox.paste.subtitle')} onSubmit={submitText} onClose={onClose} />;
}
