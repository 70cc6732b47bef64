import type { LocalDate } from '@safi/core/calendar';
import { mapWithProgress, scaleProgress, type ProgressListener } from '@safi/core/primitives';

import { findPrintedBill } from './cardBill/findPrintedBill';
import { isCardStatementText } from './cells/labels';
import { decideDecimalSeparator } from './decisions/decideDecimalSeparator';
import { decideSourceWallet } from './decisions/decideSourceWallet';
import { resolveDates } from './decisions/resolveDates';
import { selectReading } from './decisions/selectReading';
import { MAX_STATEMENT_ROW_COUNT, StatementError } from './errors';
import { createRowReader, type RowFields } from './rows/createRowReader';
import { buildEntry, type Entry, type EntryStep } from './rows/entry';
import { fillRepeatedDates } from './rows/fillRepeatedDates';
import { findClosingBalance } from './rows/findClosingBalance';
import { joinWrappedRows } from './rows/joinWrappedRows';
import { findStatedBalances, listStatedTotals } from './rows/statedBalances';
import { verifyRows } from './rows/verifyRows';
import type { StatementSettings } from './settings';
import {
  indexRowWallets,
  joinCells,
  skipRow,
  type SkippedRow,
  type SkipReason,
  type Statement,
  type StatementContext,
  type StatementRow,
  type Table,
  type TableRow,
} from './statement';
import { mapColumns } from './table/mapColumns';

function listChronologies(entries: Entry[], dates: readonly (LocalDate | undefined)[]): Entry[][] {
  const [firstDate = '', lastDate = ''] = [dates.find(Boolean), dates.findLast(Boolean)];
  if (firstDate === lastDate) return [entries, entries.toReversed()];
  return [firstDate < lastDate ? entries : entries.toReversed()];
}

/** Lists the titles and the rows that are not transactions, in the order of the file. */
function listOtherLines(table: Table, rows: readonly TableRow[], transactions: readonly RowFields[]): string[] {
  const transactionRows = new Set(transactions.map(({ row }) => row));
  const otherRows = rows.filter((row) => !transactionRows.has(row));
  return [...table.surroundingText.split('\n'), ...otherRows.map(({ cells }) => joinCells(cells))];
}

function buildRow(
  { entry: { row, fields, writtenMinor }, changeMinor }: EntryStep,
  { date, skipReason, hasDirection }: { date?: LocalDate; skipReason?: SkipReason; hasDirection: boolean },
): StatementRow | SkippedRow {
  if (skipReason) return skipRow(row, skipReason);
  if (!date) return skipRow(row, 'unreadableDate');
  if (writtenMinor !== 0 && !hasDirection) return skipRow(row, 'unknownDirection');
  if (!changeMinor) return skipRow(row, 'noAmount');
  const { description = '', categoryName, note = '' } = fields ?? {};
  return {
    rowNumber: row.rowNumber,
    date,
    direction: changeMinor < 0 ? 'debit' : 'credit',
    amountMinor: Math.abs(changeMinor),
    description,
    categoryName: categoryName || undefined,
    note: description.includes(note) ? undefined : note,
  };
}

/** Reads the transactions of `table`. Rejects with `AmbiguityError` for what neither the file nor `settings` decides. */
export async function parseTable(
  table: Table,
  { wallet, today }: StatementContext,
  settings: StatementSettings,
  onProgress?: ProgressListener,
): Promise<Statement> {
  const { currency } = wallet;
  const columns = settings.columns ?? mapColumns(table, currency);
  const sourceWallet = settings.sourceWallet ?? decideSourceWallet(table, columns, wallet);

  const readRow = createRowReader(table, columns, { currency, sourceWallet });
  const tableRows = fillRepeatedDates(joinWrappedRows(table.rows, columns), columns);
  const readRows = (await mapWithProgress(tableRows, readRow, scaleProgress(onProgress, 0, 0.5))).filter(
    (row) => row !== undefined,
  );
  const transactions = readRows.filter((row): row is RowFields => !('reason' in row));
  if (transactions.length > MAX_STATEMENT_ROW_COUNT) throw new StatementError('tooManyRows');

  const getDate = resolveDates(transactions, table, settings, today);
  const amounts = [...transactions.map(({ amount }) => amount), ...readRows.map(({ balance }) => balance)].filter(
    (amount) => amount !== undefined,
  );
  const separator = decideDecimalSeparator(amounts, currency, settings.decimalSeparator);
  const entries = await mapWithProgress(
    readRows,
    (row) => buildEntry(row, currency, separator),
    scaleProgress(onProgress, 0.5, 1),
  );

  const dates = entries.map(({ fields }) => fields && getDate(fields));
  const hasCardTitle = isCardStatementText(table.surroundingText);
  const otherLines = listOtherLines(table, tableRows, transactions);
  const statedBalances = findStatedBalances(otherLines, currency, separator);
  const { doubtfulRowNumbers } = table;
  const { directions, isPositiveDebit, steps, balanceCheck, skippedSteps, isDebt } = selectReading(entries, {
    answer: settings.isPositiveDebit,
    chronologies: listChronologies(entries, dates),
    isCard: hasCardTitle || wallet.type === 'card',
    hasCardTitle,
    statedBalances,
    isInferred: doubtfulRowNumbers !== undefined,
  });
  const skipReasons = new Map(skippedSteps);
  const results = steps.map((step, index) =>
    buildRow(step, {
      date: dates[index],
      skipReason: step.entry.skipReason ?? skipReasons.get(step),
      hasDirection: directions.get(step.entry) !== undefined,
    }),
  );

  const rows = results.filter((row) => 'date' in row);
  const postedSteps = steps.filter((step) => !skipReasons.has(step));
  if ((rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '')) postedSteps.reverse();
  const fileBalanceMinor = table.closingBalance?.currency === currency ? table.closingBalance.amountMinor : undefined;
  const closingBalanceMinor =
    balanceCheck.status === 'matches' ? findClosingBalance(postedSteps, statedBalances, isDebt) : fileBalanceMinor;
  const lastRowDate = rows.reduce((lastDate, { date }) => (date > lastDate ? date : lastDate), '');
  const billContext = { currency, separator, lastRowDate, closingBalanceMinor };

  const skippedRows = results.filter((row) => 'reason' in row);
  const statedTotalMinors = doubtfulRowNumbers ? listStatedTotals(otherLines, currency, separator) : [];
  const evidence = { balanceCheck, postedSteps, statedBalances, statedTotalMinors, isDebt, doubtfulRowNumbers };
  const accountByRowNumber = settings.sourceWallet === '' ? indexRowWallets(table, columns) : undefined;

  return {
    ...verifyRows({ rows, skippedRows }, { ...evidence, accountByRowNumber }),
    balanceCheck,
    closingBalanceMinor,
    bill: wallet.type === 'card' && lastRowDate ? findPrintedBill(otherLines, billContext) : undefined,
    columns,
    isPositiveDebit,
  };
}
