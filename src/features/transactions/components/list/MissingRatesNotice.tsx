import type { TransactionFilter } from '@safi/core/transactions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MissingRatesNotice({ count, filter }: { count: number; filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (count === 0) return null;

  function showMissingRates(): void {
    const title = t('transactions.list.missingRatesTitle');
    navigation.push('TransactionList', { ...filter, isRateMissing: true, title });
  }

  return (
    <Notice
      tint="amber"
      icon={CircleAlert}
      message={t('budgets.missingRate.transactions', { count })}
      action={{ label: t('budgets.missingRate.showTransactions'), onPress: showMissingRates }}
    />
  );
}
