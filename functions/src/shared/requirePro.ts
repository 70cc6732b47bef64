import { hasPro } from '@safi/core/account';
import { ApiError } from '@safi/core/api';

import type { ServerServices } from '../serverServices';
import { getRecord } from './serverRecords';

/** Throws `proRequired` unless `userId` has an unexpired Pro entitlement. */
export async function requirePro({ database, getNow }: ServerServices, userId: string): Promise<void> {
  const entitlement = await getRecord(database, 'entitlements', { id: userId }, userId);
  if (!hasPro({ entitlement }, getNow())) throw new ApiError('proRequired');
}
