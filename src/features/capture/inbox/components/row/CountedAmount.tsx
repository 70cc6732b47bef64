import { getLedgerAmount } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { TransactionAmount } from '@/features/transactions';
import { useFormatter } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

interface CountedAmountProps {
  transaction: Draft<Transaction>;
  /** Adds a converted payment's original amount underneath. */
  isLarge?: boolean;
}

/** The amount that will count, in the ledger's currency. With no rate, the original amount and its currency. */
export function CountedAmount({ transaction, isLarge }: CountedAmountProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { currency } = usePersonalAccountData().ledger;
  const amountMinor = getLedgerAmount(transaction, currency);
  const size = isLarge ? 'medium' : 'body';
  if (amountMinor === undefined) return <TransactionAmount transaction={transaction} size={size} hasCurrencyLabel />;
  return (
    <View className="items-end">
      <TransactionAmount transaction={transaction} size={size} amountMinor={amountMinor} currency={currency} />
      {isLarge && transaction.currency !== currency && (
        <Text variant="caption">{formatMoney(transaction.amountMinor, transaction.currency)}</Text>
      )}
    </View>
  );
}
