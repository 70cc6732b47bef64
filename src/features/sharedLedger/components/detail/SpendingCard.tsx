import type { MemberSpending } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import { useLedgerSpending } from '../../hooks/useLedgerSpending';
import { useMemberName } from '../../hooks/useMemberName';
import { getMemberTint, MemberAvatar } from '../MemberAvatar';

function MemberFigure({ data, member }: { data: AccountData; member: MemberSpending }): ReactNode {
  return (
    <View accessible className="max-w-full flex-row items-center gap-2.5">
      <MemberAvatar ledger={data.ledger} userId={member.userId} size="small" />
      <View className="shrink items-start">
        <AmountText amountMinor={member.spentMinor} currency={data.ledger.currency} fraction="auto" />
        <Text variant="caption">{useMemberName(data, member.userId)}</Text>
      </View>
    </View>
  );
}

export function SpendingCard({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { spentMinor, members } = useLedgerSpending(data, 0);
  const spenders = members.filter(({ ratio }) => ratio > 0);

  return (
    <Card className="gap-3">
      <View className="items-start">
        <Text variant="caption">{t('household.spent')}</Text>
        <AmountText amountMinor={spentMinor} currency={data.ledger.currency} size="large" hasCurrencyLabel />
      </View>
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
    </Card>
  );
}
