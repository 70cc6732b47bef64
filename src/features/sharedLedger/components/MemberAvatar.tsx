import { findMemberName } from '@safi/core/account';
import { JOINT_SPENDER_ID } from '@safi/core/ledger';
import type { Ledger } from '@safi/core/records';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components';
import { useTheme, type Tint } from '@/theme';

const MEMBER_TINTS: readonly Tint[] = ['blue', 'purple', 'orange', 'teal', 'rose', 'green', 'amber'];
const MAX_STACKED_AVATAR_COUNT = 4;
const SIZE_CLASSES = {
  small: 'h-7 w-7 items-center justify-center rounded-full',
  medium: 'h-[38px] w-[38px] items-center justify-center rounded-full',
};

export type LedgerMembers = Pick<Ledger, 'memberIds' | 'memberNames'>;

/** Every phone gives a member the same colour. */
export function getMemberTint({ memberIds, memberNames = [] }: LedgerMembers, userId: string): Tint {
  if (!memberIds.includes(userId)) return 'neutral';
  const index = memberNames.findIndex((member) => member.userId === userId);
  return MEMBER_TINTS[index % MEMBER_TINTS.length] ?? 'neutral';
}

interface MemberAvatarProps {
  ledger: LedgerMembers;
  userId: string;
  size?: keyof typeof SIZE_CLASSES;
}

export function MemberAvatar({ ledger, userId, size = 'medium' }: MemberAvatarProps): ReactNode {
  const { foreground, background } = useTheme().tints[getMemberTint(ledger, userId)];
  const [initial] = findMemberName(ledger, userId)?.toUpperCase() ?? '';
  if (!initial) return <IconCircle icon={userId === JOINT_SPENDER_ID ? Users : User} size={size} />;
  return (
    <View aria-hidden className={SIZE_CLASSES[size]} style={{ backgroundColor: background }}>
      <Text
        variant={size === 'small' ? 'caption' : 'bodyStrong'}
        weight="bold"
        maxFontSizeMultiplier={1.2}
        style={{ color: foreground }}
      >
        {initial}
      </Text>
    </View>
  );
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
