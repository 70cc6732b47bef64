import { isExcludedByTrip } from '@safi/core/ledger';
import {
  canChangeTransaction,
  getCategoryKind,
  getUnrefundedAmount,
  planUpdateTransaction,
} from '@safi/core/transactions';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { ItemRow, Notice, RowGroup, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useRecordStore } from '@/storage';
import type { SectionProps } from './sectionProps';
import { SplitSheet } from './SplitSheet';

export function OptionsSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const [isSplitOpen, setIsSplitOpen] = useState(false);
  const { id, splits, feeMinor, isRefund, isExcludedFromBudget = false } = transaction;
  const isExpense = getCategoryKind(transaction) === 'expense';

  if (!canChangeTransaction(data, transaction))
    return (
      transaction.createdBy !== data.profile.id && <Notice icon={Lock} message={t('transactions.detail.readOnly')} />
    );
  if (!isExpense && !feeMinor && !isExcludedFromBudget) return null;

  const isTripExcluded = isExcludedByTrip(data, transaction);

  function getExclusionHint(): string | undefined {
    if (isTripExcluded) return t('trips.excludedTransaction');
    if (isExpense) return t(isRefund ? 'transactions.detail.excludeRefundHint' : 'transactions.detail.excludeHint');
    return feeMinor ? t('transactions.detail.excludeFeeHint') : undefined;
  }

  function setExcluded(isExcluded: boolean): Promise<unknown> {
    return commitChanges((latestData) => planUpdateTransaction(latestData, id, { isExcludedFromBudget: isExcluded }));
  }

  return (
    <>
      <RowGroup>
        {isExpense && !splits && transaction.installmentPlanId === undefined && (
          <ItemRow
            icon={Split}
            tint="purple"
            title={t('transactions.split.action')}
            subtitle={t('transactions.split.actionHint')}
            hasChevron
            onPress={() => setIsSplitOpen(true)}
          />
        )}
        {isExpense && transaction.direction === 'debit' && getUnrefundedAmount(data, transaction) > 0 && (
          <ItemRow
            icon={Undo2}
            tint="green"
            title={t('transactions.refunds.add')}
            subtitle={t('transactions.refunds.addHint')}
            hasChevron
            onPress={() => navigation.navigate('TransactionForm', { refundOfId: id })}
          />
        )}
        <SwitchRow
          icon={CircleMinus}
          title={t('transactions.detail.exclude')}
          subtitle={getExclusionHint()}
          value={isExcludedFromBudget || isTripExcluded}
          isDisabled={isTripExcluded}
          onChange={setExcluded}
        />
      </RowGroup>
      {isSplitOpen && <SplitSheet transaction={transaction} onClose={() => setIsSplitOpen(false)} />}
    </>
  );
}
