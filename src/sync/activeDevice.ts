import { hasPro } from '@safi/core/account';
import { ledgerSchema } from '@safi/core/records';

import type { RemoteDocument } from '@/services/remoteStore';
import type { SyncContext } from './syncContext';

/** A free account has one active phone. Every phone of a Pro account, or of an unclaimed one, is active. */
export function isActiveDevice({ store, clock }: Pick<SyncContext, 'store' | 'clock'>): boolean {
  const entitlement = store.state.getState().personalData?.entitlement;
  const activeDeviceId = entitlement?.activeDeviceId ?? store.deviceId;
  return activeDeviceId === store.deviceId || hasPro({ entitlement }, clock.getNow());
}

/** Returns the ledgers of other owners. An owner's plan covers the members, so an inactive phone syncs these too. */
export function filterJoinedLedgers(ledgerDocuments: readonly RemoteDocument[], userId: string): RemoteDocument[] {
  return ledgerDocuments.filter(({ data }) => {
    const ledger = ledgerSchema.safeParse(data).data;
    return ledger !== undefined && ledger.ownerId !== userId;
  });
}
