import { getLocalDate } from '@safi/core/calendar';
import { getMovementKind } from '@safi/core/ledger';
import { getLoanDirection, getPaidAmount, sumMovements } from '@safi/core/plans';
import type { Debt, Draft, Transaction } from '@safi/core/records';

import { findAnswer } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { compareVerdicts, type ScheduledMatch } from '../matching/match';
import { comparePayees, findPayee } from './comparePayees';
import { listOtherMovements, MAX_OVERPAYMENT_RATIO } from './shareRepayments';
import { findLoanAnswerKey } from './typedLoans';

function canRepayLoan(stated: Draft<Transaction>): boolean {
  if (stated.link || stated.categoryId === 'salary') return false;
  const kind = getMovementKind(stated);
  return kind === 'income' || (kind === 'spending' && stated.type === 'transfer');
}

function compareDebt(batch: Batch, stated: Draft<Transaction>, payee: string, debt: Debt): ScheduledMatch | undefined {
  const answerKey = findLoanAnswerKey(batch, stated, debt.id);
  const answer = answerKey && findAnswer(batch.data, answerKey)?.verdict;
  // A `separate` answer is ignored: one gift does not rule out a later repayment.
  if (answer !== 'same' && comparePayees(payee, debt.name, true) !== 'same') return undefined;

  const { timeZone } = batch.data.ledger;
  const movements = listOtherMovements(batch, debt, stated).filter(
    ({ isIncrease, occurredAt }) => !isIncrease || getLocalDate(occurredAt, timeZone) <= stated.localDate,
  );
  const loan = movements.find(({ isIncrease, isShare }) => isIncrease && !isShare);
  const owedMinor = sumMovements(movements);
  const paidMinor = getPaidAmount(batch.data, stated, debt.currency);
  if (!loan || paidMinor === undefined || paidMinor > owedMinor * MAX_OVERPAYMENT_RATIO) return undefined;
  const dueDate = getLocalDate(loan.occurredAt, timeZone);
  return {
    kind: 'scheduled',
    verdict: answer === 'same' && paidMinor <= owedMinor ? 'same' : 'ask',
    occurrence: { name: debt.name, amountMinor: owedMinor, currency: debt.currency, dueDate },
    transaction: { ...stated, link: { kind: 'debt', id: debt.id } },
    isLoanRepayment: true,
  };
}

/** Matches `stated`, the transaction that a capture would create, with an open loan of the person whom it names. */
export function findLoanRepayment(batch: Batch, stated: Draft<Transaction>): ScheduledMatch | undefined {
  const payee = canRepayLoan(stated) ? findPayee(batch, stated) : undefined;
  if (payee === undefined) return undefined;
  return batch.data.debts
    .filter((debt) => getLoanDirection(debt) !== stated.direction)
    .flatMap((debt) => compareDebt(batch, stated, payee, debt) ?? [])
    .sort(compareVerdicts)[0];
}
