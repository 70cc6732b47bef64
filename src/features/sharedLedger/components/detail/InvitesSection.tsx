import { MAX_MEMBER_COUNT, type Ledger } from '@safi/core/records';
import Crown from 'lucide-react-native/icons/crown';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';

import { ItemRow, Notice, ProPill, RowGroup, SectionHeader, Skeleton, useIsOnline } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation, type PlainTranslationKey } from '@/i18n';
import { useInvites } from '../../hooks/useInvites';
import { InviteRow } from '../invite/InviteRow';
import { InviteSheet } from '../invite/InviteSheet';

function findDisabledReason(ledger: Ledger, isOnline: boolean): PlainTranslationKey | undefined {
  if (ledger.memberIds.length >= MAX_MEMBER_COUNT) return 'sharedLedger.errors.ledgerFull';
  return isOnline ? undefined : 'sharedLedger.invite.offline';
}

export function InvitesSection({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isUnlocked, openPro } = useProFeature('sharedLedger');
  const { data, isLoading, isError, refetch } = useInvites(ledger, isOnline);
  const [isInviting, setIsInviting] = useState(false);
  const disabledReason = findDisabledReason(ledger, isOnline);
  const startInvite = isUnlocked ? () => setIsInviting(true) : openPro;
  const reloadInvites = (): Promise<unknown> => refetch();

  return (
    <>
      <SectionHeader title={t('sharedLedger.invite.section')} />
      {!isUnlocked && (
        <Notice
          tint="amber"
          icon={Crown}
          title={t('sharedLedger.detail.lapsedTitle')}
          message={t('sharedLedger.detail.lapsedMessage')}
        />
      )}
      <RowGroup>
        <ItemRow
          icon={UserPlus}
          tint="blue"
          title={t('sharedLedger.invite.action')}
          subtitle={t(disabledReason ?? 'sharedLedger.invite.actionHint')}
          trailing={!isUnlocked && <ProPill />}
          hasChevron={!disabledReason}
          onPress={disabledReason ? undefined : startInvite}
        />
        {isLoading && <Skeleton className="m-3.5 h-8" />}
        {data?.invites.map((invite) => (
          <InviteRow key={invite.id} ledgerId={ledger.id} invite={invite} onRevoked={reloadInvites} />
        ))}
      </RowGroup>
      {isError && isOnline && (
        <Notice
          tint="red"
          message={t('sharedLedger.invite.loadFailed')}
          action={{ label: t('common.actions.retry'), onPress: reloadInvites }}
        />
      )}
      {isInviting && <InviteSheet ledger={ledger} onCreated={reloadInvites} onClose={() => setIsInviting(false)} />}
    </>
  );
}
