import type { BudgetProgress } from '@safi/core/budgets';
import type { DateRange, LocalDate } from '@safi/core/calendar';
import type { CategoryAmount } from '@safi/core/ledger';
import type {
  Bill,
  CircleProgress,
  DebtProgress,
  GoalProgress,
  InstallmentProgress,
  RepeatingPayment,
} from '@safi/core/plans';
import type { Transaction, Trip, Wallet } from '@safi/core/records';
import type { TransactionFilter } from '@safi/core/transactions';

import type { MerchantSpending, Ranked } from '../../rankings';

/** Selects the sentence that explains the figure. */
export type Outcome =
  | 'noTransactions'
  | 'total'
  | 'merchantTotal'
  | 'unusedName'
  | 'listTotal'
  | 'totalWithout'
  | 'more'
  | 'less'
  | 'same'
  | 'shortHistory'
  | 'surplus'
  | 'deficit'
  | 'largest'
  | 'topDay'
  | 'ranking'
  | 'paymentCount'
  | 'lastPayment'
  | 'nextPayment'
  | 'noNextPayment'
  | 'nextIncome'
  | 'nextPeriod'
  | 'noNextIncome'
  | 'average'
  | 'walletBalance'
  | 'unknownBalance'
  | 'totalBalance'
  | 'eachBalance'
  | 'holdings'
  | 'availableCredit'
  | 'cardMinimum'
  | 'noCardMinimum'
  | 'trips'
  | 'noTrips'
  | 'noTripBudget'
  | 'netWorth'
  | 'noLimit'
  | 'weekAllowance'
  | 'noTarget'
  | 'withinLimit'
  | 'overLimit'
  | 'safeToSpend'
  | 'affordableToday'
  | 'affordableThisMonth'
  | 'exceedsLimit'
  | 'unaffordable'
  | 'paydaySurplus'
  | 'paydayShortfall'
  | 'paydayShortHistory'
  | 'monthEndBalance'
  | 'paydayUnknownBalance'
  | 'bills'
  | 'noBills'
  | 'monthlySubscriptions'
  | 'yearlySubscriptions'
  | 'noSubscriptions'
  | 'debts'
  | 'owedToMe'
  | 'iOwe'
  | 'noDebts'
  | 'totalOwed'
  | 'settledDebts'
  | 'goals'
  | 'noGoals'
  | 'installments'
  | 'lastInstallment'
  | 'monthlyInstallments'
  | 'noInstallments'
  | 'circles'
  | 'noCircles'
  | 'circlePayout'
  | 'noCirclePayout';

export interface RangeAmount {
  range: DateRange;
  amountMinor: number;
}

export interface MemberAmount {
  spenderId: string;
  amountMinor: number;
}

/** Amounts are in the ledger's currency unless `currency` is set. */
export interface Answer {
  outcome: Outcome;
  /** The main figure. */
  amountMinor?: number;
  currency?: string;
  /** The second figure, the count and the date that the sentence of `outcome` names. */
  detailMinor?: number;
  count?: number;
  date?: LocalDate;
  /** An amount is left out for lack of an exchange rate. */
  isRateMissing?: boolean;
  /** Selects the transactions behind the figure. */
  filter?: TransactionFilter;
  /** The latest months, for a chart. */
  trend?: RangeAmount[];
  comparedRanges?: Ranked<RangeAmount>[];
  progress?: BudgetProgress;
  transactions?: Transaction[];
  categories?: Ranked<CategoryAmount>[];
  merchants?: Ranked<MerchantSpending>[];
  members?: MemberAmount[];
  wallets?: Wallet[];
  trips?: { trip: Trip; amountMinor: number }[];
  bills?: Bill[];
  subscriptions?: RepeatingPayment[];
  debts?: DebtProgress[];
  goals?: GoalProgress[];
  installments?: InstallmentProgress[];
  circles?: CircleProgress[];
}
