import { hasPro } from '@safi/core/pro';

import type { SyncContext } from './syncContext';

/** A free account has one active phone. Every phone of a Pro account, or of an unclaimed one, is active. */
export function isActiveDevice({ store, clock }: Pick<SyncContext, 'store' | 'clock'>): boolean {
  const entitlement = store.state.getState().personalData?.entitlement;
  const activeDeviceId = entitlement?.activeDeviceId ?? store.deviceId;
  return activeDeviceId === store.deviceId || hasPro({ entitlement }, clock.getNow());
}
