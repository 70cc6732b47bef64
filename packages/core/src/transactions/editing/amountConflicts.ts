import { convertOnDate, findWallet } from '@safi/core/ledger';
import { findPlan, getMaxWithdrawal, listMovements } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import { findInPartitions, type AccountData, type Transaction } from '@safi/core/records';

import { exceedsUnrefundedAmount, listRefunds } from '../refunds';
import type { TransactionEntry } from './entry';

export type AmountConflict = 'abovePurchase' | 'belowRefunds' | 'aboveSavings';

/** The transaction that an entry edits, or only the `refundOfId` of a new refund. */
export type EntrySubject = Partial<Pick<Transaction, 'id' | 'refundOfId' | 'link' | 'amountMinor' | 'currency'>>;

/** Returns 0 when the exchange rate is missing. */
function convertEntry(data: AccountData, entry: TransactionEntry, currency: string): number {
  return convertOnDate(data, entry, currency, entry.date) ?? 0;
}

function exceedsPurchase(data: AccountData, entry: TransactionEntry, { id, refundOfId }: EntrySubject): boolean {
  const purchase = refundOfId === undefined ? undefined : findInPartitions(data.transactions, refundOfId);
  if (!purchase || entry.kind !== 'refund') return false;
  return exceedsUnrefundedAmount(data, { ...entry, id, localDate: entry.date }, purchase);
}

function isBelowRefunds(data: AccountData, entry: TransactionEntry, { id }: EntrySubject): boolean {
  if (id === undefined || entry.kind !== 'expense') return false;
  const refunds = listRefunds(data, id).filter(({ currency }) => currency === entry.currency);
  return entry.amountMinor < sumBy(refunds, ({ amountMinor }) => amountMinor);
}

function exceedsSavings(data: AccountData, entry: TransactionEntry, { id = '', link }: EntrySubject): boolean {
  const goal = link?.isWithdrawal ? findPlan(data.goals, link.id) : undefined;
  return (
    goal !== undefined && convertEntry(data, entry, goal.currency) > getMaxWithdrawal(listMovements(data, goal), id)
  );
}

/** Returns how the amount of `entry` contradicts the records linked to `subject`. An unchanged amount is accepted. */
export function findAmountConflict(
  data: AccountData,
  entry: TransactionEntry,
  subject: EntrySubject,
): AmountConflict | undefined {
  if (entry.amountMinor === subject.amountMinor && entry.currency === subject.currency) return undefined;
  if (exceedsPurchase(data, entry, subject)) return 'abovePurchase';
  if (isBelowRefunds(data, entry, subject)) return 'belowRefunds';
  return exceedsSavings(data, entry, subject) ? 'aboveSavings' : undefined;
}

/** True for a transfer between wallets of one currency that credits more than it debits. */
export function receivesMoreThanSent(data: Pick<AccountData, 'wallets'>, entry: TransactionEntry): boolean {
  const { counterpartAmountMinor } = entry;
  const currency = findWallet(data, entry.walletId)?.currency;
  const walletMinor = entry.currency === currency ? entry.amountMinor : entry.billedMinor;
  if (counterpartAmountMinor === undefined || walletMinor === undefined) return false;
  if (findWallet(data, entry.counterpartWalletId)?.currency !== currency) return false;
  return entry.transferDirection === 'debit'
    ? counterpartAmountMinor > walletMinor
    : walletMinor > counterpartAmountMinor;
}
