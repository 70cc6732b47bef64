import type { LocalDate } from '@safi/core/calendar';
import { getInstantOnDate } from '@safi/core/plans';

import { useBalanceHint } from '@/features/transactions';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';

/** Says so when a movement on `date` leaves today's balance of the wallet as it is. */
export function useMovementBalanceHint(walletId: string | undefined, date: LocalDate): string | undefined {
  const data = useAccountData();
  const { clock } = useServices();
  return useBalanceHint(data, walletId, getInstantOnDate(data, date, clock.getNow()));
}
