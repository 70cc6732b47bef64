import type { Direction } from '@safi/core/records';

import { isBlankAmount, parseAmountCell, type AmountCell } from '../cells/amountCell';
import { findHeaderCurrencies, parseCurrencyName } from '../cells/currencyNames';
import { parseDateColumnCell, type DateReadings } from '../cells/dateCell';
import {
  isAmbiguousSummaryLabel,
  isBalanceLabel,
  isSummaryLabel,
  parseDirectionMark,
  parseStatus,
} from '../cells/labels';
import { isAmountRole, type ColumnRole } from '../settings';
import {
  getRowWallet,
  isFilledCell,
  isSkippedSection,
  joinCells,
  type Cell,
  type SkipReason,
  type Table,
  type TableRow,
} from '../statement';
import { hasDateAndAmount, parseHeader } from '../table/rowKinds';

/** A transaction whose date order, decimal separator and sign are still undecided. */
export interface RowFields {
  row: TableRow;
  dateText: string;
  /** The same object for rows with the same `dateText`. */
  dateReadings: DateReadings;
  description: string;
  categoryName: string;
  note: string;
  amount: AmountCell;
  /** Set when the amount is in a debit or credit column. */
  columnDirection?: Direction;
  directionText: string;
  fee?: AmountCell;
  balance?: AmountCell;
}

/** A row that is no transaction. A balance line keeps its `balance` for the running-balance check. */
export interface RejectedRow {
  row: TableRow;
  reason: SkipReason;
  balance?: AmountCell;
}

const ZERO_AMOUNT: AmountCell = { digits: '0' };
const TRAILING_AMOUNT = /\d[.,]\d{2,3}$/;
const WORD_PLACEHOLDER = /^[a-z/]+$/i;
const CSV_DELIMITERS = /[,;|]/;

function isZeroAmount(amount: AmountCell | undefined): boolean {
  return amount !== undefined && !/[1-9]/.test(amount.digits);
}

/** Returns undefined for a heading or a footer. */
function explainUndatedRow(
  { cells }: TableRow,
  dateText: string,
  description: string,
  hasAmount: boolean,
): SkipReason | undefined {
  const text = joinCells(cells);
  if (!hasAmount) {
    const isSingleCell = cells.filter(isFilledCell).length === 1;
    const hasTransaction = hasDateAndAmount(
      isSingleCell ? text.split(CSV_DELIMITERS).filter((part) => !part.startsWith(' ')) : cells,
    );
    return hasTransaction && !isSummaryLabel(text) ? 'misaligned' : undefined;
  }
  if (!dateText && isAmbiguousSummaryLabel(description)) return 'unreadableDate';
  const isSummary = /^\d/.test(dateText) ? false : isSummaryLabel(text) || !/\p{L}/u.test(text);
  return parseStatus(dateText) ?? (isSummary ? 'summary' : 'unreadableDate');
}

/** Finds a second column of "DR" and "CR", which follows the balance and gives its sign. */
function findBalanceMarkIndex({ sampleRows }: Table, columns: readonly ColumnRole[]): number | undefined {
  const index = columns.indexOf('balance') + 1;
  if (!columns.includes('direction') || columns[index] !== 'ignored') return undefined;
  return sampleRows.every((cells) => parseDirectionMark(String(cells[index]))) ? index : undefined;
}

/** Returns a function that extracts the fields of one row, or undefined for a row without data. */
export function createRowReader(
  table: Table,
  columns: readonly ColumnRole[],
  { currency, sourceWallet }: { currency: string; sourceWallet: string },
): (row: TableRow) => RowFields | RejectedRow | undefined {
  const listIndexes = (predicate: (role: ColumnRole) => boolean): number[] =>
    columns.flatMap((role, index) => (predicate(role) ? [index] : []));
  const indexByRole = new Map(columns.map((role, index) => [role, index]));
  const amountIndexes = listIndexes(isAmountRole);
  const descriptionIndexes = listIndexes((role) => role === 'description');
  const fallbackIndexes = listIndexes(
    (role) => role === 'fallbackDescription' || role === 'note' || role === 'category',
  );
  const statusIndexes = listIndexes((role) => role === 'status');
  const dateIndexes = table.headers.flatMap((header, index) => (parseHeader(header)?.role === 'date' ? [index] : []));
  const headerCurrencies = table.headers.map(findHeaderCurrencies);
  const balanceMarkIndex = findBalanceMarkIndex(table, columns);

  const readingsByText = new Map<string, DateReadings | undefined>();

  function getCell({ cells }: TableRow, role: ColumnRole): Cell {
    const index = indexByRole.get(role);
    return index === undefined ? '' : (cells[index] ?? '');
  }

  function getText(row: TableRow, role: ColumnRole): string {
    const cell = getCell(row, role);
    return isBlankAmount(cell) ? '' : String(cell);
  }

  function getDescription({ cells }: TableRow): string {
    return (
      joinCells(descriptionIndexes.map((index) => cells[index])) ||
      joinCells(fallbackIndexes.map((index) => cells[index]).filter((cell) => !isBlankAmount(cell)))
    );
  }

  function getBalance(row: TableRow): AmountCell | undefined {
    const balance = parseAmountCell(getCell(row, 'balance'));
    if (!balance || balance.mark || balanceMarkIndex === undefined) return balance;
    return { ...balance, mark: parseDirectionMark(String(row.cells[balanceMarkIndex] ?? '')) };
  }

  function findExclusion(row: TableRow): SkipReason | undefined {
    if (isSkippedSection(row.section)) return row.section;
    if (sourceWallet && getRowWallet(row, columns) !== sourceWallet) return 'otherWallet';
    // A posting date may read "Pending".
    const wordedDateIndexes = dateIndexes.filter((index) => !/\d/.test(String(row.cells[index])));
    return [...statusIndexes, ...wordedDateIndexes]
      .map((index) => parseStatus(String(row.cells[index] ?? ''), table.headers[index]))
      .find(Boolean);
  }

  function lacksCells({ cells }: TableRow, description: string): boolean {
    if (cells.length >= columns.length) return false;
    const isDescriptionAnAmount = TRAILING_AMOUNT.test(description) && parseAmountCell(description) !== undefined;
    return isDescriptionAnAmount || amountIndexes.every((index) => index >= cells.length);
  }

  function explainMissingAmount({ cells }: TableRow, description: string): SkipReason {
    if (amountIndexes.some((index) => WORD_PLACEHOLDER.test(String(cells[index] ?? '')))) return 'unreadableAmount';
    return TRAILING_AMOUNT.test(description) ? 'misaligned' : 'noAmount';
  }

  function isInWalletCurrency(row: TableRow, amount: AmountCell, columnIndex: number): boolean {
    const currencyName = String(getCell(row, 'currency'));
    const rowCurrencies = currencyName ? (parseCurrencyName(currencyName) ?? []) : undefined;
    const statedCurrencies = rowCurrencies ?? headerCurrencies[columnIndex] ?? row.currencies;
    return (amount.currencies?.includes(currency) ?? true) && (statedCurrencies?.includes(currency) ?? true);
  }

  return (row) => {
    const dateText = String(getCell(row, 'date'));
    if (!readingsByText.has(dateText)) readingsByText.set(dateText, parseDateColumnCell(dateText));
    const dateReadings = readingsByText.get(dateText);
    const isPageDate = dateReadings && row.cells.length === 1 && table.doubtfulRowNumbers;
    if (isPageDate) return undefined;
    const description = getDescription(row);
    const balance = getBalance(row);
    const amounts = amountIndexes
      .filter((index) => !isBlankAmount(row.cells[index]))
      .map((index) => ({ index, amount: parseAmountCell(row.cells[index]) }))
      .filter(({ amount }) => !isZeroAmount(amount));

    const exclusion = findExclusion(row);
    const isTotalOfBothColumns = amounts.length > 1 && isSummaryLabel(description);
    if (isTotalOfBothColumns) return { row, reason: 'summary' };
    if (isBalanceLabel(description))
      return { row, reason: 'summary', balance: exclusion === 'otherWallet' ? undefined : balance };
    if (!dateReadings) {
      const reason = explainUndatedRow(
        row,
        dateText,
        description,
        amounts.some(({ amount }) => amount),
      );
      return reason && { row, reason: exclusion ?? reason };
    }
    if (exclusion) return { row, reason: exclusion };
    if (row.isMisaligned || lacksCells(row, description)) return { row, reason: 'misaligned' };

    const feeCell = getCell(row, 'fee');
    const fee = isBlankAmount(feeCell) ? ZERO_AMOUNT : parseAmountCell(feeCell);
    const hasFee = !isZeroAmount(fee);
    if (amounts.length === 0 && !hasFee) return { row, reason: explainMissingAmount(row, description), balance };
    const { index, amount } = amounts[0] ?? { index: columns.indexOf('fee'), amount: ZERO_AMOUNT };
    if (!amount || !fee || amounts.length > 1) return { row, reason: 'unreadableAmount' };
    if (!isInWalletCurrency(row, amount, index)) return { row, reason: 'otherCurrency' };

    const role = columns[index];
    const columnDirection = role === 'debit' || role === 'credit' ? role : undefined;
    const directionText = String(getCell(row, 'direction'));
    return {
      row,
      dateText,
      dateReadings,
      description,
      categoryName: getText(row, 'category'),
      note: getText(row, 'note'),
      amount,
      columnDirection,
      directionText,
      fee: hasFee ? fee : undefined,
      balance,
    };
  };
}
