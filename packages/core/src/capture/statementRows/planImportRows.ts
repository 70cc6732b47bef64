import { getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import { groupBy, mapInChunks, runTaskSync, sumBy, type Task } from '@safi/core/primitives';
import {
  deriveId,
  MAX_ALERT_LENGTH,
  type AccountData,
  type Capture,
  type Draft,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';

import { createBatch, listChanges, stageCapture } from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import { unpostCapture } from '../posting/unpostCapture';
import { applyRowCategory } from './applyRowCategory';
import { listEdges, matchRows } from './matchRows';
import { parseStatementRow, type ImportRow } from './parseStatementRow';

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
      parsed: applyRowCategory(data, parseStatementRow(row, wallet), row),
      confidence: row.isDoubtful ? DOUBTFUL_ROW_CONFIDENCE : ROW_CONFIDENCE,
      state: 'pending',
      countsTowardQuota: false,
    };
  }
  return mapInChunks(rows, createRowCapture, [0, 0.5]);
}

function listImportedRows(data: AccountData, predicate: (capture: Capture) => boolean): Capture[] {
  return data.captures.flatMap(({ records }) =>
    records.filter((capture) => capture.channel === 'import' && predicate(capture)),
  );
}

/** Each stored row accounts for one equal row of the file, so equal rows within one file all stay. */
function* removeImportedRows(data: AccountData, wallet: Wallet, captures: ParsedCapture[]): Task<ParsedCapture[]> {
  const storedRows = listImportedRows(data, ({ walletId }) => walletId === wallet.id);
  if (storedRows.length === 0) return captures;
  const getRowKey = ({ receivedAt, parsed, rawText }: Draft<Capture>): string =>
    [getLocalDate(receivedAt, data.ledger.timeZone), parsed?.direction, parsed?.amountMinor, rawText].join('\n');
  const storedKeys = groupBy(yield* mapInChunks(storedRows, getRowKey, [0.5, 0.55]), (key) => key);
  const keys = yield* mapInChunks(captures, getRowKey, [0.55, 0.6]);
  return captures.filter((_, index) => storedKeys.get(keys[index] ?? '')?.pop() === undefined);
}

function getRowStatus(savedCapture: Draft<Capture> | undefined): ImportRowStatus {
  if (!savedCapture) return 'imported';
  if (savedCapture.state === 'posted') return 'matched';
  return savedCapture.confidence === UNSURE_CONFIDENCE ? 'possibleDuplicate' : 'new';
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
  const newCaptures = (yield* removeImportedRows(data, wallet, captures)).filter(
    ({ id }) => !isParsedCapture(batch.captures.findById(id)),
  );
  yield* mapInChunks(newCaptures, (capture) => stageCapture(batch, capture), [0.6, 0.7]);
  const edges = yield* mapInChunks(newCaptures, (capture) => listEdges(batch, capture), [0.7, 1]);
  matchRows(batch, edges.flat());
  const rowStatuses = captures.map(({ id }) => getRowStatus(batch.changedCaptures.get(id)));
  return { importId, changes: listChanges(batch), rowStatuses };
}

/** Ingests the rows of one statement. They use no quota, and no row creates a transaction until the user accepts it. */
export function planImportRows(...parameters: Parameters<typeof createImportTask>): ImportPlan {
  return runTaskSync(createImportTask(...parameters));
}

/** Removes the rows, balance and bill of one import, and the rows' transactions. The file can then be imported again. */
export function planUndoImport(data: AccountData, importId: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  for (const { id } of listImportedRows(data, (capture) => capture.importId === importId)) {
    const capture = batch.captures.findById(id);
    if (!capture) continue;
    if (isParsedCapture(capture) && capture.state === 'posted') unpostCapture(batch, capture);
    stageCapture(batch, { ...capture, state: 'discarded', deleted: true });
  }
  const observationChanges = data.observations
    .filter((observation) => observation.importId === importId)
    .map((observation): RecordChange => ({ collection: 'observations', record: { ...observation, deleted: true } }));
  return [...listChanges(batch), ...observationChanges];
}
