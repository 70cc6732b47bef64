import { isLedgerOwner } from '@safi/core/ledger';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { EmptyMessage, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

/** Replaces a form that requires a payment wallet while the ledger has none. */
export function NoWalletScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = isLedgerOwner(useAccountData());
  const openWalletForm = (): void => navigation.navigate('WalletForm');
  return (
    <Screen title={title}>
      <EmptyMessage
        icon={Wallet}
        scene="card"
        title={t('transactions.form.noWalletTitle')}
        message={t('transactions.form.noWalletMessage')}
        action={isOwner ? { label: t('transactions.form.addWallet'), icon: Plus, onPress: openWalletForm } : undefined}
      />
    </Screen>
  );
}
