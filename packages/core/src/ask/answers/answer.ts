import type { Bill } from '../../bills';
import type { BudgetProgress } from '../../budgets';
import type { DateRange, LocalDate } from '../../calendar';
import type { CircleProgress } from '../../circles';
import type { DebtProgress } from '../../debts';
import type { GoalProgress } from '../../goals';
import type { MerchantSpending, Ranked } from '../../insights';
import type { InstallmentProgress } from '../../installments';
import type { CategoryAmount } from '../../ledger';
import type { Transaction, Wallet } from '../../records';
import type { Subscription } from '../../subscriptions';
import type { TransactionFilter } from '../../transactions';

/** Selects the sentence that explains the figure. */
export type Outcome =
  | 'noTransactions'
  | 'total'
  | 'merchantTotal'
  | 'listTotal'
  | 'totalWithout'
  | 'more'
  | 'less'
  | 'same'
  | 'shortHistory'
  | 'surplus'
  | 'deficit'
  | 'largest'
  | 'ranking'
  | 'paymentCount'
  | 'lastPayment'
  | 'nextPayment'
  | 'noNextPayment'
  | 'nextIncome'
  | 'noNextIncome'
  | 'average'
  | 'walletBalance'
  | 'totalBalance'
  | 'netWorth'
  | 'noLimit'
  | 'noTarget'
  | 'withinLimit'
  | 'overLimit'
  | 'safeToSpend'
  | 'affordableToday'
  | 'affordableThisMonth'
  | 'exceedsLimit'
  | 'unaffordable'
  | 'bills'
  | 'noBills'
  | 'monthlySubscriptions'
  | 'yearlySubscriptions'
  | 'noSubscriptions'
  | 'debts'
  | 'owedToMe'
  | 'iOwe'
  | 'noDebts'
  | 'goals'
  | 'noGoals'
  | 'installments'
  | 'noInstallments'
  | 'circles'
  | 'noCircles'
  | 'circlePayout'
  | 'noCirclePayout';

export interface RangeAmount {
  range: DateRange;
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
  wallets?: Wallet[];
  bills?: Bill[];
  subscriptions?: Subscription[];
  debts?: DebtProgress[];
  goals?: GoalProgress[];
  installments?: InstallmentProgress[];
  circles?: CircleProgress[];
}
