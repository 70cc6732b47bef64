import { getMerchantKey } from '@safi/core/merchants';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function MerchantRow({ merchant }: { merchant: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      icon={Store}
      title={t('transactions.detail.history')}
      subtitle={t('transactions.detail.historyHint', { merchant })}
      hasChevron
      onPress={() => navigation.push('TransactionList', { title: merchant, merchantKeys: [getMerchantKey(merchant)] })}
    />
  );
}
