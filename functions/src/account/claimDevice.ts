import type { CallableHandler } from '../shared/callableHandler';
import { commitServerChanges, getRecord } from '../shared/serverRecords';

export const claimDevice: CallableHandler<'claimDevice'> = async ({ deviceId }, { userId }, { database, getNow }) => {
  await database.runTransaction(async (transaction) => {
    const entitlement = await getRecord(transaction, 'entitlements', { id: userId }, userId);
    const record = { id: userId, plan: 'free' as const, ...entitlement, activeDeviceId: deviceId };
    await commitServerChanges(transaction, [{ collection: 'entitlements', record }], { userId, now: getNow() });
  });
  return {};
};
