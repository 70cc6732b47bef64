import { getLocalDate, type DateRange, type Instant } from '@safi/core/calendar';
import { runTask, scaleProgress, sumBy, type ProgressListener } from '@safi/core/primitives';
import type { AccountData, Direction, RecordChange, Wallet } from '@safi/core/records';

import {
  createImportTask,
  planImportRows,
  type ImportPlan,
  type ImportRowStatus,
} from '../statementRows/planImportRows';
import { parseTable } from './parseTable';
import type { StatementSettings } from './settings';
import type { Statement, StatementRow, Table } from './statement';

interface ImportTarget {
  data: AccountData;
  wallet: Wallet;
  now: Instant;
}

export interface PreviewRow {
  row: StatementRow;
  status: ImportRowStatus;
}

export interface ImportPreview extends Statement {
  target: ImportTarget;
  plan: ImportPlan;
  /** The rows that go to the Review Inbox. */
  newRows: PreviewRow[];
  knownRows: PreviewRow[];
  /** The totals cover known rows too, so that the user can compare them with the statement's own. */
  debitMinor: number;
  creditMinor: number;
  /** Absent without rows. */
  range?: DateRange;
}

function sumRows(rows: readonly StatementRow[], direction: Direction): number {
  return sumBy(rows, (row) => (row.direction === direction ? row.amountMinor : 0));
}

/** Reads `table` and matches its rows with the ledger. Nothing is written. */
export async function previewImport(
  table: Table,
  target: ImportTarget,
  settings: StatementSettings,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { data, wallet, now } = target;
  const today = getLocalDate(now, data.ledger.timeZone);
  const statement = await parseTable(table, { wallet, today }, settings, scaleProgress(onProgress, 0, 0.4));
  const { rows } = statement;
  const plan = await runTask(createImportTask(data, wallet.id, rows, now), scaleProgress(onProgress, 0.4, 1));

  const previewRows = rows.map((row, index) => ({ row, status: plan.rowStatuses[index] ?? 'new' }));
  const isKnown = ({ status }: PreviewRow): boolean => status === 'imported' || status === 'matched';
  const [startDate, ...laterDates] = [...new Set(rows.map(({ date }) => date))].sort();
  return {
    ...statement,
    target,
    plan,
    newRows: previewRows.filter((row) => !isKnown(row)),
    knownRows: previewRows.filter(isKnown),
    debitMinor: sumRows(rows, 'debit'),
    creditMinor: sumRows(rows, 'credit'),
    range: startDate ? { startDate, endDate: laterDates.at(-1) ?? startDate } : undefined,
  };
}

/** Matches the rows again when a text or an entry has arrived since the preview. */
export function planPreviewedImport(
  data: AccountData,
  { target, plan, rows }: ImportPreview,
  now: Instant,
): RecordChange[] {
  return (data === target.data ? plan : planImportRows(data, target.wallet.id, rows, now)).changes;
}
