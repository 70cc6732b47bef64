import { getMerchantKey } from '@safi/core/reference';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MerchantRow({ merchant }: { merchant: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ItemRow
      icon={Store}
      title={t('transactions.detail.history')}
      subtitle={t('transactions.detail.historyHint', { merchant })}
      hasChevron
      onPress={() => navigation.push('TransactionList', { title: merchant, merchantKeys: [getMerchantKey(merchant)] })}
    />
  );
}
