import { getMovementKind, isExcludedByTrip } from '@safi/core/ledger';
import { isCaptured } from '@safi/core/transactions';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, StatusPill, Text } from '@/components';
import { useMemberTransferLabels } from '@/features/sharedLedger';
import { TransactionAmount, useTransactionDisplay } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData, useIsRecordUnsynced } from '@/storage';
import type { SectionProps } from './sectionProps';

export function SummarySection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatTime } = useFormatter();
  const data = useAccountData();
  const { icon, tint, ...labels } = useTransactionDisplay(data, transaction);
  const { title } = useMemberTransferLabels(data, transaction) ?? labels;
  const isUnsynced = useIsRecordUnsynced({ collection: 'transactions', record: transaction });
  const kind = getMovementKind(transaction);

  return (
    <View className="items-center">
      <IconCircle icon={icon} tint={tint} size="large" hasCaptureBadge={isCaptured(transaction)} />
      <Text role="heading" variant="heading" align="center" className="mt-2.5">
        {title}
      </Text>
      <TransactionAmount transaction={transaction} size="large" align="center" hasCurrencyLabel />
      <Text variant="callout" color="secondary" align="center">
        {formatDetails(formatDay(transaction.localDate), formatTime(transaction.occurredAt))}
      </Text>
      <View className="mt-2 flex-row flex-wrap justify-center gap-2">
        {kind === 'refund' && <StatusPill tint="green" label={t('transactions.kinds.refund')} />}
        {kind === 'neutral' && (
          <StatusPill
            label={t(`transactions.detail.${transaction.direction === 'debit' ? 'notSpending' : 'notIncome'}`)}
          />
        )}
        {(transaction.isExcludedFromBudget || isExcludedByTrip(data, transaction)) && (
          <StatusPill icon={CircleMinus} label={t('transactions.detail.excluded')} />
        )}
        {isUnsynced && <StatusPill icon={CloudOff} tint="amber" label={t('common.states.unsynced')} />}
      </View>
    </View>
  );
}
