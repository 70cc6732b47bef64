import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { EmptyMessage, Screen } from '@/components';
import { useTranslation } from '@/i18n';

export function MissingWallet(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.wallets')}>
      <EmptyMessage
        icon={Wallet}
        tint="neutral"
        scene="card"
        title={t('wallets.missing.title')}
        message={t('wallets.missing.message')}
      />
    </Screen>
  );
}
