import { planUnlinkRefund } from '@safi/core/capture';
import { findInPartitions } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { requestConfirmation, RowGroup, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData, useRecordStore } from '@/storage';
import type { SectionProps } from './sectionProps';

/** The purchase that a refund returns. */
export function PurchaseSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const purchase = transaction.refundOfId !== undefined && findInPartitions(data.transactions, transaction.refundOfId);
  if (!purchase) return null;

  async function unlinkRefund(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('transactions.refunds.unlinkTitle'),
      message: t('transactions.refunds.unlinkMessage'),
      confirmLabel: t('transactions.refunds.unlink'),
    });
    if (isConfirmed) await commitChanges((latestData) => planUnlinkRefund(latestData, transaction.id));
  }

  const unlinkAction = { label: t('transactions.refunds.unlink'), onPress: unlinkRefund };
  return (
    <>
      <SectionHeader
        title={t('transactions.refunds.purchase')}
        action={canChangeTransaction(data, transaction) ? unlinkAction : undefined}
      />
      <RowGroup>
        <TransactionRow transaction={purchase} hasDate />
      </RowGroup>
    </>
  );
}
