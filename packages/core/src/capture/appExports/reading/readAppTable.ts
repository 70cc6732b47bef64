import { getLocalDate, type LocalDate } from '@safi/core/calendar';
import { mapWithProgress, scaleProgress, sumBy, type ProgressListener } from '@safi/core/primitives';
import { MAX_SPLIT_COUNT } from '@safi/core/records';

import { resolveDates } from '../../statementFiles/decisions/resolveDates';
import { MAX_STATEMENT_ROW_COUNT, StatementError } from '../../statementFiles/errors';
import type { StatementSettings } from '../../statementFiles/settings';
import { skipRow, type SkippedRow, type SkipReason } from '../../statementFiles/statement';
import { SPLIT_SEPARATOR, type AppEntry, type AppExport, type EntryKind, type ExportContext } from '../appExport';
import type { AppTable } from '../findAppTable';
import { APP_LAYOUTS, type AppLayout } from '../layouts';
import { createAppRowReader, type AppRow } from './createAppRowReader';
import { createMoneyReader, type MoneyReader } from './createMoneyReader';
import { getEntryInstant } from './getEntryInstant';
import { pairTransfers } from './pairTransfers';

interface EntryContext {
  layout: AppLayout;
  money: MoneyReader;
  timeZone: string;
  /** The amounts have no signs, so a row without a known type has no direction. */
  isUnsigned: boolean;
}

/** A blank amount, or a transfer of nothing, has lost its figure, so the user is warned. */
function explainZeroAmount({ amount, outflow, unpaidAmount }: AppRow['cells'], kind: EntryKind): SkipReason {
  if (unpaidAmount !== undefined) return 'pending';
  return outflow === undefined && (amount === undefined || kind === 'transfer') ? 'unreadableAmount' : 'noAmount';
}

function buildEntry(
  { row, cells, timeText, kind = 'payment', direction }: AppRow,
  date: LocalDate | undefined,
  { layout, money, timeZone, isUnsigned }: EntryContext,
): AppEntry | SkippedRow {
  const currency = money.readCurrency(cells.currency);
  if (!date) return skipRow(row, 'unreadableDate');
  if (!currency) return skipRow(row, 'unknownCurrency');
  if (isUnsigned && !direction) return skipRow(row, 'unknownDirection');
  const writtenMinor = money.readMinor(cells.amount, currency);
  const outflowMinor = money.readMinor(cells.outflow, currency);
  const feeMinor = money.readMinor(cells.fee, currency);
  if (writtenMinor === undefined || outflowMinor === undefined || feeMinor === undefined)
    return skipRow(row, 'unreadableAmount');
  const isNegated = direction === 'debit' && (writtenMinor > 0 || layout.hasNegativeReversals);
  const amountMinor = (isNegated ? -writtenMinor : writtenMinor) - outflowMinor;
  if (amountMinor === 0 && kind !== 'opening') return skipRow(row, explainZeroAmount(cells, kind));

  const occurredAt = getEntryInstant(date, timeText, timeZone);
  const entry: AppEntry = {
    rowNumber: row.rowNumber,
    account: String(cells.account ?? ''),
    currency,
    date: getLocalDate(occurredAt, timeZone),
    occurredAt,
    kind,
    amountMinor,
    feeMinor: Math.abs(feeMinor) || undefined,
    title: String(cells.title ?? ''),
    note: String(cells.note ?? ''),
    category: String(cells.category ?? ''),
    subcategory: cells.subcategory?.toString(),
    otherAccount: cells.otherAccount?.toString(),
    original: money.readMoney(cells.originalAmount, cells.originalCurrency),
    converted: money.readMoney(cells.convertedAmount, cells.convertedCurrency ?? money.mainCurrency),
  };
  if (cells.splitAmounts) entry.parts = readParts(entry, String(cells.splitAmounts), money);
  return convertForeignEntry(entry, money);
}

/** Returns undefined unless `splitAmounts` has one amount per category, and they add up to the price. */
function readParts(entry: AppEntry, splitAmounts: string, money: MoneyReader): AppEntry[] | undefined {
  const price = entry.original ?? entry;
  const categories = entry.category.split(SPLIT_SEPARATOR);
  const amounts = splitAmounts.split(SPLIT_SEPARATOR).map((text) => money.readMinor(text, price.currency) ?? 0);
  const hasValidCount = amounts.length === categories.length && amounts.length > 1 && amounts.length <= MAX_SPLIT_COUNT;
  const isComplete =
    amounts.every((minor) => minor > 0) && sumBy(amounts, (minor) => minor) === Math.abs(price.amountMinor);
  if (!hasValidCount || !isComplete) return undefined;
  return amounts.map((minor, index) => ({
    ...entry,
    category: categories[index] ?? '',
    amountMinor: Math.sign(entry.amountMinor) * minor,
  }));
}

/** A row in a foreign currency changes an account in the app's main currency by its converted amount. */
function convertForeignEntry(entry: AppEntry, money: MoneyReader): AppEntry {
  const { account, currency, amountMinor, converted } = entry;
  if (!converted || converted.currency === currency || converted.currency !== money.findAccountCurrency(account))
    return entry;
  return {
    ...entry,
    currency: converted.currency,
    amountMinor: Math.sign(amountMinor) * converted.amountMinor,
    original: { amountMinor: Math.abs(amountMinor), currency },
  };
}

/** Returns both sides of a transfer that has only one row. */
function addOtherSide(entry: AppEntry, { cells }: AppRow, money: MoneyReader): AppEntry[] {
  const { kind, transferNumber, rowNumber, account, otherAccount } = entry;
  if (kind !== 'transfer' || transferNumber || !otherAccount || otherAccount === account) return [entry];
  const sent = { amountMinor: Math.abs(entry.amountMinor), currency: entry.currency };
  const otherCurrency = money.findAccountCurrency(otherAccount);
  const received =
    money.readMoney(cells.receivedAmount, cells.receivedCurrency ?? otherCurrency) ??
    [sent, entry.original, entry.converted].find((amount) => amount && amount.currency === otherCurrency) ??
    sent;
  const side = { ...entry, transferNumber: rowNumber };
  const amountMinor = -Math.sign(entry.amountMinor) * received.amountMinor;
  return [side, { ...side, account: otherAccount, otherAccount: account, currency: received.currency, amountMinor }];
}

/** Reads the export of a known app. Rejects with `AmbiguityError` for what neither the file nor `settings` decides. */
export async function readAppTable(
  table: AppTable,
  context: ExportContext,
  settings: StatementSettings,
  onProgress?: ProgressListener,
): Promise<AppExport> {
  const { appId, headers } = table;
  const layout = APP_LAYOUTS[appId];
  const readRows = await mapWithProgress(table.rows, createAppRowReader(table), scaleProgress(onProgress, 0, 0.5));
  const rows = readRows.filter((row) => 'cells' in row);
  if (rows.length === 0) throw new StatementError('noTable');
  if (rows.length > MAX_STATEMENT_ROW_COUNT) throw new StatementError('tooManyRows');

  const getDate = resolveDates(rows, { headers, sampleRows: [], surroundingText: '' }, settings, context.today);
  const decimalSeparator = settings.decimalSeparator ?? layout.decimalSeparator;
  const money = createMoneyReader(rows, headers, { ...context, decimalSeparator });
  const isUnsigned =
    layout.rules.some(({ direction }) => direction) && (layout.hasNegativeReversals ?? !money.hasNegativeAmount);
  const entryContext = { layout, money, timeZone: context.timeZone, isUnsigned };
  const results = await mapWithProgress(
    readRows,
    (row) => ('cells' in row ? buildEntry(row, getDate(row), entryContext) : row),
    scaleProgress(onProgress, 0.5, 1),
  );
  const singleRows = new Map(layout.hasSingleRowTransfers ? rows.map((row) => [row.row.rowNumber, row]) : []);
  const entries = pairTransfers(results.filter((result) => 'account' in result)).flatMap((entry) => {
    const row = singleRows.get(entry.rowNumber);
    return row ? addOtherSide(entry, row, money) : entry;
  });
  return {
    appId,
    entries,
    skippedRows: results.filter((result) => 'reason' in result),
    assumedCurrency: money.assumedCurrency,
    hasFullBalances: layout.hasFullBalances ?? false,
  };
}
