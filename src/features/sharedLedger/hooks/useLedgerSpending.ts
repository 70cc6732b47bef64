import { getSpendingByMember, type LedgerSpending } from '@safi/core/account';
import { getLocalDate, type DateRange } from '@safi/core/calendar';
import { getPayPeriod } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { useMemo } from 'react';

import { useClockValue } from '@/session';

/** `periodOffset` is 0 for the ledger's current period and -1 for the previous one. */
export function useLedgerSpending(data: AccountData, periodOffset: number): LedgerSpending & { period: DateRange } {
  const today = useClockValue((now) => getLocalDate(now, data.ledger.timeZone));
  return useMemo(() => {
    const period = getPayPeriod(data, today, periodOffset);
    return { period, ...getSpendingByMember(data, period) };
  }, [data, today, periodOffset]);
}
