import { findWallet, isAssetWallet, isCreditWallet, isLedgerOwner } from '@safi/core/ledger';
import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { CreditCardDetail } from '../cards/CreditCardDetail';
import { BalanceSection } from '../components/balance/BalanceSection';
import { WalletActions } from '../components/detail/WalletActions';
import { WalletMenu } from '../components/detail/WalletMenu';
import { WalletNotices } from '../components/detail/WalletNotices';
import { WalletPrices } from '../components/detail/WalletPrices';
import { WalletTransactions } from '../components/detail/WalletTransactions';
import { WalletTrendCard } from '../components/detail/WalletTrendCard';
import { MissingWallet } from '../components/MissingWallet';
import { WalletCard } from '../components/WalletCard';

export function WalletDetailScreen({ route }: ScreenProps<'WalletDetail'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const wallet = findWallet(data, route.params.walletId);
  if (!wallet) return <MissingWallet />;
  if (isCreditWallet(data, wallet)) return <CreditCardDetail wallet={wallet} />;

  return (
    <Screen
      title={t(`common.walletTypes.${wallet.type}`)}
      actions={isLedgerOwner(data) && <WalletMenu wallet={wallet} />}
      onRefresh={syncNow}
    >
      <WalletCard wallet={wallet} />
      <WalletNotices wallet={wallet} />
      {!wallet.archived && <WalletActions wallet={wallet} />}
      {!wallet.archived && !isAssetWallet(wallet) && <BalanceSection wallet={wallet} />}
      <WalletPrices wallet={wallet} />
      <WalletTrendCard wallet={wallet} />
      {!isAssetWallet(wallet) && <WalletTransactions wallet={wallet} />}
    </Screen>
  );
}
