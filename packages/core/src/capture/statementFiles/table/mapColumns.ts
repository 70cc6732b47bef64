import { isCurrencyCode } from '@safi/core/money';

import { parseAmountCell } from '../cells/amountCell';
import { findHeaderCurrencies, parseCurrencyName } from '../cells/currencyNames';
import { parseDateCell, parseDateColumnCell } from '../cells/dateCell';
import { createEqualsMatcher, normalizeWords } from '../cells/phrases';
import { AmbiguityError } from '../errors';
import { COLUMN_ROLES, hasRequiredRoles, type ColumnRole } from '../settings';
import { joinCells, type Table } from '../statement';
import {
  ACCOUNT_RANK,
  BILLING_AMOUNT_RANK,
  CATEGORY_HEADERS,
  FOREIGN_AMOUNT_RANK,
  NET_AMOUNT_RANK,
  NOTE_HEADERS,
} from '../vocabulary/headers';
import {
  describeColumns,
  findDirectionColumn,
  findDirectionPhraseColumn,
  findTextColumn,
  isMajorityMatch,
  type Column,
} from './describeColumns';
import { inferAmountColumns, type AmountColumns } from './inferAmountColumns';

const TYPE_HEADER = /type|direction|نوع/i;
const MAX_ACCOUNT_COUNT = 8;

const equalsCategoryHeader = createEqualsMatcher(CATEGORY_HEADERS);
const equalsNoteHeader = createEqualsMatcher(NOTE_HEADERS);

export function isCategoryHeader(header: string): boolean {
  return equalsCategoryHeader(normalizeWords(header));
}

/** Returns the columns of `role` that share the lowest rank. */
function listBestColumns(columns: readonly Column[], role: ColumnRole): Column[] {
  const candidates = columns.filter((column) => column.role === role);
  const bestRank = Math.min(...candidates.map(({ rank = 1 }) => rank));
  return candidates.filter(({ rank }) => rank === bestRank);
}

function findDateColumn(columns: readonly Column[]): Column | undefined {
  const namedColumns = columns.filter(
    (column) => column.role === 'date' && isMajorityMatch(column, parseDateColumnCell),
  );
  return listBestColumns(namedColumns, 'date')[0] ?? columns.find((column) => isMajorityMatch(column, parseDateCell));
}

function findNamedAmountColumns(columns: readonly Column[], currency: string): AmountColumns | undefined {
  const numericColumns = columns.filter(({ values }) => values.length === 0 || values.some(parseAmountCell));
  function listCandidates(role: ColumnRole): Column[] {
    const candidates = numericColumns.filter(
      (column) => column.role === role && (role !== 'amount' || column.values.length > 0),
    );
    const inWalletCurrency = candidates.filter(({ header }) => findHeaderCurrencies(header)?.includes(currency));
    return listBestColumns(inWalletCurrency.length > 0 ? inWalletCurrency : candidates, role);
  }
  const [balance] = listCandidates('balance');
  const debits = listCandidates('debit');
  const credits = listCandidates('credit');
  const hasPair =
    debits.length === 1 && credits.length === 1 && [...debits, ...credits].some(({ values }) => values.length > 0);
  if (hasPair) return { debit: debits[0], credit: credits[0], balance };
  const amounts = listCandidates('amount');
  const hasUnpairedColumn = [...debits, ...credits].some(({ values }) => values.length > 0);
  return amounts.length === 1 && !hasUnpairedColumn ? { amount: amounts[0], balance } : undefined;
}

/** Returns the column that states the currency of the mapped amounts, and not that of a second, foreign amount. */
function findCurrencyColumn(columns: readonly Column[], { amount, debit }: AmountColumns): Column | undefined {
  const candidates = columns.filter((column) =>
    column.role
      ? column.role === 'currency'
      : !column.header && isMajorityMatch(column, (cell) => parseCurrencyName(String(cell))),
  );
  const mappedAmount = amount ?? debit;
  const getDistance = ({ index }: Column): number => Math.abs(index - (mappedAmount?.index ?? 0));
  const [column] = candidates.sort(
    (first, second) => (first.rank ?? 1) - (second.rank ?? 1) || getDistance(first) - getDistance(second),
  );
  const hasForeignAmount = columns.some(
    (other) =>
      other.role === 'amount' &&
      other !== amount &&
      other.values.some(parseAmountCell) &&
      (amount?.rank !== NET_AMOUNT_RANK || other.rank === FOREIGN_AMOUNT_RANK),
  );
  if (!column || candidates.length > 1 || column.rank === 1 || !hasForeignAmount) return column;
  if (findHeaderCurrencies(mappedAmount?.header ?? '')) return undefined;
  const followsMappedAmount = amount?.rank !== BILLING_AMOUNT_RANK && amount?.index === column.index - 1;
  return followsMappedAmount || new Set(column.values).size <= 1 ? column : undefined;
}

/** Under an unknown header, one currency code in every row is the currency of the account. */
function findConstantCurrencyColumn(columns: readonly Column[], { sampleRows }: Table): Column | undefined {
  const candidates = columns.filter(({ role, values }) => !role && isCurrencyCode(String(values[0])));
  const codes = new Set(candidates.flatMap(({ values }) => values));
  return codes.size === 1 ? candidates.find(({ values }) => values.length === sampleRows.length) : undefined;
}

/** Beside a second amount and without a fee column, "Net" may be the price before tax. */
function isAmbiguousNetAmount(columns: readonly Column[], { amount }: AmountColumns): boolean {
  if (amount?.rank !== NET_AMOUNT_RANK || columns.some(({ role }) => role === 'fee' || role === 'balance'))
    return false;
  return columns.some((other) => other !== amount && other.role === 'amount' && other.rank !== FOREIGN_AMOUNT_RANK);
}

/** An account column with blank cells or with many values names the other party. */
function findWalletColumn(columns: readonly Column[], { sampleRows }: Table): Column | undefined {
  return listBestColumns(columns, 'wallet').find(({ rank, values }) => {
    if (rank !== ACCOUNT_RANK) return true;
    const accountCount = new Set(values).size;
    return values.length === sampleRows.length && accountCount > 1 && accountCount <= MAX_ACCOUNT_COUNT;
  });
}

/** Joins only numbered columns such as "Description1" and "Description2". */
function listDescriptionColumns(columns: readonly Column[]): Column[] {
  const textColumns = columns.filter((column) => column.values.length > 0 && !isMajorityMatch(column, parseDateCell));
  const mainColumn = findTextColumn(listBestColumns(textColumns, 'description')) ?? findTextColumn(textColumns);
  const name = normalizeWords(mainColumn?.header ?? '');
  return textColumns.filter(
    (column) => column === mainColumn || (name !== '' && normalizeWords(column.header) === name),
  );
}

/** Gives each column a role from its header, checked against its values, or from its values alone. */
export function mapColumns(table: Table, currency: string): ColumnRole[] {
  const columns = describeColumns(table);
  const date = findDateColumn(columns);
  const otherColumns = columns.filter((column) => column !== date);
  const namedLayout = findNamedAmountColumns(otherColumns, currency);
  const { layout, isCertain } = namedLayout
    ? { layout: namedLayout, isCertain: !isAmbiguousNetAmount(otherColumns, namedLayout) }
    : inferAmountColumns(table, otherColumns, currency);

  // Descriptions such as "Deposit" and "Fee" look like directions.
  const mainDescription = findTextColumn(listBestColumns(otherColumns, 'description'));
  const typeColumns = otherColumns.filter(({ header }) => TYPE_HEADER.test(header));
  const direction =
    findDirectionColumn(otherColumns.filter((column) => column !== mainDescription || typeColumns.includes(column))) ??
    (layout.amount && !layout.balance ? findDirectionPhraseColumn(typeColumns, layout.amount) : undefined);
  const columnByRole: Partial<Record<ColumnRole, Column>> = {
    date,
    ...layout,
    direction: layout.amount && direction,
    fee: layout.amount?.rank === NET_AMOUNT_RANK ? undefined : listBestColumns(columns, 'fee')[0],
    currency: findCurrencyColumn(otherColumns, layout) ?? findConstantCurrencyColumn(otherColumns, table),
    wallet: findWalletColumn(columns, table),
  };
  const findRole = (column: Column): ColumnRole | undefined =>
    COLUMN_ROLES.find((role) => columnByRole[role]?.index === column.index) ??
    (column.role === 'status' ? 'status' : undefined);
  const descriptionColumns = listDescriptionColumns(columns.filter((column) => !findRole(column)));
  const remainingColumns = columns.filter((column) => !findRole(column) && !descriptionColumns.includes(column));
  columnByRole.category = remainingColumns.find(({ header }) => isCategoryHeader(header));
  columnByRole.note = remainingColumns.find(({ header }) => equalsNoteHeader(normalizeWords(header)));
  const roles = columns.map((column): ColumnRole => {
    if (descriptionColumns.includes(column)) return 'description';
    return findRole(column) ?? (column.role === 'description' ? 'fallbackDescription' : 'ignored');
  });

  if (isCertain && hasRequiredRoles(roles)) return roles;
  const options = [{ answer: { columns: roles }, reading: roles.join(',') }];
  throw new AmbiguityError({ setting: 'columns', example: joinCells(table.sampleRows[0] ?? [], ' · '), options });
}
