import type { Ledger } from '@safi/core/records';

import { usePersonalAccountData } from '@/storage';

export function useSharedLedgers(): Ledger[] {
  return usePersonalAccountData().ledgers.filter(({ isShared }) => isShared);
}
