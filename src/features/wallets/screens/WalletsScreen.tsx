import { isLedgerOwner } from '@safi/core/ledger';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { EmptyMessage, IconButton, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePreferences, useSavePreferences } from '@/preferences';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { WalletsOverview } from '../components/overview/WalletsOverview';

export function WalletsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const savePreferences = useSavePreferences();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const canEdit = isLedgerOwner(data);
  const openForm = (): void => navigation.navigate('WalletForm');

  const actions = (
    <>
      <IconButton
        icon={areAmountsHidden ? EyeOff : Eye}
        accessibilityLabel={t(areAmountsHidden ? 'wallets.showAmounts' : 'wallets.hideAmounts')}
        onPress={() => savePreferences({ areAmountsHidden: !areAmountsHidden })}
      />
      {canEdit && <IconButton icon={Plus} accessibilityLabel={t('wallets.add')} onPress={openForm} />}
    </>
  );

  return (
    <Screen title={t('common.tabs.wallets')} actions={data.wallets.length > 0 && actions} onRefresh={syncNow}>
      {data.wallets.length > 0 ? (
        <WalletsOverview />
      ) : (
        <EmptyMessage
          icon={Wallet}
          scene="card"
          title={t('wallets.empty.title')}
          message={t(canEdit ? 'wallets.empty.message' : 'wallets.empty.memberMessage')}
          action={canEdit ? { label: t('wallets.add'), icon: Plus, onPress: openForm } : undefined}
        />
      )}
    </Screen>
  );
}
