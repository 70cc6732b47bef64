import { rescaleSplits } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import type { Transaction } from '@safi/core/records';

/** Returns the amounts of the share `numerator ÷ denominator` of `transaction`, at its own exchange rate. */
export function scaleTransaction(
  transaction: Transaction,
  numerator: number,
  denominator: number,
): Pick<Transaction, 'amountMinor' | 'billedMinor' | 'categoryId' | 'splits'> {
  const amountMinor = Math.max(1, scaleAmount(transaction.amountMinor, numerator, denominator));
  const billedMinor = transaction.billedMinor && scaleAmount(transaction.billedMinor, numerator, denominator);
  return { amountMinor, billedMinor, ...rescaleSplits(transaction, amountMinor) };
}
