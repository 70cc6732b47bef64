import { getRecordPath, SERVER_DEVICE_ID, type IntakeStatus, type SyncedRecord } from '@safi/core/records';

import type { Database } from '../shared/database';

/**
 * Merges `fields` into the user's status. Every text of a burst writes this one document, so it uses no
 * transaction: `updatedAt` counts the writes, which keeps it increasing in whatever order they arrive.
 */
export function updateIntakeStatus(
  database: Database,
  userId: string,
  fields: Omit<IntakeStatus, keyof SyncedRecord>,
): Promise<void> {
  const record = { ...fields, id: userId, createdBy: userId, deviceId: SERVER_DEVICE_ID, deleted: false };
  return database.incrementField(getRecordPath({ collection: 'intakeStatuses', record }, userId), 'updatedAt', record);
}
