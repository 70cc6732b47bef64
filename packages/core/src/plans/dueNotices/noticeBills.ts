import { addDays, isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import {
  findInPartitions,
  MAX_NAME_LENGTH,
  memoizeByPartition,
  type AccountData,
  type MatchAnswer,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { listDueNotices, type DueNotice } from './dueNotice';
import { isPlannedNotice, listPossiblePayments } from './matchDueNotice';

export const NOTICE_CATEGORY_ID = 'paymentPlans';
const UNNAMED_LOAN_NAMES = { en: 'Loan payment', ar: 'قسط قرض' };
/** An earlier notice that is this close can compete for the same payment. */
const COMPETING_DAY_COUNT = 31;

/** A due notice that no plan or rule covers. */
export interface NoticeBill extends DueNotice {
  name: string;
  status: 'offered' | 'accepted' | 'dismissed';
  payment?: Transaction;
}

const indexAnswers = memoizeByPartition(
  (answers: readonly MatchAnswer[]) =>
    new Map(answers.filter(({ kind }) => kind === 'dueNotice').map((answer) => [answer.id, answer])),
);

/** Accepting a notice also accepts its lender's later ones, until the user dismisses one. */
function applyAnswers(data: AccountData): NoticeBill[] {
  const acceptedLenders = new Set<string>();
  return listDueNotices(data).map((notice) => {
    const { id, lender, merchant } = notice;
    const { verdict, targetId } = indexAnswers(data.matchAnswers).get(id) ?? {};
    if (verdict === 'same') acceptedLenders.add(lender);
    if (verdict === 'separate') acceptedLenders.delete(lender);
    const openStatus = acceptedLenders.has(lender) ? 'accepted' : 'offered';
    const name = [lender, merchant].filter(Boolean).join(' · ').slice(0, MAX_NAME_LENGTH);
    return {
      ...notice,
      name: name || UNNAMED_LOAN_NAMES[data.profile.language],
      status: verdict === 'separate' ? 'dismissed' : openStatus,
      payment: targetId === undefined ? undefined : findInPartitions(data.transactions, targetId),
    };
  });
}

const matchNotices = memoizeByPartition((data: AccountData, startDate: LocalDate, endDate: LocalDate) => {
  const competingRange = { startDate: addDays(startDate, -COMPETING_DAY_COUNT), endDate };
  const bills = applyAnswers(data).filter(
    (bill) => isDateInRange(bill.dueDate, competingRange) && !isPlannedNotice(data, bill),
  );
  const usedPayments = new Set(bills.map(({ payment }) => payment));
  return bills
    .map((bill): NoticeBill => {
      const payment = bill.payment ?? listPossiblePayments(data, bill).find((other) => !usedPayments.has(other));
      usedPayments.add(payment);
      return { ...bill, payment };
    })
    .filter(({ dueDate }) => dueDate >= startDate);
});

/** Returns the accepted notices that are due in `range`, paid ones included. */
export function listNoticeBills(data: AccountData, { startDate, endDate }: DateRange): NoticeBill[] {
  return matchNotices(data, startDate, endDate).filter(({ status }) => status === 'accepted');
}

/** Returns the unpaid notices from `today` on that the user has not answered. */
export function listOfferedBills(data: AccountData, today: LocalDate): NoticeBill[] {
  const endDate = listDueNotices(data).at(-1)?.dueDate ?? today;
  return matchNotices(data, today, endDate).filter(({ status, payment }) => status === 'offered' && !payment);
}

export function findNoticeBill(data: AccountData, noticeId: string): NoticeBill | undefined {
  const dueDate = listDueNotices(data).find(({ id }) => id === noticeId)?.dueDate;
  return dueDate === undefined ? undefined : matchNotices(data, dueDate, dueDate).find(({ id }) => id === noticeId);
}

/** `paymentId` names the transaction that the user recorded for the bill, whatever its amount and date. */
export function planAnswerNotice(
  { id, name }: NoticeBill,
  status: 'accepted' | 'dismissed',
  paymentId?: string,
): RecordChange[] {
  const verdict = status === 'accepted' ? 'same' : 'separate';
  return [{ collection: 'matchAnswers', record: { id, kind: 'dueNotice', verdict, label: name, targetId: paymentId } }];
}
