import type { LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import type { Direction, Wallet } from '@safi/core/records';

import type { ImportRow } from '../statementRows/parseStatementRow';
import type { ColumnRole } from './settings';

/** Trimmed text, or a numeric cell of a workbook. A workbook's date cell is ISO text. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Present for a PDF, whose rows are inferred: those that took a date or an amount from outside their columns. */
  doubtfulRowNumbers?: ReadonlySet<number>;
  /** The balance after the last row, in a format that has a field for it. */
  closingBalance?: Money;
}

/** What a heading such as "Deposits" says about the rows under it. */
export type Section = Direction | SkippedSection | 'transactions';
type SkippedSection = 'pending' | 'cancelled' | 'summary';

export interface TableRow {
  /** The 1-based position in the sheet. */
  rowNumber: number;
  cells: Cell[];
  section?: Section;
  /** The ISO codes that the title above the row's table allows. */
  currencies?: readonly string[];
  /** The account number in the title above the row's table. */
  account?: string;
  /** An unquoted delimiter has moved cells into other columns. */
  isMisaligned?: boolean;
}

export interface Table extends Pick<Sheet, 'doubtfulRowNumbers' | 'closingBalance'> {
  /** One per column. Empty where the file names none. */
  headers: string[];
  rows: TableRow[];
  /** Dated rows from all parts of the table, for decisions that need not read every row. */
  sampleRows: Cell[][];
  /** The text around the table, one line per row: titles, the period, footers. */
  surroundingText: string;
}

export interface StatementContext {
  wallet: Pick<Wallet, 'name' | 'type' | 'currency'>;
  today: LocalDate;
}

export interface StatementRow extends ImportRow {
  rowNumber: number;
}

/** A row with one of these reasons may be a transaction, so the user is warned. */
const UNREADABLE_REASONS = [
  'unreadableDate',
  'unreadableAmount',
  'unknownDirection',
  'unknownCurrency',
  'misaligned',
] as const;

export type SkipReason =
  | (typeof UNREADABLE_REASONS)[number]
  | 'summary'
  | 'outsideBalance'
  | 'pending'
  | 'cancelled'
  | 'noAmount'
  | 'otherCurrency'
  | 'otherWallet';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  text: string;
}

export type BalanceCheck = { status: 'absent' | 'matches' } | { status: 'differs'; firstRowNumber: number };

/** The bill in a card statement's summary. A total in the user's favour is negative. */
export interface PrintedBill {
  statementDate: LocalDate;
  dueDate: LocalDate;
  totalMinor?: number;
  minimumMinor?: number;
  creditLimitMinor?: number;
}

export interface Statement {
  rows: StatementRow[];
  skippedRows: SkippedRow[];
  balanceCheck: BalanceCheck;
  /** The balance after the last row, where the rows agree with the statement's balances. A debt is negative. */
  closingBalanceMinor?: number;
  bill?: PrintedBill;
  columns: ColumnRole[];
  /** Absent when no row takes its direction from its sign. */
  isPositiveDebit?: boolean;
}

export function isUnreadableRow({ reason }: SkippedRow): boolean {
  return UNREADABLE_REASONS.some((unreadableReason) => unreadableReason === reason);
}

export function isSkippedSection(section: Section | undefined): section is SkippedSection {
  return section === 'pending' || section === 'cancelled' || section === 'summary';
}

export function isDirectionSection(section: Section | undefined): section is Direction {
  return section === 'debit' || section === 'credit';
}

export function isFilledCell(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}

export function joinCells(cells: readonly (Cell | undefined)[], separator = ' '): string {
  return cells.filter(isFilledCell).join(separator);
}

/** Returns the wallet or account that the file names for `row`, or the empty string. */
export function getRowWallet({ cells, account = '' }: TableRow, columns: readonly ColumnRole[]): string {
  return columns.includes('wallet') ? String(cells[columns.indexOf('wallet')] ?? '') : account;
}

export function skipRow({ rowNumber, cells }: TableRow, reason: SkipReason): SkippedRow {
  return { rowNumber, reason, text: joinCells(cells, ' · ') };
}

/** Returns `getRowWallet` of each row, by row number. */
export function indexRowWallets({ rows }: Table, columns: readonly ColumnRole[]): Map<number, string> {
  return new Map(rows.map((row) => [row.rowNumber, getRowWallet(row, columns)]));
}
