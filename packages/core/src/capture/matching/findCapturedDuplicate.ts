import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { createBatch } from '../batch/batch';
import { listTransactionAmounts } from '../batch/indexKeys';
import { compareSameSide, listRecordedCandidates } from './findRecordedTransaction';
import { hasEqualAmount } from './match';

/** Returns the captured transaction of the same day that a typed entry may repeat, so that its form can warn. */
export function findCapturedDuplicate(data: AccountData, entry: Draft<Transaction>): Draft<Transaction> | undefined {
  return listRecordedCandidates(createBatch(data, entry.occurredAt), listTransactionAmounts(entry), entry).find(
    (captured) =>
      captured.captureId !== undefined &&
      captured.id !== entry.id &&
      captured.localDate === entry.localDate &&
      hasEqualAmount(captured, entry) &&
      (captured.direction === entry.direction
        ? compareSameSide(captured, entry, data.profile.country) !== 'separate'
        : captured.walletId === entry.counterpartWalletId),
  );
}
