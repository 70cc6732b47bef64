import { planReplacePostedGaps } from '@safi/core/wallets';
import { useEffect, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useServices } from '@/services/services';
import { useAccountData, useRecordStore } from '@/storage';

/** Replaces a posted gap of the active ledger as soon as a text, a statement row or an entry explains it. */
export function WalletTasks(): ReactNode {
  const data = useAccountData();
  const { clock } = useServices();
  const { commitChanges } = useRecordStore();

  useEffect(() => {
    const now = clock.getNow();
    if (planReplacePostedGaps(data, now).length === 0) return;
    commitChanges((latestData) => planReplacePostedGaps(latestData, now)).catch(
      createErrorReporter('replacePostedGaps'),
    );
  }, [data, clock, commitChanges]);
  return null;
}
