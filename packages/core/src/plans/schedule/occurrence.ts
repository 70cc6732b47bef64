import type { DateRange } from '@safi/core/calendar';
import type { AccountData, Transaction, TransactionLink } from '@safi/core/records';

import type { BILL_KINDS, BillOccurrence } from '../bills/bill';

/** A payment within this many days of its due date is on time. */
export const MAX_TOLERANCE_DAY_COUNT = 7;

/** One due date of a rule, an installment plan or a circle, with the payment that is expected on it. */
export interface Occurrence
  extends
    Omit<BillOccurrence, 'kind'>,
    Pick<Transaction, 'direction' | 'counterpartWalletId' | 'isOwnTransfer' | 'merchant'> {
  kind: (typeof BILL_KINDS)[number] | 'circlePayout';
  /** A payment is divided among categories in the proportions of these. */
  splits?: Transaction['splits'];
  /** Nothing posts for it, so a payment that is not matched still counts once. */
  waitsForBank?: boolean;
  /** `amountMinor` is an estimate. */
  hasVaryingAmount?: boolean;
  /** False once it is paid, or when no payment is expected any more. */
  isOpen: boolean;
  /** The most days between a payment and `dueDate`, for a schedule whose step is under a month. */
  toleranceDayCount?: number;
}

export type OccurrenceKey = Pick<Occurrence, 'kind' | 'sourceId' | 'dueDate'>;

/** Returns the occurrences with a `dueDate` in `range`, paid ones included. */
export type OccurrenceSource = (data: AccountData, range: DateRange) => Occurrence[];

/** The id of the transaction that is built from an occurrence. Every device and the server derive the same. */
export function getOccurrenceId({ kind, sourceId, dueDate }: OccurrenceKey): string {
  // A circle's payout has the due date of one of its contributions.
  return kind === 'circlePayout' ? `${sourceId}_${dueDate}_payout` : `${sourceId}_${dueDate}`;
}

export function getOccurrenceLink({ kind, sourceId, dueDate }: OccurrenceKey): TransactionLink {
  return { kind, id: sourceId, dueDate };
}

/** Equal for the transactions that settle one occurrence. */
export function getLinkKey({ kind, id, dueDate }: TransactionLink): string {
  return [kind, id, dueDate].join(' ');
}
