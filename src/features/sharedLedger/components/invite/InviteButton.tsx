import { MAX_MEMBER_COUNT, type Ledger } from '@safi/core/records';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';

import { IconButton, useIsOnline } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useInvites } from '../../hooks/useInvites';
import { InviteSheet } from './InviteSheet';

/** The header's shortcut. When inviting is not possible it is absent, and `InvitesSection` says why. */
export function InviteButton({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isUnlocked } = useProFeature('sharedLedger');
  const { refetch } = useInvites(ledger, isOnline);
  const [isInviting, setIsInviting] = useState(false);
  const canInvite = isOnline && isUnlocked && ledger.memberIds.length < MAX_MEMBER_COUNT;

  return (
    <>
      {canInvite && (
        <IconButton icon={UserPlus} accessibilityLabel={t('household.addMember')} onPress={() => setIsInviting(true)} />
      )}
      {isInviting && <InviteSheet ledger={ledger} onCreated={() => refetch()} onClose={() => setIsInviting(false)} />}
    </>
  );
}
