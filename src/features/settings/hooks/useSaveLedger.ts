import type { Ledger } from '@safi/core/records';

import { useRecordStore } from '../../../storage';

export function useSaveLedger(): (changes: Partial<Pick<Ledger, 'monthStartDay' | 'timeZone'>>) => Promise<void> {
  const { commitChanges } = useRecordStore();
  return (changes) => commitChanges(({ ledger }) => [{ collection: 'ledgers', record: { ...ledger, ...changes } }]);
}
