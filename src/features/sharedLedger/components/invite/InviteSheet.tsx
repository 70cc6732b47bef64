import { inviteEmailSchema } from '@safi/core/api';
import type { Ledger } from '@safi/core/records';
import { useMutation } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, Sheet, TextField, toErrorMessage, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { ErrorNotice } from '../ErrorNotice';
import { LedgerPreview } from '../LedgerPreview';
import { InviteCodeSheet } from './InviteCodeSheet';

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .refine((email) => inviteEmailSchema.safeParse(email).success, toErrorMessage('sharedLedger.invite.invalidEmail')),
});

interface InviteSheetProps {
  ledger: Ledger;
  onCreated: () => unknown;
  onClose: () => void;
}

export function InviteSheet({ ledger, onCreated, onClose }: InviteSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { serverFunctions } = useServices();
  const form = useZodForm(formSchema, { email: '' });
  const creation = useMutation({
    mutationFn: (recipient: { email?: string }) =>
      serverFunctions.callFunction('createInvite', { ...recipient, ledgerId: ledger.id, language }),
    onSuccess: () => void onCreated(),
  });
  const email = creation.variables?.email;
  const isSendingMail = creation.isPending && email !== undefined;
  const isCreatingCode = creation.isPending && email === undefined;
  const submitForm = form.handleSubmit((recipient) => creation.mutate(recipient));

  if (creation.data) {
    return <InviteCodeSheet ledgerName={ledger.name} invite={creation.data} email={email} onClose={onClose} />;
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sharedLedger.invite.action')}
      subtitle={t('sharedLedger.invite.subtitle', { name: ledger.name })}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <Button
            label={t('sharedLedger.invite.send')}
            isBusy={isSendingMail}
            isDisabled={isCreatingCode}
            onPress={submitForm}
          />
          <Button
            variant="tonal"
            icon={Ticket}
            label={t('sharedLedger.invite.createCode')}
            isBusy={isCreatingCode}
            isDisabled={isSendingMail}
            onPress={() => creation.mutate({})}
          />
        </>
      }
    >
      <LedgerPreview ledger={ledger} />
      <ErrorNotice error={creation.error} />
      <TextField
        control={form.control}
        name="email"
        label={t('sharedLedger.invite.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={creation.isPending ? undefined : () => void submitForm()}
      />
    </Sheet>
  );
}
