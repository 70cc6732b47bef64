import { Mutex } from 'async-mutex';
import { useEffect, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useServices } from '@/services/services';
import { enqueueIncomingShares } from '../queuedShares';

/** Mounted outside the session, so that a share is stored even while the app is locked or signed out. */
export function IncomingShareReceiver(): ReactNode {
  const services = useServices();

  useEffect(() => {
    const mutex = new Mutex();
    function receiveShares(): void {
      // After a failed write the system still has the share, and the next activation retries.
      mutex.runExclusive(() => enqueueIncomingShares(services)).catch(createErrorReporter('enqueueIncomingShares'));
    }
    receiveShares();
    return services.appLifecycle.subscribeToState((state) => {
      if (state === 'active') receiveShares();
    });
  }, [services]);

  return null;
}
