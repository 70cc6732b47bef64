import { listSharedSources } from '@safi/core/account';
import { getMonth } from '@safi/core/calendar';
import { listOccurrences, type Occurrence } from '@safi/core/plans';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import { getProjectionId, type Household } from './household';
import { matchMember, planMemberAnswer } from './memberTransfers';
import { getOwnProjections } from './planProjections';
import { buildStatedPayment, findBillCandidate, isBillRejected, planSharedBillAnswer } from './sharedBills';

const QUESTION_MONTH_COUNT = 2;

export interface SharedBillPayment {
  projection: Draft<Transaction>;
  occurrence: Occurrence;
  isSettled: boolean;
}

export type HouseholdQuestion =
  | { kind: 'member'; source: Transaction; memberId: string }
  | { kind: 'bill'; source: Transaction; payment: SharedBillPayment };

/** Returns the shared bill that the shared transaction `source` settles, or may settle. */
export function findSharedBillPayment(household: Household, source: Draft<Transaction>): SharedBillPayment | undefined {
  const { personal, shared } = household;
  const projection = getOwnProjections(shared, getMonth(source.localDate)).get(getProjectionId(personal, source.id));
  if (!projection) return undefined;
  const { link } = projection;
  const occurrence = link?.dueDate
    ? listOccurrences(shared, { startDate: link.dueDate, endDate: link.dueDate }).find(
        ({ kind, sourceId }) => kind === link.kind && sourceId === link.id,
      )
    : findBillCandidate(shared, buildStatedPayment(shared, projection, source))?.occurrence;
  return occurrence && { projection, occurrence, isSettled: link !== undefined };
}

/** Returns the personal transaction behind one of the user's own projections. */
export function findProjectionSource(personal: AccountData, projection: Transaction): Transaction | undefined {
  return personal.transactions
    .find(({ month }) => month === getMonth(projection.localDate))
    ?.records.find(
      ({ id, localDate }) => localDate === projection.localDate && getProjectionId(personal, id) === projection.id,
    );
}

function findQuestion(household: Household, source: Transaction): HouseholdQuestion | undefined {
  const match = matchMember(household.shared, source);
  if (match.verdict === 'ask') return { kind: 'member', source, memberId: match.memberId };
  const payment = findSharedBillPayment(household, source);
  if (!payment || payment.isSettled || isBillRejected(household.shared, payment.projection)) return undefined;
  return { kind: 'bill', source, payment };
}

/** Returns the question about the newest shared transaction that may be a transfer to a member or a shared bill. */
export function findHouseholdQuestion(household: Household): HouseholdQuestion | undefined {
  const { personal, shared } = household;
  for (const { month } of personal.transactions.slice(0, QUESTION_MONTH_COUNT)) {
    for (const source of listSharedSources(personal, shared.ledger.id, month)) {
      const question = findQuestion(household, source);
      if (question) return question;
    }
  }
  return undefined;
}

export function planHouseholdAnswer(shared: AccountData, question: HouseholdQuestion, isSame: boolean): RecordChange[] {
  if (question.kind === 'bill') return planSharedBillAnswer(shared, question.payment, isSame);
  return planMemberAnswer(shared, question.source, isSame ? question.memberId : undefined);
}
