import { hasPro } from '@safi/core/account';
import { DAY_MS, type Instant, type Month } from '@safi/core/calendar';
import { getOccurredAt } from '@safi/core/ledger';
import {
  applyChange,
  GENERATED_UPDATED_AT,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type CollectionName,
  type Direction,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { countQuotaUsage, FREE_CAPTURE_LIMIT, getCalendarMonth, getQuotaMonth } from '../quota';
import { markSenderTrust } from '../trust/markSenderTrust';
import {
  getMergedCaptureKey,
  getSideKey,
  listCaptureAmounts,
  listCaptureKeys,
  listTextKeys,
  listTransactionKeys,
} from './indexKeys';
import { createRecordIndex, getRangeAround, type RecordIndex } from './recordIndex';

/** The collections whose staged changes later steps read through `batch.data`. */
const READ_COLLECTIONS = ['wallets', 'rates', 'senderFormats', 'senderDecisions', 'matchAnswers'] as const;

/** A text can be pasted long after the phone captured it. */
export const MAX_COPY_DELAY_MS = 90 * DAY_MS;

/** The working state of one planner call. Each step sees the changes of the steps before it. */
export interface Batch {
  /** Has the batch's wallets, rates and rules. Read captures and transactions through the indexes. */
  data: AccountData;
  readonly now: Instant;
  readonly month: Month;
  /** By time of arrival. */
  readonly captures: RecordIndex<Draft<Capture>>;
  /** The captures other than statement rows, by the time that they state. */
  readonly texts: RecordIndex<Draft<Capture>>;
  readonly transactions: RecordIndex<Draft<Transaction>>;
  /** The change that the batch makes to the quota usage of `month`. */
  quotaUsageDelta: number;
  readonly changedCaptures: Map<string, Draft<Capture>>;
  readonly otherChanges: RecordChange[];
  /** The versions that bring back a record with a derived id after a join, a merge or an undo deleted it. */
  readonly restoredRecords: Set<object>;
}

const getEarliestStatedAt = memoizeByPartition(({ records }: MonthPartition<Draft<Capture>>, timeZone: string) =>
  records.reduce((earliestAt, capture) => Math.min(earliestAt, getOccurredAt(capture, timeZone)), Infinity),
);

function createTextIndex({ captures, ledger: { timeZone } }: AccountData): RecordIndex<Draft<Capture>> {
  return createRecordIndex<Draft<Capture>>(
    captures,
    (capture) => getOccurredAt(capture, timeZone),
    listTextKeys,
    (partition, { startAt, endAt }) =>
      (partition.records[0]?.receivedAt ?? -Infinity) >= startAt && getEarliestStatedAt(partition, timeZone) <= endAt,
  );
}

export function createBatch(data: AccountData, now: Instant): Batch {
  return {
    data,
    now,
    month: getCalendarMonth(now, data.ledger.timeZone),
    captures: createRecordIndex<Draft<Capture>>(data.captures, ({ receivedAt }) => receivedAt, listCaptureKeys),
    texts: createTextIndex(data),
    transactions: createRecordIndex<Draft<Transaction>>(
      data.transactions,
      ({ occurredAt }) => occurredAt,
      listTransactionKeys,
    ),
    quotaUsageDelta: 0,
    changedCaptures: new Map(),
    otherChanges: [],
    restoredRecords: new Set(),
  };
}

export function stageCapture(batch: Batch, draft: Draft<Capture>): void {
  const capture = markSenderTrust(batch.data, draft);
  const { timeZone } = batch.data.ledger;
  if (getQuotaMonth(batch.captures.findById(capture.id), timeZone) === batch.month) batch.quotaUsageDelta -= 1;
  if (getQuotaMonth(capture, timeZone) === batch.month) batch.quotaUsageDelta += 1;
  batch.captures.putRecord(capture);
  batch.texts.putRecord(capture);
  batch.changedCaptures.set(capture.id, capture);
}

/**
 * Every version is a change of its own, and each raises a generated `updatedAt` by 1. A paired transaction therefore
 * outranks the unpaired version from a device that has seen only one text.
 */
export function stageTransaction(batch: Batch, transaction: Draft<Transaction>): void {
  if (transaction.captureId !== undefined && batch.transactions.findById(transaction.id)?.deleted)
    batch.restoredRecords.add(transaction);
  batch.transactions.putRecord(transaction);
  batch.otherChanges.push({ collection: 'transactions', record: transaction });
}

function isReadCollection(collection: CollectionName): collection is (typeof READ_COLLECTIONS)[number] {
  return READ_COLLECTIONS.some((name) => name === collection);
}

/** Adds changes to collections other than captures and transactions. */
export function addChanges(batch: Batch, changes: readonly RecordChange[]): void {
  for (const change of changes) {
    batch.otherChanges.push(change);
    const { collection } = change;
    if (!isReadCollection(collection)) continue;
    const author = { userId: batch.data.profile.id, deviceId: 'batch', now: batch.now };
    const otherRecords = batch.data[collection].filter(({ id }) => id !== change.record.id);
    const addedRecords = change.record.deleted ? [] : [applyChange(change, undefined, author)?.record];
    batch.data = { ...batch.data, [collection]: [...otherRecords, ...addedRecords] };
  }
}

export function listChanges(batch: Batch): RecordChange[] {
  const captures = [...batch.changedCaptures.values()];
  return [...batch.otherChanges, ...captures.map((record): RecordChange => ({ collection: 'captures', record }))];
}

/** A generated change never restores a record, so a restoration gets the same `updatedAt` without that flag. */
export function listGeneratedChanges(batch: Batch): RecordChange[] {
  return listChanges(batch).map((change) =>
    batch.restoredRecords.has(change.record)
      ? { ...change, updatedAt: GENERATED_UPDATED_AT }
      : { ...change, isGenerated: true },
  );
}

export function hasRemainingQuota({ data, now, month, quotaUsageDelta }: Batch): boolean {
  return hasPro(data, now) || countQuotaUsage(data, month) + quotaUsageDelta < FREE_CAPTURE_LIMIT;
}

export function findLiveTransaction(batch: Batch, transactionId: string | undefined): Draft<Transaction> | undefined {
  const transaction = batch.transactions.findById(transactionId);
  return transaction?.deleted ? undefined : transaction;
}

/** Returns the batch's version of a capture while it is still pending. */
export function findPendingCapture(batch: Batch, captureId: string): ParsedCapture | undefined {
  const capture = batch.captures.findById(captureId);
  return isParsedCapture(capture) && capture.state === 'pending' ? capture : undefined;
}

export function getStatedAt({ data }: Batch, capture: Draft<Capture>): Instant {
  return getOccurredAt(capture, data.ledger.timeZone);
}

/** Returns the nearest other pending captures that state an amount of `capture` in one of `directions`. */
export function listEqualPendingCaptures(
  batch: Batch,
  capture: Draft<Capture>,
  toleranceMs: number,
  directions: readonly Direction[] = ['debit', 'credit'],
): ParsedCapture[] {
  const keys = directions.flatMap((direction) =>
    listCaptureAmounts(capture).map((amountMinor) => getSideKey(direction, amountMinor)),
  );
  return batch.captures
    .listNearest(keys, capture.receivedAt, getRangeAround(capture.receivedAt, toleranceMs))
    .filter(isParsedCapture)
    .filter(({ id, isSenderUnconfirmed }) => id !== capture.id && !isSenderUnconfirmed);
}

/** Returns the captures that were merged into `capture`, in order of arrival. */
export function listMergedCaptures(batch: Batch, capture: Draft<Capture>): ParsedCapture[] {
  const range = getRangeAround(capture.receivedAt, MAX_COPY_DELAY_MS);
  return batch.captures.listByKeys([getMergedCaptureKey(capture.id)], range).filter(isParsedCapture);
}

/** Returns the capture that created `transaction`, then those matched to it. */
export function listSourceCaptures(batch: Batch, transaction: Draft<Transaction>): ParsedCapture[] {
  return [transaction.captureId, ...(transaction.matchedCaptureIds ?? [])]
    .map(batch.captures.findById)
    .filter(isParsedCapture);
}
