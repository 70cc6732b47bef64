import { detectRepeatingCharges, type RepeatingPayment } from '@safi/core/plans';
import { useMemo } from 'react';

import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** Returns the detected subscriptions and bills, each with a name. */
export function useSubscriptions(): RepeatingPayment[] {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  return useMemo(
    () =>
      detectRepeatingCharges(data, today).map((payment) => ({
        ...payment,
        merchant: payment.merchant || t('recurring.subscriptions.unnamed'),
      })),
    [data, today, t],
  );
}
