import type { ResponseOf } from '@safi/core/api';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { ItemRow, requestConfirmation, showToast, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useErrorToast } from '../../hooks/useErrorToast';

interface InviteRowProps {
  ledgerId: string;
  invite: ResponseOf<'listInvites'>['invites'][number];
  onRevoked: () => Promise<unknown>;
}

export function InviteRow({ ledgerId, invite, onRevoked }: InviteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { serverFunctions } = useServices();
  const showError = useErrorToast();

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharedLedger.invite.revokeTitle'),
      message: t('sharedLedger.invite.revokeMessage'),
      confirmLabel: t('sharedLedger.invite.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await serverFunctions.callFunction('revokeInvite', { ledgerId, inviteId: invite.id });
    await onRevoked();
    showToast({ message: t('sharedLedger.invite.revoked') });
  }

  return (
    <ItemRow
      icon={invite.email === undefined ? Ticket : Mail}
      title={t(invite.email === undefined ? 'sharedLedger.invite.codeTitle' : 'sharedLedger.invite.emailTitle')}
      subtitle={t('sharedLedger.invite.expires', { date: formatInstant(invite.expiresAt) })}
      trailing={
        <Text variant="label" color="link">
          {t('sharedLedger.invite.revoke')}
        </Text>
      }
      onPress={() => revokeInvite().catch(showError)}
    >
      {invite.email !== undefined && (
        <Text variant="callout" numberOfLines={1} ellipsizeMode="middle">
          {invite.email}
        </Text>
      )}
    </ItemRow>
  );
}
