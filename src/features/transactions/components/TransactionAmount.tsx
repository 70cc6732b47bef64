import { getMovementKind, isOwnMovement } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import type { ComponentProps, ReactNode } from 'react';

import { AmountText } from '@/components';

interface TransactionAmountProps extends Partial<ComponentProps<typeof AmountText>> {
  transaction: Draft<Transaction>;
}

/** Spending is plain, money that came in is green with a plus, and money that only moved is muted. */
export function TransactionAmount({ transaction, ...moneyProps }: TransactionAmountProps): ReactNode {
  const isCredit = transaction.direction === 'credit' && !isOwnMovement(transaction);
  const countedColor = isCredit ? 'income' : 'foreground';
  return (
    <AmountText
      amountMinor={transaction.amountMinor}
      currency={transaction.currency}
      color={getMovementKind(transaction) === 'neutral' ? 'secondary' : countedColor}
      sign={isCredit ? 'always' : 'negative'}
      {...moneyProps}
    />
  );
}
