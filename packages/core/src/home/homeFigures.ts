import { getDayProgress, getSafeToSpend, type DayProgress } from '@safi/core/budgets';
import type { LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { getPayMonth } from '@safi/core/ledger';
import { listOutstandingBills, type Bill } from '@safi/core/plans';
import type { AccountData, Transaction } from '@safi/core/records';

import { listDueBills, type DayForecast } from './dayForecasts';
import { countStreakDays } from './streak';

const RECENT_TRANSACTION_COUNT = 5;

export interface HomeFigures extends DayForecast {
  dayProgress: DayProgress;
  streakDayCount: number;
  /** Newest first. */
  recentTransactions: Transaction[];
}

/** Returns the outstanding bills up to the end of next month, earliest first. A waiting text can pay one. */
export function listOpenBills(data: AccountData, today: LocalDate): Bill[] {
  const range = { startDate: getPayMonth(data, today, -1).startDate, endDate: getPayMonth(data, today, 1).endDate };
  return listOutstandingBills(previewWaitingTexts(data, today), range, today);
}

function listLatestTransactions(data: AccountData, today: LocalDate): Transaction[] {
  const transactions: Transaction[] = [];
  for (const { records } of data.transactions) {
    for (const transaction of records) {
      if (transaction.localDate <= today) transactions.push(transaction);
      if (transactions.length === RECENT_TRANSACTION_COUNT) return transactions;
    }
  }
  return transactions;
}

export function getHomeFigures(data: AccountData, today: LocalDate): HomeFigures {
  const bills = listOpenBills(data, today);
  const preview = previewWaitingTexts(data, today);
  const safeToSpend = getSafeToSpend(data, today, bills, preview);
  return {
    safeToSpend,
    dayProgress: getDayProgress(preview, safeToSpend),
    streakDayCount: countStreakDays(data.activeDays, today),
    dueBills: listDueBills(bills, today),
    recentTransactions: listLatestTransactions(data, today),
  };
}
