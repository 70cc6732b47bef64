import { getInstant } from '@safi/core/calendar';
import { groupBy, memoizeByText, scaleProgress, type ProgressListener } from '@safi/core/primitives';
import { findCategoryIdByName } from '@safi/core/reference';

import { parseAmountCell } from '../../statementFiles/cells/amountCell';
import { findHeaderCurrencies, parseCurrencyName } from '../../statementFiles/cells/currencyNames';
import { MAX_STATEMENT_ROW_COUNT, StatementError } from '../../statementFiles/errors';
import { parseTable } from '../../statementFiles/parseTable';
import { isAmountRole, type ColumnRole, type StatementSettings } from '../../statementFiles/settings';
import { indexRowWallets, type SkippedRow, type StatementRow, type Table } from '../../statementFiles/statement';
import { isCategoryHeader, mapColumns } from '../../statementFiles/table/mapColumns';
import { parseHeader } from '../../statementFiles/table/rowKinds';
import { selectCurrency, type AppEntry, type AppExport, type EntryKind, type ExportContext } from '../appExport';
import { pairTransfers } from './pairTransfers';

const TRANSFER_WORD = /transfer|virement|تحويل/i;
const BUILT_IN_ONLY = { categories: [] };
/** Money in under "Gifts", "Rent" or "Fees" may be income. Under any other spending category it is a refund. */
const TWO_WAY_CATEGORY_IDS = ['gifts', 'housing', 'fees', 'other'];

/** Unlike in a statement, an account column never names the other party, and a category is never the description. */
function mapHistoryColumns(table: Table, currency: string): ColumnRole[] {
  const columns = mapColumns(table, currency);
  const accountIndex = columns.includes('wallet')
    ? -1
    : table.headers.findIndex((header) => parseHeader(header)?.role === 'wallet');
  const categoryIndex = columns.includes('category') ? -1 : table.headers.findIndex(isCategoryHeader);
  if (accountIndex >= 0) columns[accountIndex] = 'wallet';
  if (categoryIndex >= 0 && columns[categoryIndex] !== 'direction') columns[categoryIndex] = 'category';
  return columns;
}

function findAmountCurrencies(
  { headers, sampleRows }: Table,
  columns: readonly ColumnRole[],
): readonly string[] | undefined {
  const index = columns.findIndex(isAmountRole);
  return (
    findHeaderCurrencies(headers[index] ?? '') ??
    sampleRows.map((cells) => parseAmountCell(cells[index])?.currencies).find(Boolean)
  );
}

function classifyRow({ direction, description, categoryName = '' }: StatementRow): EntryKind {
  if (TRANSFER_WORD.test(categoryName || description)) return 'possibleTransfer';
  const categoryId = direction === 'credit' && findCategoryIdByName(BUILT_IN_ONLY, categoryName, 'expense');
  return categoryId && !TWO_WAY_CATEGORY_IDS.includes(categoryId) ? 'purchase' : 'payment';
}

function buildEntry(row: StatementRow, account: string, currency: string, timeZone: string): AppEntry {
  const { rowNumber, date, direction, amountMinor, description, note = '', categoryName = '' } = row;
  return {
    rowNumber,
    account,
    currency,
    date,
    occurredAt: getInstant(date, '12:00', timeZone),
    kind: classifyRow(row),
    amountMinor: direction === 'debit' ? -amountMinor : amountMinor,
    title: description,
    note,
    category: categoryName,
    isDoubtful: row.isDoubtful,
  };
}

/** Reads every account and currency of a file from no known app, by the roles of its columns. */
export async function readTableByRoles(
  table: Table,
  context: ExportContext,
  settings: StatementSettings,
  onProgress?: ProgressListener,
): Promise<AppExport> {
  const { ledgerCurrency, timeZone, today } = context;
  const columns = settings.columns ?? mapHistoryColumns(table, ledgerCurrency);
  const defaultCurrency =
    context.currency ?? selectCurrency(findAmountCurrencies(table, columns), ledgerCurrency) ?? ledgerCurrency;
  const currencyIndex = columns.indexOf('currency');
  const readCurrency = memoizeByText(
    (name) => selectCurrency(parseCurrencyName(name), ledgerCurrency) ?? defaultCurrency,
  );
  const currencyGroups = [...groupBy(table.rows, ({ cells }) => readCurrency(String(cells[currencyIndex] ?? '')))];
  // The largest group has the most evidence, so its sign convention applies to the others.
  currencyGroups.sort((first, second) => second[1].length - first[1].length);
  const accountByRowNumber = indexRowWallets(table, columns);

  let { isPositiveDebit } = settings;
  let entries: AppEntry[] = [];
  let skippedRows: SkippedRow[] = [];
  for (const [index, [currency, rows]] of currencyGroups.entries()) {
    const statement = await parseTable(
      { ...table, rows },
      { wallet: { name: '', type: 'bank', currency }, today },
      { ...settings, columns, isPositiveDebit, sourceWallet: '' },
      scaleProgress(onProgress, index / currencyGroups.length, (index + 1) / currencyGroups.length),
    );
    isPositiveDebit ??= statement.isPositiveDebit;
    entries = entries.concat(
      statement.rows.map((row) => buildEntry(row, accountByRowNumber.get(row.rowNumber) ?? '', currency, timeZone)),
    );
    skippedRows = skippedRows.concat(statement.skippedRows);
  }
  if (entries.length > MAX_STATEMENT_ROW_COUNT) throw new StatementError('tooManyRows');
  return {
    columns,
    isPositiveDebit,
    entries: pairTransfers(entries),
    skippedRows: skippedRows.map((row) =>
      row.reason === 'otherCurrency' ? { ...row, reason: 'unknownCurrency' } : row,
    ),
    assumedCurrency: currencyIndex < 0 ? defaultCurrency : undefined,
    hasFullBalances: false,
  };
}
