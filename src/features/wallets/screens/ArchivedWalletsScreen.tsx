import { groupWallets } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { EmptyMessage, Notice, RowGroup, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { WalletRow } from '../components/WalletRow';

export function ArchivedWalletsScreen(): ReactNode {
  const { t } = useTranslation();
  const { archived } = groupWallets(useAccountData());
  return (
    <Screen title={t('wallets.archive.title')}>
      {archived.length === 0 ? (
        <EmptyMessage
          icon={Archive}
          tint="neutral"
          scene="card"
          title={t('wallets.archive.emptyTitle')}
          message={t('wallets.archive.emptyMessage')}
        />
      ) : (
        <>
          <RowGroup>
            {archived.map((wallet) => (
              <WalletRow key={wallet.id} wallet={wallet} />
            ))}
          </RowGroup>
          <Notice tint="neutral" message={t('wallets.archive.rule')} />
        </>
      )}
    </Screen>
  );
}
