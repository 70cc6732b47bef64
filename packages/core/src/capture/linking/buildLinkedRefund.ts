import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { createBatch } from '../batch/batch';
import { linkRefund } from '../posting/combineTransactions';
import { billRefund } from '../posting/stageBilledAmount';

/** Returns `credit` as the refund of `purchase`, with its category and its rate. */
export function buildLinkedRefund(data: AccountData, credit: Transaction, purchase: Transaction): Draft<Transaction> {
  return billRefund(createBatch(data, credit.occurredAt), linkRefund(data, credit, purchase), purchase);
}
