import { getLocalDate, type Instant } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { Measure, Query } from '../query';
import {
  answerBalance,
  answerBills,
  answerLargestBill,
  answerLargestSubscription,
  answerNetWorth,
  answerNextIncome,
  answerNextPayment,
  answerSubscriptions,
} from './accountAnswers';
import type { Answer } from './answer';
import { answerAffordability, answerBudget, answerSafeToSpend, answerWeekAllowance } from './budgetAnswers';
import { answerMonthEndBalance, answerPaydayBalance } from './forecastAnswers';
import { answerAvailable, answerCardMinimum } from './cardAnswers';
import {
  answerCirclePayout,
  answerCircles,
  answerDebts,
  answerDebtTotal,
  answerGoals,
  answerInstallments,
  answerLastInstallment,
  answerMonthlyInstallments,
  answerNextInstallment,
  answerTotalOwed,
} from './planAnswers';
import {
  answerCategories,
  answerLargest,
  answerLastPayment,
  answerMerchants,
  answerPaymentCount,
  answerTopDay,
} from './rankingAnswers';
import type { Answerer } from './selection';
import {
  answerAverage,
  answerNet,
  answerSent,
  answerTotal,
  answerTotalWithout,
  answerWithdrawals,
} from './totalAnswers';
import { answerTripBudget, answerTrips } from './tripAnswers';

const ANSWERERS: Record<Exclude<Measure, 'netWorth'>, Answerer> = {
  spending: answerTotal,
  spendingWithout: answerTotalWithout,
  income: answerTotal,
  refunds: answerTotal,
  net: answerNet,
  averageSpending: answerAverage,
  averageIncome: answerAverage,
  largest: answerLargest,
  categories: answerCategories,
  merchants: answerMerchants,
  paymentCount: answerPaymentCount,
  lastPayment: answerLastPayment,
  nextPayment: answerNextPayment,
  lastIncome: answerLastPayment,
  nextIncome: answerNextIncome,
  withdrawals: answerWithdrawals,
  sent: answerSent,
  budget: answerBudget,
  safeToSpend: answerSafeToSpend,
  affordability: answerAffordability,
  paydayBalance: answerPaydayBalance,
  balance: answerBalance,
  available: answerAvailable,
  cardMinimum: answerCardMinimum,
  trips: answerTrips,
  lastTrip: answerTrips,
  tripBudget: answerTripBudget,
  bills: answerBills,
  subscriptions: answerSubscriptions,
  debts: answerDebts,
  owedToMe: answerDebtTotal,
  iOwe: answerDebtTotal,
  goals: answerGoals,
  installments: answerInstallments,
  nextInstallment: answerNextInstallment,
  weekAllowance: answerWeekAllowance,
  monthEndBalance: answerMonthEndBalance,
  largestBill: answerLargestBill,
  largestSubscription: answerLargestSubscription,
  lastInstallment: answerLastInstallment,
  monthlyInstallments: answerMonthlyInstallments,
  topDay: answerTopDay,
  totalOwed: answerTotalOwed,
  dueInstallments: answerBills,
  circles: answerCircles,
  circlePayout: answerCirclePayout,
};

export function answerQuery(data: AccountData, query: Query, now: Instant): Answer {
  if (query.measure === 'netWorth') return answerNetWorth(data, now);
  return ANSWERERS[query.measure](data, query, getLocalDate(now, data.ledger.timeZone));
}
