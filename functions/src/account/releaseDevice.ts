import type { CallableHandler } from '../shared/callableHandler';
import { commitServerChanges, getRecord } from '../shared/serverRecords';

export const releaseDevice: CallableHandler<'releaseDevice'> = async (
  { deviceId },
  { userId },
  { database, getNow },
) => {
  await database.runTransaction(async (transaction) => {
    const entitlement = await getRecord(transaction, 'entitlements', { id: userId }, userId);
    if (entitlement?.activeDeviceId !== deviceId) return;
    const record = { ...entitlement, activeDeviceId: undefined };
    await commitServerChanges(transaction, [{ collection: 'entitlements', record }], { userId, now: getNow() });
  });
  return {};
};
