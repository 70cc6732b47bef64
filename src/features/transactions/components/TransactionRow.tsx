import { isExcludedByTrip } from '@safi/core/ledger';
import { findDoubleCharge, findMissingRate, isCaptured } from '@safi/core/transactions';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, ItemRow, SelectionMark, Span } from '@/components';
import { useAuthorLabel, useMemberTransferLabels } from '@/features/sharedLedger';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useIsRecordUnsynced } from '@/storage';
import { useTransactionDisplay } from '../hooks/useTransactionDisplay';
import { TransactionRowAmount, type TransactionRowAmountProps } from './TransactionRowAmount';

interface TransactionRowProps extends TransactionRowAmountProps {
  /** For a list that has no day headers. The date replaces the wallet. */
  hasDate?: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Default: opens the transaction. */
  onPress?: () => unknown;
  onLongPress?: () => void;
}

/** A transaction of the active ledger, for a `RowGroup` or a `RowGroupItem`. */
export function TransactionRow({
  transaction,
  walletId,
  categoryId,
  hasDate,
  isSelected,
  onPress,
  ...rowProps
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isUnsynced = useIsRecordUnsynced({ collection: 'transactions', record: transaction });
  const { icon, tint, walletName, ...labels } = useTransactionDisplay(data, transaction);
  const { title, description } = useMemberTransferLabels(data, transaction) ?? labels;
  const authorLabel = useAuthorLabel(data, transaction);

  const isRateMissing = findMissingRate(data, transaction) !== undefined;
  const warning = isRateMissing
    ? t('transactions.row.rateMissing')
    : findDoubleCharge(data, transaction) && t('transactions.row.chargedTwice');
  const isExcluded = transaction.isExcludedFromBudget || isExcludedByTrip(data, transaction);
  // A more specific detail replaces the wallet, so that the subtitle stays on one line.
  const hasWalletName = walletId === undefined && !hasDate && !isRateMissing && !isExcluded;
  const details = formatDetails(
    warning === undefined && !(authorLabel && hasDate) && description,
    authorLabel ?? (hasWalletName && walletName),
    hasDate && formatDay(transaction.localDate, 'short'),
    isExcluded && t('transactions.row.excluded'),
  );
  const warningSubtitle = warning && (
    <>
      <Span color="warning" weight="semibold">
        {warning}
      </Span>
      {details && ` · ${details}`}
    </>
  );

  return (
    <ItemRow
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      title={title}
      subtitle={warningSubtitle ?? details}
      leading={
        isSelected === undefined ? (
          <IconCircle icon={icon} tint={tint} hasCaptureBadge={isCaptured(transaction)} />
        ) : (
          <View className="w-[38px] items-center">
            <SelectionMark isSelected={isSelected} />
          </View>
        )
      }
      trailing={
        <View className="flex-row items-center gap-2">
          {isUnsynced && (
            <View role="img" accessibilityLabel={t('common.states.unsynced')}>
              <Icon icon={CloudOff} size={14} color="secondary" />
            </View>
          )}
          <TransactionRowAmount transaction={transaction} walletId={walletId} categoryId={categoryId} />
        </View>
      }
      onPress={onPress ?? (() => navigation.push('TransactionDetail', { transactionId: transaction.id }))}
      {...rowProps}
    />
  );
}
