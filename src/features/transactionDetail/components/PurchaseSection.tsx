import { planUnlinkRefund } from '@safi/core/capture';
import { findInPartitions } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { RowGroup, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

/** The purchase that a refund returns. */
export function PurchaseSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const purchase = transaction.refundOfId !== undefined && findInPartitions(data.transactions, transaction.refundOfId);
  if (!purchase) return null;

  function unlinkRefund(): Promise<unknown> {
    return commitWithUndo(
      (latestData) => planUnlinkRefund(latestData, transaction.id),
      t('transactions.refunds.unlinked'),
    );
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
