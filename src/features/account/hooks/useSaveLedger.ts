import type { Ledger } from '@safi/core/records';

import { useRecordStore } from '@/storage';

type LedgerSettings = Pick<Ledger, 'name' | 'monthStartDay' | 'paySchedules' | 'timeZone'>;

/** `ledgerId` need not be the active ledger. */
export function useSaveLedger(ledgerId: string): (changes: Partial<LedgerSettings>) => Promise<void> {
  const { commitChanges } = useRecordStore();
  return async (changes) => {
    await commitChanges(({ ledgers }) => {
      const ledger = ledgers.find(({ id }) => id === ledgerId);
      return ledger ? [{ collection: 'ledgers', record: { ...ledger, ...changes } }] : [];
    });
  };
}
