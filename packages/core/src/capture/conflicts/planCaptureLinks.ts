import type { Instant } from '@safi/core/calendar';
import type { AccountData, Capture, Draft, RecordChange, Transaction } from '@safi/core/records';

import { createBatch, listGeneratedChanges, type Batch } from '../batch/batch';
import { compareArrival, getTransactionId, isParsedCapture, type ParsedCapture } from '../captureFields';
import { claimsCapture, findOriginal } from './captureLinks';
import { followClaim, relinkUnclaimedCapture } from './relinkCapture';
import { listClaimants, resolveClaims } from './resolveClaims';

/** The records to check. */
export interface LinkScope {
  captures: readonly Capture[];
  transactions: readonly Transaction[];
  /** Outdated versions, whose captures may have lost their transaction. */
  replacedTransactions: readonly Transaction[];
}

function listClaimedIds({ captureId, matchedCaptureIds = [] }: Transaction): string[] {
  return captureId === undefined ? matchedCaptureIds : [captureId, ...matchedCaptureIds];
}

function isLinkConfirmed(batch: Batch, capture: Draft<Capture>): boolean {
  if (capture.state === 'merged') return batch.captures.findById(capture.duplicateOfId)?.state !== 'merged';
  if (capture.state !== 'posted') return true;
  const transaction = batch.transactions.findById(capture.transactionId);
  return !transaction || (claimsCapture(transaction, capture.id) && !(transaction.deleted && transaction.joinedToId));
}

/** Maps each capture that disagrees with a transaction to the ids of the transactions that may claim it. */
function findConflicts(batch: Batch, scope: LinkScope): Map<ParsedCapture, string[]> {
  const conflicts = new Map<ParsedCapture, string[]>();
  function checkCapture(capture: Draft<Capture> | undefined, claimant?: Transaction): void {
    if (!isParsedCapture(capture)) return;
    const original = findOriginal(batch, capture);
    if (!original) return;
    const { transactionId } = claimant?.captureId === capture.id ? capture : original;
    if ((!claimant || claimant.id === transactionId) && isLinkConfirmed(batch, capture)) return;
    const ids = [...(conflicts.get(capture) ?? []), claimant?.id, original.transactionId, getTransactionId(capture)];
    conflicts.set(capture, [...new Set(ids.filter((id) => id !== undefined))].sort());
  }

  // Most claims are confirmed within the scope, which spares the batch an index of the whole history.
  const capturesById = new Map(scope.captures.map((capture) => [capture.id, capture]));
  const confirmedIds = new Set<string>();
  for (const transaction of scope.transactions) {
    for (const id of listClaimedIds(transaction)) {
      const originalId = id === transaction.captureId ? id : (capturesById.get(id)?.duplicateOfId ?? id);
      if (capturesById.get(originalId)?.transactionId === transaction.id) confirmedIds.add(id);
      else checkCapture(batch.captures.findById(id), transaction);
    }
  }
  for (const transaction of scope.replacedTransactions)
    for (const id of listClaimedIds(transaction)) checkCapture(batch.captures.findById(id), transaction);
  for (const capture of scope.captures) if (!confirmedIds.has(capture.id)) checkCapture(capture);
  return conflicts;
}

/** Makes each posted capture count exactly once, unless the user deleted its transaction, and a discarded one never. */
export function planCaptureLinks(data: AccountData, scope: LinkScope, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const conflicts = [...findConflicts(batch, scope)].sort(([first], [second]) => compareArrival(first, second));
  function runStep(step: (capture: ParsedCapture, claimants: Draft<Transaction>[]) => void): void {
    for (const [{ id }, transactionIds] of conflicts) {
      const capture = batch.captures.findById(id);
      if (isParsedCapture(capture)) step(capture, listClaimants(batch, id, transactionIds));
    }
  }

  runStep((capture, claimants) =>
    resolveClaims(
      batch,
      capture,
      claimants.map(({ id }) => id),
    ),
  );
  // A copy can be merged only into a capture that is already posted.
  runStep((capture, [claimant]) => {
    if (claimant?.captureId === capture.id) followClaim(batch, capture, claimant);
  });
  runStep((capture, [claimant]) => {
    if (claimant) followClaim(batch, capture, claimant);
  });
  runStep((capture, [claimant]) => {
    if (!claimant) relinkUnclaimedCapture(batch, capture);
  });
  return listGeneratedChanges(batch);
}
