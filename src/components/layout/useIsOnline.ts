import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/services';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribeToStatus, connectivity.isOnline);
}
