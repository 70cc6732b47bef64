import { hasPro } from '@safi/core/account';
import type { Instant, Month } from '@safi/core/calendar';
import {
  applyChange,
  type AccountData,
  type Capture,
  type CollectionName,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { compareArrival, isParsedCapture, type ParsedCapture } from '../captureFields';
import { countQuotaUsage, FREE_CAPTURE_LIMIT, getCalendarMonth, getQuotaMonth } from '../quota';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import { markSenderTrust } from '../trust/markSenderTrust';
import { listCaptureAmounts, listCaptureKeys, listTransactionKeys } from './indexKeys';
import { createRecordIndex, getRangeAround, type RecordIndex } from './recordIndex';

/** The collections whose staged changes later steps read through `batch.data`. */
const READ_COLLECTIONS = ['wallets', 'rates', 'senderFormats', 'senderDecisions', 'matchAnswers'] as const;

/** The working state of one planner call. Each step sees the changes of the steps before it. */
export interface Batch {
  /** Has the batch's wallets, rates and rules. Read captures and transactions through the indexes. */
  data: AccountData;
  readonly now: Instant;
  readonly month: Month;
  readonly captures: RecordIndex<Draft<Capture>>;
  readonly transactions: RecordIndex<Draft<Transaction>>;
  /** The change that the batch makes to the quota usage of `month`. */
  quotaUsageDelta: number;
  readonly changedCaptures: Map<string, Draft<Capture>>;
  readonly otherChanges: RecordChange[];
}

export function createBatch(data: AccountData, now: Instant): Batch {
  return {
    data,
    now,
    month: getCalendarMonth(now, data.ledger.timeZone),
    captures: createRecordIndex<Draft<Capture>>(data.captures, ({ receivedAt }) => receivedAt, listCaptureKeys),
    transactions: createRecordIndex<Draft<Transaction>>(
      data.transactions,
      ({ occurredAt }) => occurredAt,
      listTransactionKeys,
    ),
    quotaUsageDelta: 0,
    changedCaptures: new Map(),
    otherChanges: [],
  };
}

export function stageCapture(batch: Batch, draft: Draft<Capture>): void {
  const capture = markSenderTrust(batch.data, draft);
  const { timeZone } = batch.data.ledger;
  if (getQuotaMonth(batch.captures.findById(capture.id), timeZone) === batch.month) batch.quotaUsageDelta -= 1;
  if (getQuotaMonth(capture, timeZone) === batch.month) batch.quotaUsageDelta += 1;
  batch.captures.putRecord(capture);
  batch.changedCaptures.set(capture.id, capture);
}

/**
 * Every version is a change of its own, and each raises a generated `updatedAt` by 1. A paired transaction therefore
 * outranks the unpaired version from a device that has seen only one text.
 */
export function stageTransaction(batch: Batch, transaction: Draft<Transaction>): void {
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

export function listGeneratedChanges(batch: Batch): RecordChange[] {
  return listChanges(batch).map((change) => ({ ...change, isGenerated: true }));
}

export function hasRemainingQuota({ data, now, month, quotaUsageDelta }: Batch): boolean {
  return hasPro(data, now) || countQuotaUsage(data, month) + quotaUsageDelta < FREE_CAPTURE_LIMIT;
}

export function findLiveTransaction(batch: Batch, transactionId: string | undefined): Draft<Transaction> | undefined {
  const transaction = batch.transactions.findById(transactionId);
  return transaction?.deleted ? undefined : transaction;
}

/**
 * Returns the other captures that state an amount of `capture` and satisfy `predicate`, in order of arrival.
 * A text whose sender is in question is no evidence until it is posted.
 */
export function listEqualAmountCaptures(
  batch: Batch,
  capture: Draft<Capture>,
  toleranceMs: number,
  predicate: (other: ParsedCapture) => boolean,
): ParsedCapture[] {
  return batch.captures
    .listByKeys(listCaptureAmounts(capture), getRangeAround(capture.receivedAt, toleranceMs))
    .filter((other): other is ParsedCapture => isParsedCapture(other) && other.id !== capture.id && predicate(other))
    .filter((other) => other.state === 'posted' || !isSenderInQuestion(batch.data, other))
    .sort(compareArrival);
}

/** Returns the capture that created `transaction`, then those matched to it. */
export function listSourceCaptures(batch: Batch, transaction: Draft<Transaction>): ParsedCapture[] {
  return [transaction.captureId, ...(transaction.matchedCaptureIds ?? [])]
    .map(batch.captures.findById)
    .filter(isParsedCapture);
}
