import { getSignedMinor, parseAmountCell } from '../cells/amountCell';
import { parseDateCell } from '../cells/dateCell';
import { compareBalances } from '../rows/runningBalance';
import type { Table } from '../statement';
import { isMajorityMatch, type Column } from './describeColumns';

export type AmountColumns<Value = Column> = Partial<Record<'amount' | 'debit' | 'credit' | 'balance', Value>>;

interface NumericColumn extends Column {
  /** One per inspected row. */
  minorValues: (number | undefined)[];
}

const INSPECTED_ROW_COUNT = 100;
const MAX_NUMERIC_COLUMN_COUNT = 6;

function listNumericColumns(table: Table, columns: readonly Column[], currency: string): NumericColumn[] {
  const rows = table.rows.slice(0, INSPECTED_ROW_COUNT).filter(({ cells }) => cells.some(parseDateCell));
  return columns
    .filter(
      (column) =>
        column.role !== 'ignored' &&
        column.role !== 'wallet' &&
        isMajorityMatch(column, parseAmountCell) &&
        !isMajorityMatch(column, parseDateCell),
    )
    .slice(0, MAX_NUMERIC_COLUMN_COUNT)
    .map((column) => {
      const amounts = rows.map(({ cells }) => parseAmountCell(cells[column.index]));
      return { ...column, minorValues: amounts.map((amount) => amount && getSignedMinor(amount, currency)) };
    });
}

/** A column of unsigned integers may hold cheque, account or reference numbers. */
function hasMoneyFormat({ values }: Column): boolean {
  return values.some((cell) => /\D/.test(String(cell)));
}

function countAmounts({ minorValues }: NumericColumn): number {
  return minorValues.filter(Boolean).length;
}

/** Lists the ordered pairs of columns that never both hold an amount in one row. */
function listExclusivePairs(columns: readonly NumericColumn[]): { debit: NumericColumn; credit: NumericColumn }[] {
  return columns.flatMap((debit) =>
    columns
      .filter(
        (credit) => credit !== debit && debit.minorValues.every((value, index) => !value || !credit.minorValues[index]),
      )
      .map((credit) => ({ debit, credit })),
  );
}

/** Returns the count of balances that `layout` explains, less the count of those that it contradicts. */
function scoreLayout({ amount, debit, credit, balance }: AmountColumns<NumericColumn>): number {
  const steps = (balance?.minorValues ?? []).map((balanceMinor, index) => ({
    rowNumber: index,
    balanceMinor,
    changeMinor: ((amount ?? credit)?.minorValues[index] ?? 0) - Math.abs(debit?.minorValues[index] ?? 0),
  }));
  const { matchCount, mismatchedRowNumbers } = compareBalances(steps);
  return steps.some(({ changeMinor }) => changeMinor !== 0) ? matchCount - mismatchedRowNumbers.length : 0;
}

function findBalancedLayout(columns: readonly NumericColumn[]): AmountColumns | undefined {
  const layouts = columns.flatMap((balance) => {
    const others = columns.filter((column) => column !== balance);
    // Half of a debit and credit pair can fit the balances by skipping the rows of the other half.
    const moneyPairs = listExclusivePairs(others.filter(hasMoneyFormat).filter(countAmounts));
    const unpairedColumns = others.filter((column) => !moneyPairs.some(({ debit }) => debit === column));
    return [...listExclusivePairs(others), ...unpairedColumns.map((amount) => ({ amount }))].map((layout) => ({
      ...layout,
      balance,
    }));
  });
  return layouts
    .filter((layout) => scoreLayout(layout) > 0)
    .sort((first, second) => scoreLayout(second) - scoreLayout(first))[0];
}

/** A lone "Inflow" column with negative amounts holds both directions. */
function selectLoneRole({ role, minorValues }: NumericColumn): keyof AmountColumns {
  const hasNegative = minorValues.some((value = 0) => value < 0);
  return role === 'debit' || (role === 'credit' && !hasNegative) ? role : 'amount';
}

/** Finds the amount columns from their values, for a table whose header does not name them. */
export function inferAmountColumns(
  table: Table,
  columns: readonly Column[],
  currency: string,
): { layout: AmountColumns; isCertain: boolean } {
  const numericColumns = listNumericColumns(table, columns, currency);
  const balancedLayout = findBalancedLayout(numericColumns);
  if (balancedLayout) return { layout: balancedLayout, isCertain: true };

  const balance = numericColumns.find(({ role }) => role === 'balance');
  const otherColumns = numericColumns.filter((column) => column !== balance);
  const pairs = listExclusivePairs(otherColumns.filter(countAmounts));
  const pair = pairs.find(({ debit, credit }) => hasMoneyFormat(debit) && hasMoneyFormat(credit)) ?? pairs[0];
  if (pair) {
    // Banks put money out first, and most rows are money out.
    const isCertain = pair.debit.role !== 'credit' && countAmounts(pair.debit) > countAmounts(pair.credit);
    return { layout: { ...pair, balance }, isCertain };
  }
  const candidates = otherColumns.some(hasMoneyFormat) ? otherColumns.filter(hasMoneyFormat) : otherColumns;
  const [column] = candidates;
  const role = column ? selectLoneRole(column) : 'amount';
  return { layout: { [role]: column, balance }, isCertain: candidates.length === 1 };
}
