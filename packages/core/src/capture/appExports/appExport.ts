import type { Instant, LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';

import type { SkippedRow, Statement } from '../statementFiles/statement';
import type { AppId } from './layouts';

/**
 * - `payment`: spending or income, by its sign.
 * - `purchase`: spending, or a refund.
 * - `possibleTransfer`: a transfer if another account has its opposite side, and otherwise a payment.
 * - `transfer`, `atm`, `topup` and `correction` are neither spending nor income. A correction has no other side.
 * - `opening`: the account's starting balance.
 */
export type EntryKind =
  'payment' | 'purchase' | 'possibleTransfer' | 'transfer' | 'atm' | 'topup' | 'correction' | 'opening';

/** Joins the categories of a split in Safi's CSV, and their amounts. */
export const SPLIT_SEPARATOR = ' + ';

/** One change to one account. A transfer has an entry for each side. */
export interface AppEntry {
  rowNumber: number;
  account: string;
  /** The currency of the account. */
  currency: string;
  date: LocalDate;
  occurredAt: Instant;
  kind: EntryKind;
  /** Negative for money out, without the fee. */
  amountMinor: number;
  feeMinor?: number;
  title: string;
  note: string;
  category: string;
  subcategory?: string;
  /** One per category of a split. Their amounts add up to `original`, or else to `amountMinor`. */
  parts?: AppEntry[];
  /** The account that the row names as the other side of a transfer. */
  otherAccount?: string;
  /** Equal for the two sides of one transfer. */
  transferNumber?: number;
  /** The unsigned price of a purchase in another currency. */
  original?: Money;
  /** The unsigned amount in the main currency of the app. */
  converted?: Money;
  /** The file's balances contradict the row, or it may be no transaction. */
  isDoubtful?: boolean;
}

export interface AppExport extends Partial<Pick<Statement, 'columns' | 'isPositiveDebit'>> {
  /** Absent for a file that is read by its column roles. */
  appId?: AppId;
  entries: AppEntry[];
  skippedRows: SkippedRow[];
  /** The currency given to the rows for which the file states none. */
  assumedCurrency?: string;
  /** The rows of an account add up to its balance. */
  hasFullBalances: boolean;
}

export interface ExportContext {
  /** The user's answer for rows without a currency code. */
  currency?: string;
  ledgerCurrency: string;
  timeZone: string;
  today: LocalDate;
}

/** An account with rows in two currencies becomes two wallets. */
export function getAccountKey({ account, currency }: Pick<AppEntry, 'account' | 'currency'>): string {
  return `${currency} ${account}`;
}

export function getEntryChange({ amountMinor, feeMinor = 0 }: AppEntry): number {
  return amountMinor - feeMinor;
}

/** Selects among the codes that one symbol or name can denote. */
export function selectCurrency(codes: readonly string[] | undefined, ledgerCurrency: string): string | undefined {
  return codes?.includes(ledgerCurrency) ? ledgerCurrency : codes?.[0];
}

/** Returns the text that best names `entry` in a list. */
export function getEntryLabel({ title, note, category, otherAccount = '' }: AppEntry): string {
  return title || note || category || otherAccount;
}
