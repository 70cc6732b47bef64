import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import {
  getPaymentDate,
  listInstallmentOccurrences,
  listNoticeOccurrences,
  listOccurrences,
  MAX_TOLERANCE_DAY_COUNT,
  type Occurrence,
} from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

import { MAX_OVERDUE_DAY_COUNT, type CashFlow } from './cashFlow';
import type { ForecastWallets } from './forecastWallets';

/** An open occurrence of a rule, plan or circle, or a lender's due notice. */
export interface ScheduledPayment extends Omit<Occurrence, 'kind' | 'isOpen'>, Pick<CashFlow, 'kind' | 'date'> {
  /** The amount in the ledger's currency, or undefined when the exchange rate is missing. */
  ledgerMinor: number | undefined;
}

/** An overdue bill counts today. Late income is expected tomorrow for a week, and then no more. */
function findExpectedDate(
  { dueDate, direction }: Pick<Occurrence, 'dueDate' | 'direction'>,
  today: LocalDate,
): LocalDate | undefined {
  if (dueDate >= today) return dueDate;
  if (direction === 'debit') return today;
  return addDays(dueDate, MAX_TOLERANCE_DAY_COUNT) >= today ? addDays(today, 1) : undefined;
}

/** Returns what is expected in `range`, which starts today, in any wallet. */
export function listScheduledPayments(data: AccountData, { startDate: today, endDate }: DateRange): ScheduledPayment[] {
  const dueRange = { startDate: addDays(today, -MAX_OVERDUE_DAY_COUNT), endDate };
  const notices = listNoticeOccurrences(data, dueRange).map((bill) => ({ ...bill, direction: 'debit' as const }));
  // An installment stays owed at any age.
  const olderInstallments = listInstallmentOccurrences(data, {
    startDate: '',
    endDate: addDays(dueRange.startDate, -1),
  });
  const occurrences = [...olderInstallments, ...listOccurrences(data, dueRange)];
  return [...occurrences.filter(({ isOpen }) => isOpen), ...notices].flatMap((payment) => {
    const date = findExpectedDate({ ...payment, dueDate: getPaymentDate(data, payment) }, today);
    return date ? { ...payment, date, ledgerMinor: convertOnDate(data, payment, data.ledger.currency, today) } : [];
  });
}

/** Leaves out transfers between counted wallets, and a credit card's charges and repayments, which its bills cover. */
export function listScheduledFlows(
  payments: readonly ScheduledPayment[],
  { balanceById, creditCards }: ForecastWallets,
): CashFlow[] {
  return payments.flatMap((payment) => {
    const { walletId, counterpartWalletId, direction, ledgerMinor, hasVaryingAmount } = payment;
    if (creditCards.some(({ id }) => id === counterpartWalletId)) return [];
    const isCounted = walletId === undefined || balanceById.has(walletId);
    if (ledgerMinor === undefined || isCounted === balanceById.has(counterpartWalletId)) return [];
    const isOutflow = isCounted && direction === 'debit';
    return { ...payment, changeMinor: isOutflow ? -ledgerMinor : ledgerMinor, isEstimate: hasVaryingAmount };
  });
}
