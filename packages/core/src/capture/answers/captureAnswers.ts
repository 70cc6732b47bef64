import type { Capture, Draft, MatchAnswer, RecordChange } from '@safi/core/records';

import { addChanges, findLiveTransaction, type Batch } from '../batch/batch';
import { isMatchedCapture, isParsedCapture, type ParsedCapture } from '../captureFields';
import { compareAlerts, getDuplicateKey } from '../matching/compareAlerts';
import { listJoinedCaptures, rematchCaptures } from '../matching/findTransferCounterpart';
import { getOwnNameKey } from '../matching/identifyParty';
import { getNamePrefix } from '../names/compareNames';
import { linkAnsweredPayments, unlinkAnsweredPayments } from '../occurrences/answeredPayments';
import { planPaymentAnswer } from '../occurrences/planPaymentAnswers';
import type { CaptureEdits } from '../posting/captureEdits';
import { detachCapture } from '../posting/detachCapture';
import { evaluateCapture, type Evaluation } from '../posting/evaluateCapture';
import { repostCapture } from '../posting/postCapture';
import { processCaptures } from '../posting/processCaptures';
import { getRepaymentKey } from '../reconciliation/inferCounterpart';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { planAnswer, planForgetAnswers } from './matchAnswers';
import { planPairAnswers, rematchPostedTransfers, reviseNamedTransfers } from './transferAnswers';

function planSuggestionAnswers(batch: Batch, capture: ParsedCapture, edits: CaptureEdits): RecordChange[] {
  if (!edits.matchDecision) return [];
  // A rejected capture has no match, so the question is evaluated as the user saw it.
  const evaluation = evaluateCapture(batch, { ...capture, isMatchRejected: undefined }, edits);
  const { posting, suggestion } = evaluation;
  const answer = { verdict: edits.matchDecision === 'confirm' ? 'same' : 'separate', captureId: capture.id } as const;
  const hasSender = capture.channel === 'sms' || capture.channel === 'notification';
  if (suggestion?.kind === 'duplicate' && hasSender && suggestion.capture.channel !== 'share')
    return [planAnswer(getDuplicateKey(capture, suggestion.capture), { ...answer, label: capture.parsed.merchant })];
  if (suggestion?.kind === 'counterpart' && posting.transaction)
    return planPairAnswers(batch, posting.transaction, suggestion.transaction, answer);
  return planPaymentAnswer(batch, evaluation, edits.matchDecision);
}

/** `isOwnTransfer` with no wallet answers that the other side is an account that the user does not track. */
function planRepaymentAnswer(
  { posting }: Evaluation,
  { counterpartWalletId: targetId, isOwnTransfer }: CaptureEdits,
): RecordChange[] {
  const { capture, parsed, transaction } = posting;
  if (!transaction || !parsed.isCardRepayment || (targetId === undefined && !isOwnTransfer)) return [];
  const verdict = targetId === undefined ? 'separate' : 'same';
  return [planAnswer(getRepaymentKey(transaction), { verdict, targetId, captureId: capture.id })];
}

function planNameAnswer({ id: captureId, parsed }: ParsedCapture, { isOwnName }: CaptureEdits): RecordChange[] {
  const label = parsed.merchant;
  if (isOwnName === undefined || label === undefined) return [];
  return [planAnswer(getOwnNameKey(label), { verdict: isOwnName ? 'same' : 'separate', captureId, label })];
}

/** Returns the answers that accepting a capture with `edits` gives. Call it before the capture is posted. */
export function planCaptureAnswers(batch: Batch, evaluation: Evaluation, edits: CaptureEdits): RecordChange[] {
  return [
    ...planSuggestionAnswers(batch, evaluation.posting.capture, edits),
    ...planRepaymentAnswer(evaluation, edits),
    ...planNameAnswer(evaluation.posting.capture, edits),
  ];
}

function listAnswerKinds(changes: readonly RecordChange[]): MatchAnswer['kind'][] {
  return changes.flatMap(({ collection, record }) => (collection === 'matchAnswers' ? record.kind : []));
}

/** An answer is about a text's counterparty, or its sender where it names none. */
function getSubject({ parsed, sender }: Draft<Capture>): string {
  return parsed?.merchant === undefined || parsed.isCardRepayment ? sender : getNamePrefix(parsed.merchant);
}

/** Applies the answers in the batch to the earlier cases: posted sides and payments, and waiting texts. */
export function applyAnswers(batch: Batch): void {
  const kinds = listAnswerKinds(batch.otherChanges);
  if (kinds.includes('ownName') || kinds.includes('transfer')) rematchPostedTransfers(batch);
  reviseNamedTransfers(batch, batch.otherChanges);
  if (kinds.includes('scheduled')) linkAnsweredPayments(batch);
  if (kinds.length === 0) return;
  const subjects = new Set([...batch.changedCaptures.values()].map(getSubject));
  processCaptures(
    batch,
    listWaitingAlerts(batch.data).filter((capture) => subjects.has(getSubject(capture))),
  );
}

/** Returns the copies and the joined sides that the evidence alone would match again. */
function listAutomaticMatches(batch: Batch): ParsedCapture[] {
  const isAutomatic = (capture: ParsedCapture): boolean => {
    const original = batch.captures.findById(capture.duplicateOfId);
    if (isParsedCapture(original)) return compareAlerts(batch, capture, original) === 'same';
    const transfer = isMatchedCapture(capture) ? findLiveTransaction(batch, capture.transactionId) : undefined;
    const [creator] = transfer ? listJoinedCaptures(batch, transfer) : [];
    return creator !== undefined && rematchCaptures(batch, capture, creator) !== undefined;
  };
  return batch.data.captures
    .flatMap(({ records }): Draft<Capture>[] => [...records])
    .filter(isParsedCapture)
    .filter(isAutomatic);
}

/** Deletes the answers that accepting `captureIds` gave, and takes apart what only those answers matched. */
export function withdrawAnswers(batch: Batch, captureIds: readonly string[]): void {
  const deletions = planForgetAnswers(batch.data, captureIds);
  const canMatchCaptures = listAnswerKinds(deletions).some((kind) =>
    ['ownName', 'transfer', 'duplicate'].includes(kind),
  );
  const matchedBefore = canMatchCaptures ? listAutomaticMatches(batch) : [];
  addChanges(batch, deletions);
  unlinkAnsweredPayments(batch, deletions);
  const stillMatched = new Set(matchedBefore.length > 0 ? listAutomaticMatches(batch) : []);
  for (const capture of matchedBefore) {
    if (stillMatched.has(capture) || captureIds.includes(capture.id)) continue;
    detachCapture(batch, capture);
    if (capture.state === 'posted') repostCapture(batch, capture);
  }
  reviseNamedTransfers(batch, deletions);
}
