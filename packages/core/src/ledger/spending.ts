import { convertAmount, scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { Draft, Transaction } from '@safi/core/records';

import { getShareAmount } from './shares';

/** `neutral` moves money without spending or earning it. */
export type MovementKind = 'spending' | 'refund' | 'income' | 'neutral';

/** The `link.id` of a loan or repayment that belongs to no debt record. */
export const UNTRACKED_DEBT_ID = 'untracked';

export interface CategoryAmount {
  categoryId: string;
  amountMinor: number;
}

/** What one transaction adds to the totals, in the ledger's currency. */
export interface TransactionEffect {
  /** Negative for a refund. A stated fee is an entry of its own. */
  spending: CategoryAmount[];
  incomeMinor: number;
  /** An amount is left out because its exchange rate is missing. */
  isRateMissing: boolean;
}

export function isOwnMovement(transaction: Draft<Transaction>): boolean {
  const { type, counterpartWalletId, isOwnTransfer } = transaction;
  return counterpartWalletId !== undefined || isOwnTransfer === true || type === 'topup' || type === 'atm';
}

export function getMovementKind(transaction: Draft<Transaction>): MovementKind {
  const linkKind = transaction.link?.kind;
  const isNeutral =
    isOwnMovement(transaction) ||
    transaction.type === 'adjustment' ||
    transaction.installmentPlanId !== undefined ||
    linkKind === 'debt' ||
    linkKind === 'circlePayout' ||
    linkKind === 'goal';
  if (isNeutral) return 'neutral';
  if (transaction.direction === 'debit') return 'spending';
  return transaction.isRefund ? 'refund' : 'income';
}

/** True for a purchase, a refund, and any movement with a fee. */
export function affectsSpending(transaction: Draft<Transaction>): boolean {
  const kind = getMovementKind(transaction);
  return kind === 'spending' || kind === 'refund' || transaction.feeMinor !== undefined;
}

/** Returns the amount without its fee in `ledgerCurrency`, or undefined when the exchange rate is missing. */
export function getLedgerAmount(transaction: Draft<Transaction>, ledgerCurrency: string): number | undefined {
  const { currency, billedCurrency, billedMinor, fxCurrency, fxRate } = transaction;
  if (currency === ledgerCurrency) return transaction.amountMinor;
  if (billedCurrency === ledgerCurrency && billedMinor !== undefined) return billedMinor;
  if (fxCurrency === ledgerCurrency && fxRate !== undefined) return convertAmount(transaction, ledgerCurrency, fxRate);
  return undefined;
}

function getLedgerFee(transaction: Draft<Transaction>, ledgerCurrency: string): number | undefined {
  const { feeMinor = 0, billedCurrency } = transaction;
  if (feeMinor === 0 || (billedCurrency ?? transaction.currency) === ledgerCurrency) return feeMinor;
  const ledgerMinor = getLedgerAmount(transaction, ledgerCurrency);
  const walletMinor = getWalletAmount(transaction);
  return ledgerMinor !== undefined && walletMinor ? scaleAmount(feeMinor, ledgerMinor, walletMinor) : undefined;
}

/** Returns the amount without its fee in the wallet's currency, or undefined when the exchange rate is missing. */
export function getWalletAmount(transaction: Draft<Transaction>): number | undefined {
  return transaction.billedCurrency === undefined ? transaction.amountMinor : transaction.billedMinor;
}

/** `shares` apply only while the transaction is a purchase, or a refund that is linked to one. */
export function findActiveShares(transaction: Draft<Transaction>): Transaction['shares'] {
  const { shares, refundOfId } = transaction;
  const kind = shares && getMovementKind(transaction);
  return kind === 'spending' || (kind === 'refund' && refundOfId !== undefined) ? shares : undefined;
}

/** Returns the part of the amount that is the user's own spending, refund or income. */
function getCountedAmount(
  transaction: Draft<Transaction>,
  kind: MovementKind,
  ledgerCurrency: string,
): number | undefined {
  if (kind === 'neutral') return 0;
  const amountMinor = getLedgerAmount(transaction, ledgerCurrency);
  const shares = transaction.shares && findActiveShares(transaction);
  return shares && amountMinor ? getShareAmount(shares, amountMinor) : amountMinor;
}

/** Divides `totalMinor` in the proportions of the splits. The last part takes the rounding remainder. */
function allocateToCategories({ categoryId, splits }: Draft<Transaction>, totalMinor: number): CategoryAmount[] {
  if (!splits) return [{ categoryId, amountMinor: totalMinor }];
  const splitTotalMinor = sumBy(splits, (split) => split.amountMinor);
  let remainingMinor = totalMinor;
  return splits.map((split, index) => {
    const isLast = index === splits.length - 1;
    const amountMinor = isLast ? remainingMinor : scaleAmount(totalMinor, split.amountMinor, splitTotalMinor);
    remainingMinor -= amountMinor;
    return { categoryId: split.categoryId, amountMinor };
  });
}

/** The one definition of spending and income, which every total in the app is built from. */
export function getTransactionEffect(transaction: Draft<Transaction>, ledgerCurrency: string): TransactionEffect {
  const kind = getMovementKind(transaction);
  const amountMinor = getCountedAmount(transaction, kind, ledgerCurrency);
  const feeMinor = getLedgerFee(transaction, ledgerCurrency);

  let spending: CategoryAmount[] = [];
  if (amountMinor && kind === 'spending') spending = allocateToCategories(transaction, amountMinor);
  if (amountMinor && kind === 'refund') spending = allocateToCategories(transaction, -amountMinor);
  if (feeMinor) spending.push({ categoryId: 'fees', amountMinor: feeMinor });

  return {
    spending,
    incomeMinor: kind === 'income' ? (amountMinor ?? 0) : 0,
    isRateMissing: amountMinor === undefined || feeMinor === undefined,
  };
}

/** Equals the sum of `getTransactionEffect` over every category, and allocates nothing per transaction. */
export function sumTransactionEffects(
  transactions: readonly Draft<Transaction>[],
  ledgerCurrency: string,
): { spentMinor: number; incomeMinor: number; missingRateCount: number } {
  const totalByKind = { spending: 0, refund: 0, income: 0, neutral: 0 };
  let missingRateCount = 0;
  for (const transaction of transactions) {
    const kind = getMovementKind(transaction);
    const amountMinor = getCountedAmount(transaction, kind, ledgerCurrency);
    const feeMinor = transaction.feeMinor ? getLedgerFee(transaction, ledgerCurrency) : 0;
    if (amountMinor) totalByKind[kind] += amountMinor;
    if (feeMinor) totalByKind.spending += feeMinor;
    if (amountMinor === undefined || feeMinor === undefined) missingRateCount += 1;
  }
  return { spentMinor: totalByKind.spending - totalByKind.refund, incomeMinor: totalByKind.income, missingRateCount };
}
