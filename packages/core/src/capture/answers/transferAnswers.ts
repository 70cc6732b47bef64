import type { Draft, RecordChange, Transaction } from '@safi/core/records';

import { findLiveTransaction, stageTransaction, type Batch } from '../batch/batch';
import { getRouteKey, isInstantPair } from '../matching/compareSides';
import { getOwnNameKey, identifyParty, type Party } from '../matching/identifyParty';
import { getStatedName, orderSides } from '../matching/transferSides';
import { rematchTransaction } from '../posting/postCapture';
import { inferCounterpart } from '../reconciliation/inferCounterpart';
import { getAnswerId, planAnswer } from './matchAnswers';

interface PairAnswer {
  verdict: 'same' | 'separate';
  captureId: string | undefined;
}

const QUESTIONED_PARTIES: readonly Party[] = ['namesake', 'other'];

/** Remembers what made the pair a question: a name that was not known as the user's, or a delay between two wallets. */
export function planPairAnswers(
  batch: Batch,
  first: Draft<Transaction>,
  second: Draft<Transaction>,
  answer: PairAnswer,
): RecordChange[] {
  const [debit, credit] = orderSides(first, second);
  const names = [debit, credit]
    .filter((side) => QUESTIONED_PARTIES.includes(identifyParty(batch, side, side === debit ? credit : debit)))
    .flatMap((side) => getStatedName(batch, side) ?? []);
  const nameAnswers = [...new Set(names)].map((label) => planAnswer(getOwnNameKey(label), { ...answer, label }));
  const isAboutRoute = !isInstantPair(debit, credit) && (answer.verdict === 'same' || names.length === 0);
  return isAboutRoute ? [...nameAnswers, planAnswer(getRouteKey(debit, credit), answer)] : nameAnswers;
}

/** Joins the posted sides, of any age, that the batch's answers make one transfer. */
export function rematchPostedTransfers(batch: Batch): void {
  for (const { records } of batch.data.transactions) {
    for (const { id, direction, captureId, isRefund } of records) {
      if (direction === 'credit' && captureId !== undefined && !isRefund) rematchTransaction(batch, id);
    }
  }
}

function reviseTransfer(batch: Batch, side: Draft<Transaction>): void {
  const stated = side.isOwnByName ? { ...side, isOwnTransfer: undefined, isOwnByName: undefined } : side;
  const { transaction } = inferCounterpart(batch, stated);
  if (transaction.isOwnTransfer !== side.isOwnTransfer || transaction.counterpartWalletId !== side.counterpartWalletId)
    stageTransaction(batch, transaction);
}

/** Decides again the posted one-sided transfers in each name whose answer `changes` add or delete. */
export function reviseNamedTransfers(batch: Batch, changes: readonly RecordChange[]): void {
  const answerIds = changes.flatMap(({ collection, record }) =>
    collection === 'matchAnswers' && record.kind === 'ownName' ? record.id : [],
  );
  if (answerIds.length === 0) return;
  const transfers = batch.data.transactions.flatMap(({ records }) => records.filter(({ type }) => type === 'transfer'));
  for (const { id } of transfers) {
    const side = findLiveTransaction(batch, id);
    if (!side || side.counterpartWalletId !== side.inferredWalletId) continue;
    const name = getStatedName(batch, side);
    if (name !== undefined && answerIds.includes(getAnswerId(getOwnNameKey(name)))) reviseTransfer(batch, side);
  }
}
