import { MAX_PASTE_LENGTH } from '@safi/core/capture';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, Sheet, TextField, toErrorMessage, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

const pasteSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, toErrorMessage('inbox.paste.empty'))
    .max(MAX_PASTE_LENGTH, toErrorMessage('inbox.paste.tooLong')),
});

interface PasteFormProps {
  subtitle: string;
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

export function PasteForm({ subtitle, onSubmit, onClose }: PasteFormProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const form = useZodForm(pasteSchema, { text: '' });

  async function appendClipboardText(): Promise<void> {
    const copiedText = await clipboard.readText();
    if (copiedText.trim() === '') return form.setError('text', { message: t('inbox.paste.clipboardEmpty') });
    form.setValue('text', `${form.getValues('text')}\n\n${copiedText}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('inbox.paste.title')}
      subtitle={subtitle}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('inbox.paste.submit')} onPress={form.handleSubmit(({ text }) => onSubmit(text))} />}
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
