import { getInstant } from '@safi/core/calendar';
import type { Wallet } from '@safi/core/records';
import { getBalanceStatus, type BalanceStatus } from '@safi/core/wallets';
import { useMemo } from 'react';

import { useToday } from '@/session';
import { useAccountData } from '@/storage';

export function useBalanceStatus(wallet: Wallet): BalanceStatus {
  const data = useAccountData();
  const today = useToday();
  return useMemo(
    () => getBalanceStatus(data, wallet, getInstant(today, '23:59', data.ledger.timeZone)),
    [data, wallet, today],
  );
}
