import { trimmedNameSchema, type ResponseOf } from '@safi/core/api';
import { getGivenName } from '@safi/core/home';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, GradientCard, ItemRow, Notice, RowGroup, Screen, Text, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { useOpenLedger } from '../../hooks/useOpenLedger';
import { DisplayNameField } from '../DisplayNameField';
import { ErrorNotice } from '../ErrorNotice';

const formSchema = z.object({ displayName: trimmedNameSchema });

interface ConfirmationStepProps {
  code: string;
  invite: ResponseOf<'previewInvite'>;
  onCancel: () => void;
}

export function ConfirmationStep({ code, invite, onCancel }: ConfirmationStepProps): ReactNode {
  const { t } = useTranslation();
  const { serverFunctions } = useServices();
  const { profile } = useAccountData();
  const syncNow = useSyncNow();
  const openLedger = useOpenLedger();
  const form = useZodForm(formSchema, { displayName: getGivenName(profile.displayName) });
  const { mutate, isPending, error } = useMutation({
    async mutationFn(displayName: string) {
      const { ledgerId } = await serverFunctions.callFunction('acceptInvite', { code, displayName });
      await syncNow();
      await openLedger(ledgerId);
    },
  });
  const mainAction = invite.isMember
    ? { label: t('sharedLedger.detail.open'), onPress: () => openLedger(invite.ledgerId) }
    : { label: t('sharedLedger.join.submit'), onPress: form.handleSubmit(({ displayName }) => mutate(displayName)) };

  return (
    <Screen
      title={t('sharedLedger.join.title')}
      hasOfflineBanner={false}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button {...mainAction} isBusy={isPending} />
          <Button
            variant="plain"
            size="small"
            label={t('sharedLedger.join.otherCode')}
            isDisabled={isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      <GradientCard tint="purple" className="min-h-36 justify-between gap-3">
        <Text variant="label" color="onPrimary">
          {t('sharedLedger.join.invitedBy', { name: invite.ownerName })}
        </Text>
        <Text variant="display" color="onPrimary" numberOfLines={3}>
          {invite.name}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t('sharedLedger.join.memberCount', { count: invite.memberCount })}
        </Text>
      </GradientCard>
      {invite.isMember ? (
        <Notice tint="green" message={t('sharedLedger.join.alreadyMember')} />
      ) : (
        <>
          <RowGroup>
            <ItemRow
              icon={ReceiptText}
              tint="purple"
              title={t('sharedLedger.join.canAdd')}
              subtitle={t('sharedLedger.join.canAddHint')}
            />
            <ItemRow
              icon={Lock}
              tint="green"
              title={t('sharedLedger.join.staysPrivate')}
              subtitle={t('sharedLedger.list.privacy')}
            />
          </RowGroup>
          <DisplayNameField control={form.control} name="displayName" />
        </>
      )}
    </Screen>
  );
}
