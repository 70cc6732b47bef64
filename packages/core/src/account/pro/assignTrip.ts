import { isDateInRange, type Instant } from '@safi/core/calendar';
import { affectsSpending, getMovementKind } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { hasPro } from './planStatus';

/** Adds a new, unscheduled purchase, refund or fee to the only trip abroad that has its date and currency. Requires Pro. */
export function assignTrip(data: AccountData, transaction: Draft<Transaction>, now: Instant): Draft<Transaction> {
  const { currency, localDate, link } = transaction;
  const isEligible = !link && affectsSpending(transaction) && getMovementKind(transaction) !== 'income';
  if (currency === data.ledger.currency || !isEligible) return transaction;
  const [trip, otherTrip] = data.trips.filter(
    (candidate) => candidate.currency === currency && isDateInRange(localDate, candidate),
  );
  return trip && !otherTrip && hasPro(data, now) ? { ...transaction, tripId: trip.id } : transaction;
}
