import { getInstant, getLocalDate, getLocalTime, MINUTE_MS, type Instant, type LocalDate } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import type { Direction, Draft, Transaction } from '@safi/core/records';

export const ENTRY_KINDS = ['expense', 'income', 'refund', 'transfer'] as const;
/** `transfer` is a movement between own accounts. A transfer to another person is an `expense`. */
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** What a user states about a transaction. An undefined `billedMinor` or `counterpartAmountMinor` is derived. */
export interface TransactionEntry extends Pick<
  Transaction,
  | 'amountMinor'
  | 'currency'
  | 'walletId'
  | 'billedMinor'
  | 'feeMinor'
  | 'counterpartWalletId'
  | 'counterpartAmountMinor'
  | 'categoryId'
  | 'merchant'
  | 'note'
> {
  kind: EntryKind;
  /** Whether a `transfer` debits or credits `walletId`. */
  transferDirection: Direction;
  date: LocalDate;
  /** `HH:mm`. */
  time: string;
}

type Classification = Pick<Transaction, 'type' | 'direction' | 'isRefund' | 'isOwnTransfer'>;

/** These fields are only meaningful together. */
const MONEY_FIELDS: readonly (keyof TransactionEntry)[] = [
  'amountMinor',
  'currency',
  'walletId',
  'billedMinor',
  'counterpartWalletId',
  'counterpartAmountMinor',
];

export function getEntryKind(transaction: Draft<Transaction>): EntryKind {
  if (isOwnMovement(transaction)) return 'transfer';
  if (transaction.direction === 'debit') return 'expense';
  return transaction.isRefund ? 'refund' : 'income';
}

export function toTransactionEntry(transaction: Draft<Transaction>, timeZone: string): TransactionEntry {
  return {
    kind: getEntryKind(transaction),
    transferDirection: transaction.direction,
    amountMinor: transaction.amountMinor,
    currency: transaction.currency,
    walletId: transaction.walletId,
    billedMinor: transaction.billedMinor,
    feeMinor: transaction.feeMinor,
    counterpartWalletId: transaction.counterpartWalletId,
    counterpartAmountMinor: transaction.counterpartAmountMinor,
    categoryId: transaction.categoryId,
    merchant: transaction.merchant,
    note: transaction.note,
    date: getLocalDate(transaction.occurredAt, timeZone),
    time: getLocalTime(transaction.occurredAt, timeZone),
  };
}

export function classifyEntry({ kind, transferDirection }: TransactionEntry): Classification {
  const flags = { isRefund: kind === 'refund' || undefined, isOwnTransfer: kind === 'transfer' || undefined };
  if (kind === 'transfer') return { ...flags, type: 'transfer', direction: transferDirection };
  if (kind === 'expense') return { ...flags, type: 'expense', direction: 'debit' };
  return { ...flags, type: 'income', direction: 'credit' };
}

/** Returns the last elapsed instant of the entry's minute, so that it follows an opening balance set in that minute. */
export function getEntryInstant(
  { date, time }: Pick<TransactionEntry, 'date' | 'time'>,
  timeZone: string,
  now: Instant,
): Instant {
  const startAt = getInstant(date, time, timeZone);
  return Math.max(startAt, Math.min(now, startAt + MINUTE_MS - 1));
}

/** Returns the fields that the user changed, so that saving keeps what a sync or a bank text changed meanwhile. */
export function getEntryChanges(initial: TransactionEntry, submitted: TransactionEntry): Partial<TransactionEntry> {
  const fields = Object.keys({ ...initial, ...submitted }) as (keyof TransactionEntry)[];
  const changedFields = fields.filter((field) => initial[field] !== submitted[field]);
  if (changedFields.some((field) => MONEY_FIELDS.includes(field))) changedFields.push(...MONEY_FIELDS);
  return Object.fromEntries(changedFields.map((field) => [field, submitted[field]]));
}
