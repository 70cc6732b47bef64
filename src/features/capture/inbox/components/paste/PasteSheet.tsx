import { MAX_PASTE_LENGTH } from '@safi/core/capture';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button, Sheet, TextField, toErrorMessage, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useIngestPaste, type PastedMessage } from '../../../ingestion/hooks/useIngestPaste';
import { PasteResultSheet } from './PasteResultSheet';

const pasteSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, toErrorMessage('inbox.paste.empty'))
    .max(MAX_PASTE_LENGTH, toErrorMessage('inbox.paste.tooLong')),
});

export function PasteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const ingestPaste = useIngestPaste();
  const form = useZodForm(pasteSchema, { text: '' });
  const [messages, setMessages] = useState<PastedMessage[]>();

  async function appendClipboardText(): Promise<void> {
    const copiedText = await clipboard.readText();
    if (copiedText.trim() === '') return form.setError('text', { message: t('inbox.paste.clipboardEmpty') });
    form.setValue('text', `${form.getValues('text')}\n\n${copiedText}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function submitText({ text }: z.infer<typeof pasteSchema>): Promise<void> {
    const pastedMessages = await ingestPaste(text);
    // The new cards are the whole result when every message has one.
    if (pastedMessages.every(({ status }) => status === 'pending' || status === 'failed')) onClose();
    else setMessages(pastedMessages);
  }

  if (messages) return <PasteResultSheet messages={messages} onClose={onClose} />;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('inbox.paste.title')}
      subtitle={t('inbox.paste.subtitle')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('inbox.paste.submit')} onPress={form.handleSubmit(submitText)} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('inbox.paste.label')}
        labelAction={{ label: t('inbox.paste.fromClipboard'), icon: ClipboardPaste, onPress: appendClipboardText }}
        placeholder={t('inbox.paste.placeholder')}
        autoCorrect={false}
        multiline
      />
    </Sheet>
  );
}
