import { getLocalDate, type Instant } from '@safi/core/calendar';
import { getTransactionsInRange, isEditableBy } from '@safi/core/ledger';
import { MAX_PREPAYMENT_MS } from '@safi/core/plans';
import type { AccountData, Debt, Draft, RecordChange, Transaction } from '@safi/core/records';

import {
  addChanges,
  createBatch,
  findLiveTransaction,
  listChanges,
  listSourceCaptures,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import { planLinkAnswer } from './planPaymentAnswers';
import { listShareCandidates, MAX_REPAYMENT_DELAY_MS, type ShareCandidate } from './shareRepayments';

/** Asks which of `debts`, if any, the posted `credit` repays. */
export interface ShareQuestion {
  credit: Transaction;
  debts: Debt[];
}

/** Returns the user's credits that are dated so that they can repay `purchase`, oldest first. */
function listLaterCredits(data: AccountData, { occurredAt }: Draft<Transaction>): Transaction[] {
  const startDate = getLocalDate(occurredAt - MAX_PREPAYMENT_MS, data.ledger.timeZone);
  const endDate = getLocalDate(occurredAt + MAX_REPAYMENT_DELAY_MS, data.ledger.timeZone);
  return getTransactionsInRange(data, { startDate, endDate })
    .filter((transaction) => transaction.direction === 'credit' && isEditableBy(transaction, data.profile.id))
    .reverse();
}

function listPurchaseCandidates(batch: Batch, purchase: Draft<Transaction>, credit: Transaction): ShareCandidate[] {
  if ([credit, ...listSourceCaptures(batch, credit)].some(({ isMatchRejected }) => isMatchRejected)) return [];
  return listShareCandidates(batch, credit).filter(({ share }) => share.id === purchase.id);
}

/** Links the transfers that were posted before `purchase` was split. `data` holds the split already. */
export function planLinkShareRepayments(data: AccountData, purchase: Draft<Transaction>, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  for (const credit of listLaterCredits(data, purchase)) {
    const [candidate] = listPurchaseCandidates(batch, purchase, credit);
    if (candidate?.verdict === 'same')
      stageTransaction(batch, { ...credit, link: { kind: 'debt', id: candidate.debt.id } });
  }
  return listChanges(batch);
}

/** Returns the oldest credit that counts as income and may repay a share of `purchase`. */
export function findShareQuestion(data: AccountData, purchase: Transaction): ShareQuestion | undefined {
  const batch = createBatch(data, purchase.occurredAt);
  for (const credit of listLaterCredits(data, purchase)) {
    const debts = listPurchaseCandidates(batch, purchase, credit).map(({ debt }) => debt);
    if (debts.length > 0) return { credit, debts };
  }
  return undefined;
}

/** Makes the credit a repayment of `debtId` and remembers its sender. Without `debtId`, the credit stays income. */
export function planAnswerShare(
  data: AccountData,
  { creditId, debtId }: { creditId: string; debtId?: string },
  now: Instant,
): RecordChange[] {
  const batch = createBatch(data, now);
  const credit = findLiveTransaction(batch, creditId);
  if (!credit || credit.link) return [];
  if (debtId === undefined) return [{ collection: 'transactions', record: { ...credit, isMatchRejected: true } }];
  const link = { kind: 'debt', id: debtId } as const;
  stageTransaction(batch, { ...credit, link });
  addChanges(batch, planLinkAnswer(batch, credit, link, 'same'));
  return listChanges(batch);
}
