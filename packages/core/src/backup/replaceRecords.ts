import { PENDING_FIELDS } from '@safi/core/capture';
import {
  hasSameContent,
  type Capture,
  type CollectionName,
  type RecordChange,
  type StoredRecord,
} from '@safi/core/records';

/** An older version of these could share or upload what the user has since made private, or end a streak. */
const MERGED_COLLECTIONS: readonly CollectionName[] = ['sharingChoices', 'senderDecisions', 'activeDays'];

/** A shared ledger is only merged into, because its other members depend on its records. */
export function isReplaceable({ collection, record }: StoredRecord, personalLedgerId: string): boolean {
  return !MERGED_COLLECTIONS.includes(collection) && (!('ledgerId' in record) || record.ledgerId === personalLedgerId);
}

/** "Go back to this backup" for one record. It is a new edit, so it also wins on the user's other phones. */
export function planReplaceRecord(
  restored: StoredRecord,
  existing: StoredRecord | undefined,
): RecordChange | undefined {
  if (!existing) return { ...restored, updatedAt: restored.record.updatedAt };
  const areBothDeleted = restored.record.deleted && existing.record.deleted;
  return areBothDeleted || hasSameContent(restored.record, existing.record) ? undefined : restored;
}

function resetBankText(text: Capture, walletIds: ReadonlySet<string | undefined>): Capture {
  return {
    ...text,
    ...(text.state === 'posted' && { ...PENDING_FIELDS, isAutoPostBlocked: true }),
    walletId: walletIds.has(text.walletId) ? text.walletId : undefined,
  };
}

/** Deletes the records that the backup lacks. A bank text cannot be received again, so it returns to the inbox. */
export function planRemoveLaterRecords(
  laterRecords: readonly StoredRecord[],
  backupRecords: readonly StoredRecord[],
): RecordChange[] {
  const walletIds = new Set(
    backupRecords.flatMap(({ collection, record }) => (collection === 'wallets' && !record.deleted ? record.id : [])),
  );
  return laterRecords.flatMap(({ collection, record }): RecordChange | [] => {
    if (collection !== 'captures' || record.channel === 'import')
      return { collection, record: { ...record, deleted: true, matchedCaptureIds: undefined } } as RecordChange;
    const text = resetBankText(record, walletIds);
    return hasSameContent(text, record) ? [] : { collection, record: text };
  });
}
