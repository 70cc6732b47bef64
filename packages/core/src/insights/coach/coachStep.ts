import type { TransactionFilter } from '@safi/core/transactions';

/** Lower comes first: money at risk, then gaps in the figures, then this month's budget, then habits. */
export const PRIORITY_BY_KIND = {
  overdueBills: 0,
  doubleCharge: 0,
  unusualCharge: 0,
  waitingCaptures: 1,
  missingRates: 1,
  possibleRefund: 1,
  missingTarget: 2,
  overTarget: 2,
  overLimit: 2,
  nearLimit: 3,
  priceRise: 3,
  missingLimit: 4,
  untrackedSubscription: 4,
  surplus: 4,
  fees: 4,
} as const;

export type CoachStepKind = keyof typeof PRIORITY_BY_KIND;

export type CoachAction =
  | { type: 'openBills' | 'openInbox' | 'createTransfer' }
  | { type: 'openTransaction' | 'countAsRefund' | 'createRule'; transactionId: string }
  | { type: 'openSubscription'; subscriptionId: string }
  | { type: 'listTransactions'; filter: TransactionFilter }
  /** Without `categoryId`, the monthly target. */
  | { type: 'editLimit'; categoryId?: string };

export interface CoachStep {
  kind: CoachStepKind;
  /** The amount at stake, in the ledger's currency. It orders the steps of one priority. */
  amountMinor: number;
  action: CoachAction;
  merchant?: string;
  categoryId?: string;
  /** Of bills, captures, transactions or remaining days, depending on `kind`. */
  count?: number;
}
