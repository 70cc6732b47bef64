import { getSpenderId } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { isCaptured } from '@safi/core/transactions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { AmountText, CategoryAvatar, IconCircle, ItemRow } from '@/components';
import { useFormatter } from '@/i18n';
import { useMemberName } from '../../hooks/useMemberName';
import { useMemberTransferLabels } from '../../household/useMemberTransferLabels';

interface EntryRowProps {
  data: AccountData;
  transaction: Transaction;
  onPress?: () => unknown;
}

/** A transaction of the shared ledger of `data`, which need not be the active one. */
export function EntryRow({ data, transaction, onPress }: EntryRowProps): ReactNode {
  const { formatDay, formatDetails, formatName } = useFormatter();
  const spenderName = useMemberName(data, getSpenderId(transaction));
  const transferLabels = useMemberTransferLabels(data, transaction);
  const { merchant, amountMinor, currency, direction, localDate } = transaction;
  const hasCaptureBadge = isCaptured(transaction);

  if (transferLabels) {
    return (
      <ItemRow
        leading={<IconCircle icon={ArrowLeftRight} hasCaptureBadge={hasCaptureBadge} />}
        title={transferLabels.title}
        subtitle={transferLabels.description}
        trailing={<AmountText amountMinor={amountMinor} currency={currency} color="secondary" />}
        onPress={onPress}
      />
    );
  }

  const category = getCategory(data, transaction.categoryId);
  return (
    <ItemRow
      leading={<CategoryAvatar category={category} hasCaptureBadge={hasCaptureBadge} />}
      title={merchant ?? formatName(category)}
      subtitle={formatDetails(merchant && formatName(category), spenderName, formatDay(localDate, 'short'))}
      trailing={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          hasCurrencyLabel={currency !== data.ledger.currency}
          {...(direction === 'credit' && { sign: 'always', color: 'income' })}
        />
      }
      onPress={onPress}
    />
  );
}
