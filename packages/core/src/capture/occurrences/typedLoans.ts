import { DAY_MS, getLocalDate } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import { findPlan, getEntryDirection } from '@safi/core/plans';
import type { Debt, Draft, PlanEntry, Transaction, TransactionLink } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { getEnteredKey, getPlanKey, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import {
  compareVerdicts,
  type MatchVerdict,
  type ScheduledMatch,
  type TransactionMatch,
  type Verdict,
} from '../matching/match';
import { comparePayees, findPayee, getPayeeKey, isTypedEntry } from './comparePayees';
import { getGapDayCount } from './occurrenceEvidence';

/** People record a loan up to a week after the money moved. */
const MAX_GAP_MS = 7.5 * DAY_MS;
const ADJACENT_DAY_COUNT = 1;

/** A loan or a repayment that the user typed and no bank text states yet: a transaction, or an entry with no wallet. */
export interface TypedLoan extends Pick<Transaction, 'direction' | 'amountMinor' | 'currency' | 'occurredAt'> {
  /** The other person. */
  name: string;
  dueDate: Transaction['localDate'];
  /** The link of the bank's transaction for it. */
  link: TransactionLink;
  transaction?: Draft<Transaction>;
}

interface LoanMatch {
  verdict: MatchVerdict;
  loan: TypedLoan;
  stated: Draft<Transaction>;
}

export function isTypedLoan(transaction: Draft<Transaction>): boolean {
  return transaction.link?.kind === 'debt' && isTypedEntry(transaction) && transaction.matchedCaptureIds === undefined;
}

export function toTransactionLoan(
  debts: readonly Draft<Debt>[],
  transaction: Draft<Transaction>,
): TypedLoan | undefined {
  const { link, localDate, merchant = '' } = transaction;
  if (!link || !isTypedLoan(transaction)) return undefined;
  const name = debts.find(({ id }) => id === link.id)?.name ?? merchant;
  return { ...transaction, name, dueDate: localDate, link, transaction };
}

export function toEntryLoan(debt: Draft<Debt>, entry: Draft<PlanEntry>, timeZone: string): TypedLoan {
  return {
    name: debt.name,
    direction: getEntryDirection(debt, entry),
    amountMinor: Math.abs(entry.amountMinor),
    currency: debt.currency,
    occurredAt: entry.occurredAt,
    dueDate: getLocalDate(entry.occurredAt, timeZone),
    link: { kind: 'debt', id: debt.id, entryId: entry.id },
  };
}

/** Returns undefined when `stated` names no counterparty. */
export function findLoanAnswerKey(batch: Batch, stated: Draft<Transaction>, debtId: string): AnswerKey | undefined {
  const payee = findPayee(batch, stated);
  return payee === undefined ? undefined : { kind: 'loan', subject: [debtId, getPayeeKey(payee)] };
}

function canBeLoan(stated: Draft<Transaction>, loan: TypedLoan): boolean {
  const { direction, currency, link = loan.link, isRefund, installmentPlanId } = stated;
  if (direction !== loan.direction || isRefund || isOwnMovement(stated) || installmentPlanId !== undefined)
    return false;
  if (link.id !== loan.link.id || stated.link?.entryId !== undefined) return false;
  return currency === loan.currency
    ? stated.amountMinor === loan.amountMinor
    : stated.billedCurrency === loan.currency && stated.billedMinor === loan.amountMinor;
}

function compareLoan(batch: Batch, stated: Draft<Transaction>, loan: TypedLoan): Verdict {
  if (!canBeLoan(stated, loan)) return 'separate';
  const answerKey = findLoanAnswerKey(batch, stated, loan.link.id);
  const answer = answerKey && findAnswer(batch.data, answerKey)?.verdict;
  const payeeName = findPayee(batch, stated);
  const payee = payeeName === undefined ? 'unknown' : comparePayees(payeeName, loan.name, true);
  const gapDayCount = getGapDayCount(stated, loan);
  const isAdjacent = gapDayCount <= ADJACENT_DAY_COUNT;
  const typedWalletId = loan.transaction?.walletId;

  if (answer === 'same') return isAdjacent ? 'same' : 'ask';
  if (payee === 'same') {
    const fitsWallet = (typedWalletId ?? stated.walletId) === stated.walletId;
    return isAdjacent && fitsWallet && answer === undefined ? 'same' : 'ask';
  }
  if (answer === 'separate') return 'separate';
  // A debt can have a nickname, and a loan can be a purchase for the other person.
  if (payee === 'other') return isAdjacent ? 'ask' : 'separate';
  return payee === 'unknown' && gapDayCount === 0 && typedWalletId === stated.walletId ? 'same' : 'ask';
}

/** Prefers `same`, then the shortest time between the two. */
function selectLoanMatch(batch: Batch, pairs: readonly Omit<LoanMatch, 'verdict'>[]): LoanMatch | undefined {
  const getGapMs = ({ loan, stated }: LoanMatch): number => Math.abs(loan.occurredAt - stated.occurredAt);
  return pairs
    .flatMap(({ loan, stated }) => {
      const verdict = compareLoan(batch, stated, loan);
      return verdict === 'separate' ? [] : { verdict, loan, stated };
    })
    .sort((first, second) => compareVerdicts(first, second) || getGapMs(first) - getGapMs(second))[0];
}

function listEntryLoans(batch: Batch, { occurredAt }: Draft<Transaction>): TypedLoan[] {
  const { debts, planEntries, ledger } = batch.data;
  const isReplaced = (entry: PlanEntry): boolean =>
    batch.transactions
      .listByKeys([getPlanKey(entry.planId)], getRangeAround(entry.occurredAt, MAX_GAP_MS))
      .some(({ link }) => link?.entryId === entry.id);
  return planEntries
    .filter((entry) => Math.abs(entry.occurredAt - occurredAt) <= MAX_GAP_MS && !entry.isWriteOff)
    .flatMap((entry) => {
      const debt = findPlan(debts, entry.planId);
      return debt && !isReplaced(entry) ? toEntryLoan(debt, entry, ledger.timeZone) : [];
    });
}

/** Matches `stated`, the transaction that a capture would create, with a loan or repayment that was typed before it. */
export function findTypedLoan(batch: Batch, stated: Draft<Transaction>): ScheduledMatch | TransactionMatch | undefined {
  const transactionLoans = batch.transactions
    .listByKeys(listTransactionAmounts(stated).map(getEnteredKey), getRangeAround(stated.occurredAt, MAX_GAP_MS))
    .flatMap((transaction) => toTransactionLoan(batch.data.debts, transaction) ?? []);
  const loans = [...transactionLoans, ...listEntryLoans(batch, stated)];
  const match = selectLoanMatch(
    batch,
    loans.map((loan) => ({ loan, stated })),
  );
  if (!match) return undefined;
  const { verdict, loan } = match;
  return loan.transaction
    ? { kind: 'recorded', verdict, transaction: loan.transaction }
    : { kind: 'scheduled', verdict, occurrence: loan, transaction: { ...stated, link: loan.link } };
}

/** Matches `loan`, which is being saved, with a transaction that the bank stated before it. */
export function findStatedLoan(batch: Batch, loan: TypedLoan): LoanMatch | undefined {
  const pairs = batch.transactions
    .listByKeys([loan.amountMinor], getRangeAround(loan.occurredAt, MAX_GAP_MS))
    .filter(({ captureId }) => captureId !== undefined)
    .map((stated) => ({ loan, stated }));
  return selectLoanMatch(batch, pairs);
}
