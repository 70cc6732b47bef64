import { buildTransaction, findWallet } from '@safi/core/ledger';
import type { AccountData, RecordChange, Transaction } from '@safi/core/records';

import { checkBalance } from './checkBalance';

export interface BalanceFix extends Partial<Pick<Transaction, 'categoryId' | 'merchant' | 'note'>> {
  /** A `missingEntry` counts as spending or income. An `adjustment` changes only the balance. */
  kind: 'missingEntry' | 'adjustment';
  transactionId: string;
  walletId: string;
}

/** Posts the difference at the time when it appeared. Returns no change unless the check's status is `differs`. */
export function planBalanceFix(data: AccountData, fix: BalanceFix): RecordChange[] {
  const wallet = findWallet(data, fix.walletId);
  const check = wallet && checkBalance(data, wallet);
  if (!wallet || check?.status !== 'differs') return [];

  const isCredit = check.differenceMinor > 0;
  const entryType = isCredit ? 'income' : 'expense';
  const record = buildTransaction(data, {
    id: fix.transactionId,
    wallet,
    type: fix.kind === 'adjustment' ? 'adjustment' : entryType,
    direction: isCredit ? 'credit' : 'debit',
    amountMinor: Math.abs(check.differenceMinor),
    currency: wallet.currency,
    occurredAt: Math.max(check.appearedBy - 1, wallet.openingBalanceAt),
    categoryId: fix.categoryId ?? (isCredit ? 'otherIncome' : 'other'),
    merchant: fix.merchant,
    note: fix.note,
    source: 'manual',
  });
  return [{ collection: 'transactions', record }];
}
