import type { Instant } from '@safi/core/calendar';
import { previewChanges, type AccountData, type RecordChange } from '@safi/core/records';

import { listSharedSources, planTransactionSharing } from './sharedSources';

/** Returns `changes` after a private choice for each transaction that they would share as a side effect. */
export function planKeepPrivate(data: AccountData, changes: RecordChange[], now: Instant): RecordChange[] {
  const sharedLedgerIds = new Set(data.sharingChoices.map(({ sharedLedgerId }) => sharedLedgerId));
  if (data.ledger.isShared || sharedLedgerIds.size === 0) return changes;
  const changedData = previewChanges(data, changes, now);
  const choices = [...sharedLedgerIds].flatMap((sharedLedgerId) =>
    changedData.transactions.flatMap(({ month }) => {
      const sharedIds = new Set(listSharedSources(data, sharedLedgerId, month).map(({ id }) => id));
      const newSources = listSharedSources(changedData, sharedLedgerId, month).filter(({ id }) => !sharedIds.has(id));
      return planTransactionSharing(data, sharedLedgerId, newSources, false);
    }),
  );
  return [...choices.map((choice) => ({ ...choice, updatedAt: now })), ...changes];
}
