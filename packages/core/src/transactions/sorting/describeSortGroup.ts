import { addMonths, getLocalTime, getMonth, type LocalDate, type Month } from '@safi/core/calendar';
import { findSourceCapture } from '@safi/core/capture';
import { getLedgerAmount, hasClockTime } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';

import type { SortGroup } from './getSortQueue';
import { sumNetSpending } from './unsortedTransactions';

const CHART_MONTH_COUNT = 6;
const MIN_HABIT_PAYMENT_COUNT = 3;
const TYPICAL_DIGIT_COUNT = 2;
const TIME_SAMPLE_COUNT = 9;
const DAY_PARTS = [
  { dayPart: 'night', endTime: '05:00' },
  { dayPart: 'morning', endTime: '12:00' },
  { dayPart: 'afternoon', endTime: '17:00' },
  { dayPart: 'evening', endTime: '24:00' },
] as const;

type DayPart = (typeof DAY_PARTS)[number]['dayPart'];

/** What helps the user to recognize a payee. */
export interface SortGroupDetails {
  paymentCount: number;
  latestDate: LocalDate;
  /** Oldest first, ending with the month of the latest payment. */
  months: { month: Month; amountMinor: number }[];
  /** The median payment, rounded unless all are equal. Undefined for fewer than three payments. */
  typicalMinor?: number;
  /** When most of the latest payments were made, by the times that their texts state. */
  dayPart?: DayPart;
  /** The bank's own spelling, where it says more than the name. */
  descriptor?: string;
}

function findDayPart(data: AccountData, payments: readonly Transaction[]): DayPart | undefined {
  const samples = payments.slice(0, TIME_SAMPLE_COUNT);
  const paymentsByDayPart = groupBy(samples, (payment) => {
    const capture = findSourceCapture(data, payment);
    if (!capture || !hasClockTime(capture)) return undefined;
    const time = getLocalTime(payment.occurredAt, data.ledger.timeZone);
    return DAY_PARTS.find(({ endTime }) => time < endTime)?.dayPart;
  });
  return [...paymentsByDayPart].find(([, { length }]) => length > samples.length / 2)?.[0];
}

function findDescriptor(data: AccountData, payment: Transaction): string | undefined {
  const capture = findSourceCapture(data, payment);
  const span = capture?.parsed.spans.find(({ field }) => field === 'merchant');
  const descriptor = span && capture?.rawText.slice(span.start, span.end).replace(/\s+/g, ' ');
  return descriptor?.toLowerCase() === payment.merchant?.toLowerCase() ? undefined : descriptor;
}

export function describeSortGroup(data: AccountData, { latest, transactions }: SortGroup): SortGroupDetails {
  const payments = transactions
    .filter(({ direction }) => direction === 'debit')
    .sort((first, second) => second.occurredAt - first.occurredAt);
  const latestDate = (payments[0] ?? latest).localDate;
  const transactionsByMonth = groupBy(transactions, ({ localDate }) => getMonth(localDate));
  const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = getMonth(addMonths(latestDate, index + 1 - CHART_MONTH_COUNT));
    return { month, amountMinor: sumNetSpending(data, transactionsByMonth.get(month) ?? []) };
  });
  const details = { paymentCount: payments.length, latestDate, months, descriptor: findDescriptor(data, latest) };
  if (payments.length < MIN_HABIT_PAYMENT_COUNT) return details;

  const amounts = payments
    .flatMap((payment) => getLedgerAmount(payment, data.ledger.currency) ?? [])
    .sort((first, second) => first - second);
  const medianMinor = amounts[Math.floor(amounts.length / 2)];
  const isFixed = amounts[0] === amounts.at(-1);
  const typicalMinor = isFixed ? medianMinor : medianMinor && Number(medianMinor.toPrecision(TYPICAL_DIGIT_COUNT));
  return { ...details, typicalMinor, dayPart: findDayPart(data, payments) };
}
