import { detectSubscriptions, type RepeatingPayment } from '@safi/core/plans';
import { useMemo } from 'react';

import { useToday } from '@/session';
import { useAccountData } from '@/storage';

export function useSubscriptions(): RepeatingPayment[] {
  const data = useAccountData();
  const today = useToday();
  return useMemo(() => detectSubscriptions(data, today), [data, today]);
}
