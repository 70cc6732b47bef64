import { canChangeTransaction, findDoubleCharge, hasChargeTimes, planUpdateTransaction } from '@safi/core/transactions';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ItemRow, RowGroup } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

export function DoubleChargeSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const original = findDoubleCharge(data, transaction)?.original;
  if (!original) return null;

  function dismissDoubleCharge(): Promise<void> {
    return commitWithUndo(
      (latestData) => planUpdateTransaction(latestData, transaction.id, { isDoubleChargeDismissed: true }),
      t('transactions.detail.doubleChargeDismissed'),
      (latestData) => planUpdateTransaction(latestData, transaction.id, { isDoubleChargeDismissed: false }),
    );
  }

  const time = hasChargeTimes({ original, duplicate: transaction })
    ? formatInstant(original.occurredAt)
    : formatDay(original.localDate);

  return (
    <RowGroup>
      <ItemRow
        icon={Copy}
        tint="amber"
        title={t('transactions.row.chargedTwice')}
        titleColor="warning"
        subtitle={t('transactions.detail.doubleChargeMessage', { time })}
      >
        {canChangeTransaction(data, transaction) && (
          <View className="flex-row pt-1">
            <Button
              variant="tonal"
              size="small"
              label={t('transactions.detail.dismissDoubleCharge')}
              onPress={dismissDoubleCharge}
            />
          </View>
        )}
      </ItemRow>
      <TransactionRow transaction={original} hasDate />
    </RowGroup>
  );
}
