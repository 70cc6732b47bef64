import { groupWallets } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { EmptyState, ListCard, Notice, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAccountData } from '../../../storage';
import { WalletRow } from '../components/WalletRow';

export function ArchivedWalletsScreen(): ReactNode {
  const { t } = useTranslation();
  const { archived } = groupWallets(useAccountData());
  return (
    <Screen title={t('wallets.archive.title')}>
      {archived.length === 0 ? (
        <EmptyState
          icon={Archive}
          tint="neutral"
          scene="card"
          title={t('wallets.archive.emptyTitle')}
          message={t('wallets.archive.emptyMessage')}
        />
      ) : (
        <>
          <ListCard>
            {archived.map((wallet) => (
              <WalletRow key={wallet.id} wallet={wallet} />
            ))}
          </ListCard>
          <Notice tint="neutral" message={t('wallets.archive.rule')} />
        </>
      )}
    </Screen>
  );
}
