import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useLedgerSpending } from '../../hooks/useLedgerSpending';
import { MemberBreakdown } from '../MemberBreakdown';

export function SpendingCard({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const { spentMinor, members } = useLedgerSpending(data, 0);

  return (
    <Card className="gap-3">
      <View className="items-start">
        <Text variant="caption">{t('household.spent')}</Text>
        <AmountText amountMinor={spentMinor} currency={data.ledger.currency} size="large" hasCurrencyLabel />
      </View>
      <MemberBreakdown data={data} members={members} />
    </Card>
  );
}
