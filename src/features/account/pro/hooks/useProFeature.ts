import { hasPro, type ProFeature } from '@safi/core/account';

import { navigationRef } from '@/navigation/navigationRef';
import { useClockValue } from '@/session';
import { useRecordStoreState } from '@/storage';

interface ProGate {
  isUnlocked: boolean;
  /** Opens the purchase screen, which leads with `feature`. */
  openPro: () => void;
}

export function useProFeature(feature: ProFeature): ProGate {
  const entitlement = useRecordStoreState(({ data }) => data?.entitlement);
  return {
    isUnlocked: useClockValue((now) => hasPro({ entitlement }, now)),
    openPro: () => navigationRef.navigate('Pro', { feature }),
  };
}
