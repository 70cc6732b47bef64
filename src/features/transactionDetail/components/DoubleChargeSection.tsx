import { canChangeTransaction, findDoubleCharge, planUpdateTransaction } from '@safi/core/transactions';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ListCard, ListRow, showToast } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useAccountData, useRecordStore } from '../../../storage';
import { TransactionRow } from '../../transactions/components/TransactionRow';
import type { SectionProps } from './sectionProps';

export function DoubleChargeSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const original = findDoubleCharge(data, transaction)?.original;
  if (!original) return null;

  function setDismissed(isDoubleChargeDismissed: boolean): Promise<void> {
    return commitChanges((latestData) =>
      planUpdateTransaction(latestData, transaction.id, { isDoubleChargeDismissed }),
    );
  }

  async function dismissDoubleCharge(): Promise<void> {
    await setDismissed(true);
    showToast({ message: t('transactions.detail.doubleChargeDismissed'), onUndo: () => setDismissed(false) });
  }

  return (
    <ListCard>
      <ListRow
        icon={Copy}
        tint="amber"
        title={t('transactions.row.chargedTwice')}
        titleColor="warning"
        subtitle={t('transactions.detail.doubleChargeMessage', { time: formatInstant(original.occurredAt) })}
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
      </ListRow>
      <TransactionRow transaction={original} hasDate />
    </ListCard>
  );
}
