import type { Draft, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { usePreviewLabels } from '../../hooks/usePreviewLabels';
import { CountedAmount } from '../row/CountedAmount';

interface TransactionPreviewProps {
  transaction: Draft<Transaction>;
  lastDetail?: string;
  /** Collapses the card. */
  onPress?: () => void;
}

/** The first row of a card: the transaction as it would be after accepting. */
export function TransactionPreview({ transaction, lastDetail, onPress }: TransactionPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const today = useToday();
  const { title, icon, tint, description, walletName } = usePreviewLabels(transaction);
  const { localDate, feeMinor, currency, billedCurrency = currency } = transaction;
  const feeLabel = feeMinor ? t('transactions.row.fee', { amount: formatMoney(feeMinor, billedCurrency) }) : undefined;

  return (
    <ItemRow
      isFlush
      icon={icon}
      tint={tint}
      title={title}
      subtitle={formatDetails(
        description,
        walletName,
        feeLabel,
        localDate !== today && formatDay(localDate),
        lastDetail,
      )}
      trailing={<CountedAmount transaction={transaction} isLarge />}
      aria-expanded
      onPress={onPress}
    />
  );
}
