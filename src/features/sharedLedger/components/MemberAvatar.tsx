import { findMemberName } from '@safi/core/account';
import { JOINT_SPENDER_ID } from '@safi/core/ledger';
import type { Ledger } from '@safi/core/records';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPersonTint, IconCircle, InitialAvatar } from '@/components';
import type { Tint } from '@/theme';

const MAX_STACKED_AVATAR_COUNT = 4;

export type LedgerMembers = Pick<Ledger, 'memberIds' | 'memberNames'>;

/** Every phone gives a member the same colour. */
export function getMemberTint({ memberIds, memberNames = [] }: LedgerMembers, userId: string): Tint {
  if (!memberIds.includes(userId)) return 'neutral';
  const index = memberNames.findIndex((member) => member.userId === userId);
  return getPersonTint(index);
}

interface MemberAvatarProps {
  ledger: LedgerMembers;
  userId: string;
  size?: 'small' | 'medium';
}

export function MemberAvatar({ ledger, userId, size = 'medium' }: MemberAvatarProps): ReactNode {
  if (userId === JOINT_SPENDER_ID) return <IconCircle icon={Users} size={size} />;
  return <InitialAvatar name={findMemberName(ledger, userId)} tint={getMemberTint(ledger, userId)} size={size} />;
}

export function MemberAvatarStack({ ledger }: { ledger: LedgerMembers }): ReactNode {
  return (
    <View className="flex-row ps-2">
      {ledger.memberIds.slice(0, MAX_STACKED_AVATAR_COUNT).map((userId) => (
        <View key={userId} className="-ms-2 rounded-full border-2 border-card bg-card">
          <MemberAvatar ledger={ledger} userId={userId} size="small" />
        </View>
      ))}
    </View>
  );
}
