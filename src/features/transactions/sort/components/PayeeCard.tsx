import { describeSortGroup, type SortGroup } from '@safi/core/transactions';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, EmphasizedText, IconCircle, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useFormatGroupTitle } from '../hooks/useFormatGroupTitle';
import { PayeeClues } from './PayeeClues';
import { PayeeMonthBars } from './PayeeMonthBars';

function getPayeeIcon({ latest: { type, merchant } }: SortGroup): LucideIcon {
  if (type === 'transfer') return merchant === undefined ? ArrowLeftRight : UserRound;
  return merchant === undefined ? ReceiptText : Store;
}

/** Opens the payee's transactions. `hasNext` draws the edge of the next card behind it. */
export function PayeeCard({ group, hasNext }: { group: SortGroup; hasNext: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { currency } = data.ledger;
  const details = useMemo(() => describeSortGroup(data, group), [data, group]);
  const title = useFormatGroupTitle(data)(group.latest);
  const total = formatMoney(group.totalMinor, currency);

  function openTransactions(): void {
    navigation.navigate('TransactionList', { title, transactionIds: group.transactions.map(({ id }) => id) });
  }

  return (
    <View className="pt-1">
      {hasNext && <View className="mx-6 h-2.5 rounded-t-card border border-b-0 border-outline bg-card opacity-60" />}
      <Card className="items-center gap-3 py-5" onPress={openTransactions}>
        <IconCircle icon={getPayeeIcon(group)} size="large" />
        <View className="gap-0.5">
          <Text variant="title" align="center" numberOfLines={3}>
            {title}
          </Text>
          <EmphasizedText
            color="secondary"
            align="center"
            text={formatDetails(t('insights.merchants.paymentCount', { count: details.paymentCount }), total)}
            emphasis={total}
            emphasisColor="foreground"
          />
        </View>
        {details.paymentCount > 1 && <PayeeMonthBars months={details.months} currency={currency} />}
        <PayeeClues details={details} currency={currency} />
      </Card>
    </View>
  );
}
