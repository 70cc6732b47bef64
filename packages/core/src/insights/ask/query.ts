import type { DateRange } from '@safi/core/calendar';

export type Measure =
  | 'spending'
  | 'spendingWithout'
  | 'income'
  | 'net'
  | 'refunds'
  | 'largest'
  | 'categories'
  | 'merchants'
  | 'paymentCount'
  | 'lastPayment'
  | 'nextPayment'
  | 'lastIncome'
  | 'nextIncome'
  | 'withdrawals'
  | 'sent'
  | 'averageSpending'
  | 'averageIncome'
  | 'balance'
  | 'available'
  | 'cardMinimum'
  | 'trips'
  | 'lastTrip'
  | 'tripBudget'
  | 'netWorth'
  | 'budget'
  | 'safeToSpend'
  | 'affordability'
  | 'paydayBalance'
  | 'bills'
  | 'subscriptions'
  | 'debts'
  | 'owedToMe'
  | 'iOwe'
  | 'goals'
  | 'installments'
  | 'nextInstallment'
  | 'weekAllowance'
  | 'monthEndBalance'
  | 'largestBill'
  | 'largestSubscription'
  | 'lastInstallment'
  | 'monthlyInstallments'
  | 'topDay'
  | 'totalOwed'
  | 'dueInstallments'
  | 'circles'
  | 'circlePayout';

export type TimeUnit = 'day' | 'week' | 'month' | 'year';

export interface Merchant {
  merchantKey: string;
  name: string;
}

export interface Member {
  userId: string;
  name: string;
}

/** Everything that a question states. */
export interface Query {
  measure: Measure;
  /** Undefined for a measure of the present, such as a balance. */
  range?: DateRange;
  comparisonRange?: DateRange;
  /** `spendingWithout` leaves out `categoryId` or `merchants`; every other measure is limited to them. */
  categoryId?: string;
  merchants?: Merchant[];
  /** A brand or item, as typed, that no merchant's name has. `categoryId` is its category. */
  unusedName?: string;
  /** Limits `categories` to several of them. */
  categoryIds?: string[];
  /** The name of a goal or an installment plan, or of the other party of a debt. */
  planName?: string;
  walletId?: string;
  /** The spender, in a shared ledger. */
  member?: Member;
  /** Every wallet or trip that one name fits. */
  recordIds?: string[];
  /** What an average is per. */
  unit?: TimeUnit;
  /** The price in an `affordability` question, in the ledger's currency. */
  amountMinor?: number;
  /** The length of a ranking. */
  rowCount?: number;
}
