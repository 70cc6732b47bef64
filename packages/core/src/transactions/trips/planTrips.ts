import type { AccountData, Draft, RecordChange, Trip } from '@safi/core/records';

import { listChangeableTransactions } from '../editing/planUpdateTransaction';
import { listRefunds } from '../refunds';
import { findTrip } from './tripTransactions';

export function planSaveTrip(data: AccountData, trip: Omit<Draft<Trip>, 'ledgerId'>): RecordChange[] {
  return [{ collection: 'trips', record: { ...trip, ledgerId: data.ledger.id } }];
}

/** Transactions keep their `tripId`, so that Undo needs neither Pro nor the right to change them. */
export function planDeleteTrip(data: AccountData, tripId: string): RecordChange[] {
  const trip = findTrip(data, tripId);
  return trip ? [{ collection: 'trips', record: { ...trip, deleted: true } }] : [];
}

/** The refunds of a purchase move with it. An undefined `tripId` removes the transactions from their trip. */
export function planAssignTrip(
  data: AccountData,
  transactionIds: readonly string[],
  tripId: string | undefined,
): RecordChange[] {
  const refundIds = transactionIds.flatMap((id) => listRefunds(data, id).map((refund) => refund.id));
  return listChangeableTransactions(data, [...new Set([...transactionIds, ...refundIds])])
    .filter((transaction) => transaction.tripId !== tripId)
    .map((transaction) => ({ collection: 'transactions', record: { ...transaction, tripId } }));
}
