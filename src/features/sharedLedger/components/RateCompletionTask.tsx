import { planCompleteTransactions } from '@safi/core/wallets';
import { useEffect, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useLedgerData, useRecordStore } from '@/storage';

/** The owner enters rates but cannot change a member's transactions, so the member's phone applies each new rate. */
export function RateCompletionTask({ ledgerId }: { ledgerId: string }): ReactNode {
  const { commitChanges, getLedgerData } = useRecordStore();
  const rates = useLedgerData(ledgerId)?.rates;

  useEffect(() => {
    // After a failure the transactions still show as not counted, and the next start tries again.
    commitChanges(() => {
      const data = getLedgerData(ledgerId);
      return data ? planCompleteTransactions(data).map((change) => ({ ...change, isGenerated: true })) : [];
    }).catch(createErrorReporter('completeRates'));
  }, [commitChanges, getLedgerData, ledgerId, rates]);
  return null;
}
