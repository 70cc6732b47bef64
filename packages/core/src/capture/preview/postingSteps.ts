import { getCurrencyExponent } from '@safi/core/money';
import { getLinkKey } from '@safi/core/plans';
import {
  completeChange,
  type AccountData,
  type Capture,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { findPendingCapture, listChanges, type Batch } from '../batch/batch';
import { createAffectedTest, listChangedRecords } from '../batch/createAffectedTest';
import type { CaptureMatch } from '../matching/match';
import { evaluateCapture } from '../posting/evaluateCapture';
import { postAndReconcile } from '../posting/processCaptures';

/** What adding one waiting capture would write. `changes` is empty when it does not look right. */
export interface PostingStep {
  capture: Capture;
  changes: RecordChange[];
  /** Names what the step read or wrote. Steps and stored records that share a key depend on each other. */
  dependencyKeys: string[];
}

/** The last two keys join a text with a typed entry of that day whose amount was rounded. */
function listDependencyKeys({ id, refundOfId, link, localDate, amountMinor, currency }: Draft<Transaction>): string[] {
  const unitCount = amountMinor / 10 ** getCurrencyExponent(currency);
  return [
    id,
    refundOfId,
    link && getLinkKey(link),
    `${localDate} ${Math.floor(unitCount)}`,
    `${localDate} ${Math.ceil(unitCount)}`,
  ].filter((key) => key !== undefined);
}

/** A repair offsets such a refund against the unpaid installments, and the preview runs no such repair. */
function isInstallmentRefund(match: CaptureMatch | undefined): boolean {
  return match?.kind === 'refund' && match.transaction.installmentPlanId !== undefined;
}

/** Posts `capture` in `batch` if it looks right, and moves the changes from the batch to the result. */
export function simulatePosting(batch: Batch, capture: Capture): PostingStep {
  const pending = findPendingCapture(batch, capture.id);
  const evaluation = pending && evaluateCapture(batch, pending);
  if (evaluation?.isConfident && !isInstallmentRefund(evaluation.match)) postAndReconcile(batch, evaluation);
  const changes = listChanges(batch).map((change) => completeChange(change, batch.data.profile.id, batch.now));
  batch.otherChanges.length = 0;
  batch.changedCaptures.clear();

  const suggestion = evaluation?.suggestion;
  const transactions = [
    evaluation?.posting.transaction,
    suggestion?.kind === 'duplicate' ? undefined : suggestion?.transaction,
    ...changes.map((change) => (change.collection === 'transactions' ? change.record : undefined)),
  ];
  const dependencyKeys = [
    capture.id,
    ...changes.map(({ record }) => record.id),
    ...transactions.flatMap((transaction) => (transaction ? listDependencyKeys(transaction) : [])),
  ];
  return { capture, changes, dependencyKeys: [...new Set(dependencyKeys)] };
}

/** Returns the `steps` of `previousData` that still hold for `data`. */
export function listValidSteps(steps: PostingStep[], previousData: AccountData, data: AccountData): PostingStep[] {
  // Posting reads no limits.
  const isAffected = createAffectedTest({ ...previousData, budgets: data.budgets }, data);
  const staleKeys = new Set([
    ...listChangedRecords(previousData.captures, data.captures).map(({ id }) => id),
    ...listChangedRecords(previousData.transactions, data.transactions).flatMap(listDependencyKeys),
    ...steps.filter(({ capture }) => isAffected(capture)).map(({ capture }) => capture.id),
  ]);
  const isStaleKey = (key: string): boolean => staleKeys.has(key);

  const validSteps = new Set(steps);
  let previousCount: number;
  do {
    previousCount = validSteps.size;
    for (const step of validSteps) {
      if (!step.dependencyKeys.some(isStaleKey)) continue;
      validSteps.delete(step);
      for (const key of step.dependencyKeys) staleKeys.add(key);
    }
  } while (validSteps.size < previousCount);
  return [...validSteps];
}
