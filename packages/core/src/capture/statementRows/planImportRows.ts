import { getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { findWallet, isCreditWallet } from '@safi/core/ledger';
import { mapInChunks, runTaskSync, sumBy, type Task } from '@safi/core/primitives';
import {
  deriveId,
  MAX_ALERT_LENGTH,
  type AccountData,
  type Capture,
  type Draft,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';

import { createBatch, listChanges, stageCapture, type Batch } from '../batch/batch';
import { isParsedCapture, listImportIds, type ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import { applyRowCategory } from './applyRowCategory';
import { matchFiles, type RowMatch } from './matchFiles';
import { listEdges, matchRows } from './matchRows';
import { parseStatementRow, type ImportRow } from './parseStatementRow';
import { listStoredRows, stageImportIds } from './storedRows';

/**
 * - `new` and `possibleDuplicate` rows go to the inbox.
 * - `imported`: an earlier import had the row.
 * - `matched`: the ledger has the payment from a text or a manual entry.
 */
export type ImportRowStatus = 'new' | 'possibleDuplicate' | 'imported' | 'matched';

export interface ImportPlan {
  importId: string;
  changes: RecordChange[];
  /** One per row, in the order of the rows. */
  rowStatuses: ImportRowStatus[];
  /** The signed total of the rows that an earlier import dated after this file's end. */
  deferredChangeMinor: number;
}

const ROW_CONFIDENCE = 0.95;
const DOUBTFUL_ROW_CONFIDENCE = 0.5;

/** Hashes a digest of the file, because hashing every row would take longer than the rest of the import. */
function deriveImportId(wallet: Wallet, rows: readonly ImportRow[]): string {
  const totalMinor = sumBy(rows, ({ amountMinor }) => amountMinor);
  return deriveId(wallet.id, rows.length, totalMinor, JSON.stringify([rows[0], rows.at(-1)]));
}

/** Returns noon. On the wallet's opening date it returns an earlier time: the opening balance includes that day's rows. */
function getRowInstant(date: LocalDate, wallet: Wallet, timeZone: string): Instant {
  const isOpeningDate = getLocalDate(wallet.openingBalanceAt, timeZone) === date;
  return getInstant(date, isOpeningDate ? '00:00' : '12:00', timeZone);
}

function createRowCaptures(
  data: AccountData,
  wallet: Wallet,
  rows: readonly ImportRow[],
  importId: string,
): Task<ParsedCapture[]> {
  const instantByDate = new Map<LocalDate, Instant>();
  const isCreditCard = isCreditWallet(data, wallet);
  function createRowCapture(row: ImportRow, rowIndex: number): ParsedCapture {
    const receivedAt = instantByDate.get(row.date) ?? getRowInstant(row.date, wallet, data.ledger.timeZone);
    instantByDate.set(row.date, receivedAt);
    return {
      id: `${importId}_${row.date}_${rowIndex}`,
      channel: 'import',
      rawText: row.description.trim().slice(0, MAX_ALERT_LENGTH) || row.date,
      sender: '',
      receivedAt,
      importId,
      walletId: wallet.id,
      parsed: applyRowCategory(data, parseStatementRow(row, wallet, isCreditCard), row),
      confidence: row.isDoubtful ? DOUBTFUL_ROW_CONFIDENCE : ROW_CONFIDENCE,
      state: 'pending',
      countsTowardQuota: false,
    };
  }
  return mapInChunks(rows, createRowCapture, [0, 0.5]);
}

/** Returns the rows that no earlier file lists. The earlier rows record that this import has them too. */
function removeImportedRows(batch: Batch, captures: ParsedCapture[], matches: RowMatch[]): ParsedCapture[] {
  const newRowsById = new Map(captures.map((capture) => [capture.id, capture]));
  for (const { row, original, verdict } of matches) {
    if (verdict === 'same') {
      stageImportIds(batch, original.id, [original, row].flatMap(listImportIds));
      newRowsById.delete(row.id);
    } else {
      newRowsById.set(row.id, { ...row, possibleOriginalId: original.id });
    }
  }
  return [...newRowsById.values()].filter(({ id }) => !isParsedCapture(batch.captures.findById(id)));
}

function sumDeferredChanges(matches: RowMatch[], endDate: LocalDate, timeZone: string): number {
  const endAt = getInstant(endDate, '23:59', timeZone);
  return sumBy(
    matches.filter(({ original, verdict }) => verdict === 'same' && original.receivedAt > endAt),
    ({ row: { parsed } }) => (parsed.direction === 'debit' ? -parsed.amountMinor : parsed.amountMinor),
  );
}

function getRowStatus(savedCapture: Draft<Capture> | undefined): ImportRowStatus {
  if (!savedCapture) return 'imported';
  if (savedCapture.state === 'posted') return 'matched';
  const { possibleOriginalId, confidence } = savedCapture;
  return possibleOriginalId !== undefined || confidence === UNSURE_CONFIDENCE ? 'possibleDuplicate' : 'new';
}

/** `planImportRows` as a task that can pause, for a long statement. */
export function* createImportTask(
  data: AccountData,
  walletId: string,
  rows: readonly ImportRow[],
  now: Instant,
): Task<ImportPlan> {
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is not a wallet of the ledger`);
  const batch = createBatch(data, now);
  const importId = deriveImportId(wallet, rows);
  const captures = yield* createRowCaptures(data, wallet, rows, importId);
  const storedRows = listStoredRows(data).filter((row) => row.walletId === walletId);
  const matches = yield* matchFiles(captures, storedRows, data.ledger.timeZone);
  const newCaptures = removeImportedRows(batch, captures, matches);
  yield* mapInChunks(newCaptures, (capture) => stageCapture(batch, capture), [0.6, 0.7]);
  const endDate = rows.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const edges = yield* mapInChunks(newCaptures, (capture) => listEdges(batch, capture, endDate), [0.7, 1]);
  matchRows(batch, edges.flat());
  const savedById = new Map(newCaptures.map(({ id }) => [id, batch.changedCaptures.get(id)]));
  const rowStatuses = captures.map(({ id }) => getRowStatus(savedById.get(id)));
  const deferredChangeMinor = matches.length > 0 ? sumDeferredChanges(matches, endDate, data.ledger.timeZone) : 0;
  return { importId, changes: listChanges(batch), rowStatuses, deferredChangeMinor };
}

/** Ingests the rows of one statement. They use no quota, and no row creates a transaction until the user accepts it. */
export function planImportRows(...parameters: Parameters<typeof createImportTask>): ImportPlan {
  return runTaskSync(createImportTask(...parameters));
}
