import type { ResponseOf } from '@safi/core/api';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { LinkButton, ListRow, requestConfirmation, showToast } from '../../../../components';
import { useFormatter, useTranslation } from '../../../../i18n';
import { useServices } from '../../../../services/services';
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
    <ListRow
      icon={invite.email === undefined ? Ticket : Mail}
      title={invite.email ?? t('sharedLedger.invite.codeTitle')}
      subtitle={t('sharedLedger.invite.expires', { date: formatInstant(invite.expiresAt) })}
      control={<LinkButton label={t('sharedLedger.invite.revoke')} onPress={() => revokeInvite().catch(showError)} />}
    />
  );
}
