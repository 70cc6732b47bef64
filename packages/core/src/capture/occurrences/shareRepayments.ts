import { DAY_MS, getLocalDate } from '@safi/core/calendar';
import { getMovementKind } from '@safi/core/ledger';
import {
  getPaidAmount,
  isRoundedAmount,
  listMovements,
  listSharedTransactions,
  MAX_PREPAYMENT_MS,
  settleShares,
  type LoanBalance,
  type PlanMovement,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { Debt, Draft, MatchAnswer, Transaction } from '@safi/core/records';

import { findAnswer } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { getPlanKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { selectVerdict, type MatchRule, type MatchVerdict, type ScheduledMatch } from '../matching/match';
import { comparePayees, findPayee } from './comparePayees';
import { findLoanAnswerKey } from './typedLoans';

/** A later credit is linked only by hand. */
export const MAX_REPAYMENT_DELAY_MS = 90 * DAY_MS;
/** With no name in its favour, a credit is asked about only this soon after the purchase. */
const MAX_UNNAMED_DELAY_MS = 14 * DAY_MS;
export const MAX_OVERPAYMENT_RATIO = 1.25;

interface ShareEvidence {
  answer: MatchAnswer['verdict'] | undefined;
  hasSameName: boolean;
  /** The credit is one open share, or all of them. */
  fitsAmount: boolean;
  /** The credit is a part of what is owed, or little more. */
  isWithinDebt: boolean;
  isRecent: boolean;
}

const SHARE_RULES: readonly MatchRule<ShareEvidence>[] = [
  { id: 'confirmedSender', verdict: 'same', applies: ({ answer, fitsAmount }) => answer === 'same' && fitsAmount },
  {
    id: 'nameAndAmount',
    verdict: 'same',
    applies: ({ answer, hasSameName, fitsAmount }) => answer === undefined && hasSameName && fitsAmount,
  },
  { id: 'rejectedNameAndAmount', verdict: 'ask', applies: ({ hasSameName, fitsAmount }) => hasSameName && fitsAmount },
  { id: 'rejectedSender', verdict: 'separate', applies: ({ answer }) => answer === 'separate' },
  {
    id: 'otherAmount',
    verdict: 'ask',
    applies: ({ answer, hasSameName, isWithinDebt }) => (hasSameName || answer === 'same') && isWithinDebt,
  },
  // A debt can have a nickname, and a text can name only a phone number.
  { id: 'amountOnly', verdict: 'ask', applies: ({ fitsAmount, isRecent }) => fitsAmount && isRecent },
];

/** A person whose share a credit may repay. */
export interface ShareCandidate {
  verdict: MatchVerdict;
  debt: Debt;
  share: LoanBalance;
}

function canRepayShare(credit: Draft<Transaction>): boolean {
  return getMovementKind(credit) === 'income' && !credit.link && credit.categoryId !== 'salary';
}

function isInRepaymentWindow(purchase: Pick<Transaction, 'occurredAt'>, credit: Draft<Transaction>): boolean {
  const delayMs = credit.occurredAt - purchase.occurredAt;
  return delayMs >= -MAX_PREPAYMENT_MS && delayMs <= MAX_REPAYMENT_DELAY_MS;
}

/** Returns the movements of `debt` other than `stated`, with the repayments that `batch` has staged. */
export function listOtherMovements(batch: Batch, debt: Debt, stated: Draft<Transaction>): PlanMovement[] {
  const storedMovements = listMovements(batch.data, debt);
  const storedIds = new Set(storedMovements.map(({ id }) => id));
  const stagedMovements = batch.transactions
    .listByKeys([getPlanKey(debt.id)], getRangeAround(stated.occurredAt, MAX_REPAYMENT_DELAY_MS))
    .filter(({ id, direction }) => direction === stated.direction && !storedIds.has(id))
    .map((repayment): PlanMovement => {
      const paidMinor = getPaidAmount(batch.data, repayment, debt.currency) ?? 0;
      return { id: repayment.id, occurredAt: repayment.occurredAt, isIncrease: false, amountMinor: -paidMinor };
    });
  return [...storedMovements, ...stagedMovements].filter(({ id }) => id !== stated.id);
}

function listOpenShares(batch: Batch, debt: Debt, credit: Draft<Transaction>): LoanBalance[] {
  return settleShares(listOtherMovements(batch, debt, credit)).filter(
    (share) => share.remainingMinor > 0 && isInRepaymentWindow(share, credit),
  );
}

type SenderEvidence = Pick<ShareEvidence, 'answer' | 'hasSameName'> & { debt: Debt };

function compareSender(batch: Batch, debt: Debt, credit: Draft<Transaction>): SenderEvidence {
  const answerKey = findLoanAnswerKey(batch, credit, debt.id);
  const sender = findPayee(batch, credit);
  return {
    debt,
    answer: answerKey && findAnswer(batch.data, answerKey)?.verdict,
    hasSameName: sender !== undefined && comparePayees(sender, debt.name, true) === 'same',
  };
}

function compareShares(
  batch: Batch,
  { debt, ...sender }: SenderEvidence,
  credit: Draft<Transaction>,
): ShareCandidate | [] {
  const paidMinor = getPaidAmount(batch.data, credit, debt.currency);
  if (paidMinor === undefined) return [];
  const shares = listOpenShares(batch, debt, credit);
  const equalShare = shares.findLast(({ remainingMinor }) => isRoundedAmount(paidMinor, remainingMinor));
  const share = equalShare ?? shares.at(-1);
  if (!share) return [];
  const owedMinor = sumBy(shares, ({ remainingMinor }) => remainingMinor);
  const verdict = selectVerdict(SHARE_RULES, {
    ...sender,
    fitsAmount: equalShare !== undefined || isRoundedAmount(paidMinor, owedMinor),
    isWithinDebt: paidMinor <= owedMinor * MAX_OVERPAYMENT_RATIO,
    isRecent: credit.occurredAt - share.occurredAt <= MAX_UNNAMED_DELAY_MS,
  });
  return verdict === 'separate' ? [] : { verdict, debt, share };
}

/** Returns the people whom `credit` may come from. A sender who is one of them rules out the rest; two are a question. */
export function listShareCandidates(batch: Batch, credit: Draft<Transaction>): ShareCandidate[] {
  if (!canRepayShare(credit)) return [];
  const people = batch.data.debts
    .filter(({ id }) => listSharedTransactions(batch.data, id).some((shared) => isInRepaymentWindow(shared, credit)))
    .map((debt) => compareSender(batch, debt, credit));
  const confirmedPeople = people.filter(({ answer }) => answer === 'same');
  const namedPeople = people.filter(({ hasSameName }) => hasSameName);
  const senders = [confirmedPeople, namedPeople].find(({ length }) => length > 0) ?? people;
  const candidates = senders.flatMap((sender) => compareShares(batch, sender, credit));
  return candidates.length > 1 ? candidates.map((candidate) => ({ ...candidate, verdict: 'ask' })) : candidates;
}

/** Matches `stated`, the transaction that a capture would create, with an open share: that of `debtId`, if given. */
export function findShareRepayment(
  batch: Batch,
  stated: Draft<Transaction>,
  debtId?: string,
): ScheduledMatch | undefined {
  const candidates = listShareCandidates(batch, stated);
  const candidate = candidates.find(({ debt }) => debt.id === (debtId ?? debt.id));
  if (!candidate) return undefined;
  const { verdict, debt, share } = candidate;
  const dueDate = getLocalDate(share.occurredAt, batch.data.ledger.timeZone);
  return {
    kind: 'scheduled',
    verdict,
    occurrence: { name: debt.name, amountMinor: share.remainingMinor, currency: debt.currency, dueDate },
    transaction: { ...stated, link: { kind: 'debt', id: debt.id } },
    shareDebts: candidates.map((candidate) => candidate.debt),
  };
}
