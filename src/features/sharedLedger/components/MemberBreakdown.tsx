import type { MemberSpending } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Text, Touchable } from '@/components';
import { useTheme } from '@/theme';
import { useMemberActions } from '../hooks/useMemberActions';
import { useMemberName } from '../hooks/useMemberName';
import { getMemberTint, MemberAvatar } from './MemberAvatar';

function MemberFigure({ data, member }: { data: AccountData; member: MemberSpending }): ReactNode {
  const name = useMemberName(data, member.userId);
  const { showTransactions } = useMemberActions(data.ledger, member, name);

  return (
    <Touchable className="min-h-11 max-w-full flex-row items-center gap-2.5" onPress={showTransactions}>
      <MemberAvatar ledger={data.ledger} userId={member.userId} size="small" />
      <View className="shrink items-start">
        <AmountText amountMinor={member.spentMinor} currency={data.ledger.currency} fraction="auto" />
        <Text variant="caption">{name}</Text>
      </View>
    </Touchable>
  );
}

/** A bar of the members' proportions, above each one's amount, which opens their transactions. */
export function MemberBreakdown({ data, members }: { data: AccountData; members: MemberSpending[] }): ReactNode {
  const { tints } = useTheme();
  const spenders = members.filter(({ ratio }) => ratio > 0);

  return (
    <View className="gap-3">
      <View aria-hidden className="h-2.5 flex-row gap-1">
        {spenders.length === 0 && <View className="grow rounded-full bg-border" />}
        {spenders.map(({ userId, ratio }) => (
          <View
            key={userId}
            className="min-w-2.5 basis-0 rounded-full"
            style={{ flexGrow: ratio * 100, backgroundColor: tints[getMemberTint(data.ledger, userId)].fill }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-3">
        {members.map((member) => (
          <MemberFigure key={member.userId} data={data} member={member} />
        ))}
      </View>
    </View>
  );
}
