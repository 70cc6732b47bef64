import { AmbiguityError } from '../errors';
import type { ColumnRole } from '../settings';
import type { Table } from '../statement';

/** Returns the wallet to read from an export of several wallets, or the empty string to read every row. */
export function decideSourceWallet(table: Table, columns: readonly ColumnRole[], walletName: string): string {
  const columnIndex = columns.indexOf('wallet');
  const names = new Set(table.rows.map(({ cells }) => String(cells[columnIndex] ?? '')).filter(Boolean));
  if (names.size <= 1) return '';
  if (names.has(walletName)) return walletName;
  const options = [...names, ''].map((name) => ({ answer: { sourceWallet: name }, reading: name }));
  throw new AmbiguityError({ setting: 'sourceWallet', example: '', options });
}
