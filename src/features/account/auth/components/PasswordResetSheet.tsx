import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';

import { Button, EmptyMessage, ItemRow, Notice, RowGroup, Sheet, useAsyncHandler, useZodForm } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { emailFormSchema } from '../credentialSchemas';
import { describeAuthError } from '../describeAuthError';
import { EmailField } from './EmailField';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({ initialEmail, onClose }: PasswordResetSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { auth } = useServices();
  const form = useZodForm(emailFormSchema, { email: initialEmail });
  const [recipient, setRecipient] = useState<string>();
  const formError = form.formState.errors.root?.message;

  async function sendLink({ email }: { email: string }): Promise<void> {
    try {
      await auth.sendPasswordReset(email, language);
      setRecipient(email);
    } catch (error) {
      reportError('sendPasswordReset', error);
      const { field, messageKey } = describeAuthError(error);
      form.setError(field === 'email' ? field : 'root', { message: t(messageKey) });
    }
  }
  const { isPending, runHandler: submitForm } = useAsyncHandler(form.handleSubmit(sendLink));

  const footer = recipient ? (
    <Button label={t('common.actions.done')} onPress={onClose} />
  ) : (
    <Button label={t('auth.reset.send')} isBusy={isPending} onPress={submitForm} />
  );

  return (
    <Sheet isOpen onClose={onClose} title={t('auth.reset.title')} footer={footer}>
      {recipient ? (
        <EmptyMessage
          icon={MailCheck}
          tint="green"
          scene="message"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
        />
      ) : (
        <>
          <RowGroup>
            <ItemRow icon={KeyRound} tint="amber" title={t('auth.reset.heading')} subtitle={t('auth.reset.message')} />
          </RowGroup>
          <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
        </>
      )}
      {formError !== undefined && <Notice tint="red" message={formError} />}
    </Sheet>
  );
}
