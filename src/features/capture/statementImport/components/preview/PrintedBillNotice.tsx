import type { PrintedBill } from '@safi/core/capture';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

export function PrintedBillNotice({ bill, currency }: { bill: PrintedBill; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatMoney } = useFormatter();
  const { dueDate, totalMinor = 0, minimumMinor = 0 } = bill;
  const amounts = formatDetails(
    totalMinor > 0 && formatMoney(totalMinor, currency),
    minimumMinor > 0 && t('cards.bill.minimum', { amount: formatMoney(minimumMinor, currency) }),
  );
  return (
    <Notice
      tint="purple"
      icon={CreditCard}
      title={t('cards.import.title', { date: formatDate(dueDate) })}
      message={amounts || t('cards.bill.nothingDue')}
    />
  );
}
