import { AmbiguityError } from '../errors';
import type { ColumnRole } from '../settings';
import { getRowWallet, isSkippedSection, type StatementContext, type Table } from '../statement';
import { hasDateAndAmount } from '../table/rowKinds';

/** Returns the wallet or account to read from a file with several, or the empty string to read every row. */
export function decideSourceWallet(
  table: Table,
  columns: readonly ColumnRole[],
  wallet: StatementContext['wallet'],
): string {
  const names = new Set<string>();
  for (const row of table.rows) {
    const name = getRowWallet(row, columns);
    if (!name || names.has(name) || isSkippedSection(row.section)) continue;
    if (hasDateAndAmount(row.cells) && (row.currencies?.includes(wallet.currency) ?? true)) names.add(name);
  }
  if (names.size <= 1) return '';
  if (names.has(wallet.name)) return wallet.name;
  const options = [...names, ''].map((name) => ({ answer: { sourceWallet: name }, reading: name }));
  throw new AmbiguityError({ setting: 'sourceWallet', example: '', options });
}
