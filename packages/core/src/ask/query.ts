import type { DateRange } from '../calendar';

export type Measure =
  | 'spending'
  | 'income'
  | 'net'
  | 'refunds'
  | 'largest'
  | 'categories'
  | 'merchants'
  | 'paymentCount'
  | 'lastPayment'
  | 'nextPayment'
  | 'withdrawals'
  | 'averageSpending'
  | 'averageIncome'
  | 'balance'
  | 'netWorth'
  | 'budget'
  | 'safeToSpend'
  | 'affordability'
  | 'bills'
  | 'subscriptions';

export type TimeUnit = 'day' | 'week' | 'month' | 'year';

export interface Merchant {
  merchantKey: string;
  name: string;
}

/** Everything that a question states. */
export interface Query {
  measure: Measure;
  /** Undefined for a measure of the present, such as a balance. */
  range?: DateRange;
  comparisonRange?: DateRange;
  categoryId?: string;
  merchants?: Merchant[];
  walletId?: string;
  /** What an average is per. */
  unit?: TimeUnit;
  /** The price in an `affordability` question, in the ledger's currency. */
  amountMinor?: number;
  /** The length of a ranking. */
  rowCount?: number;
}
