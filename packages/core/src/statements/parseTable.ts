import type { LocalDate } from '../calendar';
import { mapWithProgress, scaleProgress, type ProgressListener } from '../progress';
import { isCardStatementText } from './cells/labels';
import { decideDecimalSeparator } from './decisions/decideDecimalSeparator';
import { decideDirections } from './decisions/decideDirections';
import { decideSourceWallet } from './decisions/decideSourceWallet';
import { resolveDates } from './decisions/resolveDates';
import type { DirectionByEntry } from './decisions/statedDirections';

import { MAX_STATEMENT_ROW_COUNT, StatementError } from './errors';
import { createRowReader, type RowFields } from './rows/createRowReader';
import { buildBalanceStep, buildEntry, type Entry } from './rows/entry';
import { joinWrappedRows } from './rows/joinWrappedRows';
import { checkRunningBalance, compareBalances, type BalanceStep } from './rows/runningBalance';
import type { StatementSettings } from './settings';
import {
  skipRow,
  type SkippedRow,
  type Statement,
  type StatementContext,
  type StatementRow,
  type Table,
} from './statement';
import { mapColumns } from './table/mapColumns';

function listChronologies(entries: Entry[], dates: readonly (LocalDate | undefined)[]): Entry[][] {
  const [firstDate = '', lastDate = ''] = [dates.find(Boolean), dates.findLast(Boolean)];
  if (firstDate === lastDate) return [entries, entries.toReversed()];
  return [firstDate < lastDate ? entries : entries.toReversed()];
}

/** Returns one step per entry. A fee is charged on top of the amount, unless the running balance shows that it is included. */
function listBalanceSteps(entries: readonly Entry[], directions: DirectionByEntry): BalanceStep[] {
  const steps = entries.map((entry) => buildBalanceStep(entry, directions.get(entry), true));
  if (entries.every(({ feeMinor }) => feeMinor === 0)) return steps;
  const stepsWithoutFees = entries.map((entry) => buildBalanceStep(entry, directions.get(entry), false));
  return compareBalances(stepsWithoutFees).matchCount > compareBalances(steps).matchCount ? stepsWithoutFees : steps;
}

function buildRow(
  { row, fields, skipReason, writtenMinor }: Entry,
  { date, changeMinor, hasDirection }: { date?: LocalDate; changeMinor?: number; hasDirection: boolean },
): StatementRow | SkippedRow {
  if (skipReason) return skipRow(row, skipReason);
  if (!date) return skipRow(row, 'unreadableDate');
  if (writtenMinor !== 0 && !hasDirection) return skipRow(row, 'unknownDirection');
  if (!changeMinor) return skipRow(row, 'noAmount');
  return {
    rowNumber: row.rowNumber,
    date,
    direction: changeMinor < 0 ? 'debit' : 'credit',
    amountMinor: Math.abs(changeMinor),
    description: fields?.description ?? '',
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
  const sourceWallet = columns.includes('wallet')
    ? (settings.sourceWallet ?? decideSourceWallet(table, columns, wallet.name))
    : '';

  const readRow = createRowReader(table, columns, { currency, sourceWallet });
  const tableRows = joinWrappedRows(table.rows, columns);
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
  const isCard = hasCardTitle || wallet.type === 'card';
  const { directions, isPositiveDebit } = decideDirections(entries, {
    answer: settings.isPositiveDebit,
    chronologies: listChronologies(entries, dates),
    isCard,
    hasCardTitle,
  });
  const steps = listBalanceSteps(entries, directions);
  const results = entries.map((entry, index) =>
    buildRow(entry, {
      date: dates[index],
      changeMinor: steps[index]?.changeMinor,
      hasDirection: directions.get(entry) !== undefined,
    }),
  );

  return {
    rows: results.filter((row) => 'date' in row),
    skippedRows: results.filter((row) => 'reason' in row),
    balanceCheck: checkRunningBalance(steps, isCard),
    columns,
    isPositiveDebit,
  };
}
