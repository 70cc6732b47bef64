import { addDays, getInstant, getLocalDate, type DateRange, type Instant, type LocalDate } from '@safi/core/calendar';
import { isCreditWallet, planObservation } from '@safi/core/ledger';
import { runTask, scaleProgress, sumBy, type ProgressListener } from '@safi/core/primitives';
import type { AccountData, Direction, RecordChange, Wallet } from '@safi/core/records';

import {
  createImportTask,
  planImportRows,
  type ImportPlan,
  type ImportRowStatus,
} from '../statementRows/planImportRows';
import { planPrintedBill } from './cardBill/planPrintedBill';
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

/** A statement closes at the end of `date`. Today it closes now, though not before its rows at noon. */
function getClosingInstant({ ledger: { timeZone } }: AccountData, date: LocalDate, now: Instant): Instant {
  const dayEndAt = getInstant(addDays(date, 1), '00:00', timeZone) - 1;
  return Math.min(dayEndAt, Math.max(now, getInstant(date, '12:00', timeZone)));
}

function planClosingBalance(data: AccountData, preview: ImportPreview, now: Instant): RecordChange[] {
  const { target, plan, range, closingBalanceMinor } = preview;
  // A credit card's statement can print its available credit as the balance.
  if (closingBalanceMinor === undefined || !range || (closingBalanceMinor > 0 && isCreditWallet(data, target.wallet)))
    return [];
  const observedAt = getClosingInstant(data, range.endDate, now);
  const { importId, deferredChangeMinor } = plan;
  // The ledger applies the deferred rows after `observedAt`.
  const amountMinor = closingBalanceMinor - deferredChangeMinor;
  return [planObservation(data, { walletId: target.wallet.id, kind: 'statement', amountMinor, observedAt, importId })];
}

function planBill(data: AccountData, { bill, target, plan }: ImportPreview, now: Instant): RecordChange[] {
  if (!bill) return [];
  const closedAt = getClosingInstant(data, bill.statementDate, now);
  return [planPrintedBill(bill, { wallet: target.wallet, importId: plan.importId, closedAt })];
}

/** Matches the rows again when a text or an entry has arrived since the preview. */
export function planPreviewedImport(data: AccountData, preview: ImportPreview, now: Instant): RecordChange[] {
  const { target, plan, rows } = preview;
  const { changes } = data === target.data ? plan : planImportRows(data, target.wallet.id, rows, now);
  return [...changes, ...planClosingBalance(data, preview, now), ...planBill(data, preview, now)];
}
