import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { useSyncNow } from '@/sync';
import { PurchaseContext } from '../hooks/usePurchases';
import { useVerificationRetry } from '../hooks/useVerificationRetry';
import { createPurchaseController } from '../services/purchaseController';
import { addStoreTimeouts } from '../services/storeTimeouts';

/** Submits unfinished purchases at start, in the foreground, on connection and when the store reports a change. */
export function PurchaseProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const syncNow = useSyncNow();
  const controller = useMemo(
    () => createPurchaseController({ ...services, billing: addStoreTimeouts(services.billing) }, syncNow),
    [services, syncNow],
  );
  useVerificationRetry(controller);

  useEffect(() => {
    const { appLifecycle, billing, connectivity } = services;
    const submitPurchases = (): void => void controller.submitUnfinishedPurchases();
    const unsubscribers = [
      subscribeToForeground(appLifecycle, submitPurchases),
      billing.subscribeToUpdates(submitPurchases),
      connectivity.subscribeToStatus((isOnline) => isOnline && submitPurchases()),
    ];
    submitPurchases();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [controller, services]);

  return <PurchaseContext value={controller}>{children}</PurchaseContext>;
}
