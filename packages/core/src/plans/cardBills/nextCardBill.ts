import { getBalanceChange, listWalletTransactions } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';

import type { CardBill } from './cardBill';
import { isRepayment } from './repayments';

interface NextCardBill {
  /** Newest first. */
  transactions: Transaction[];
  /** Charges less refunds, in the card's currency. */
  totalMinor: number;
}

/** Returns what was charged to the card since `bill` closed, without the unpaid part of `bill`. */
export function getNextCardBill(data: AccountData, { wallet, closedAt }: CardBill): NextCardBill {
  const transactions = listWalletTransactions(data, wallet.id, { startAt: closedAt, endAt: Infinity })
    .filter((transaction) => transaction.type !== 'adjustment' && !isRepayment(transaction, wallet.id))
    .sort((first, second) => second.occurredAt - first.occurredAt);
  return { transactions, totalMinor: sumBy(transactions, (transaction) => -getBalanceChange(transaction, wallet.id)) };
}
