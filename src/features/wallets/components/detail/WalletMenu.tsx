import { isCreditWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getWalletRestriction, getWalletSchedules, listMergeTargets } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionMenu, IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useWalletActions } from '../../hooks/useWalletActions';
import { useWalletValuation } from '../../hooks/useWalletValuation';
import { CreditLimitSheet } from '../balance/CreditLimitSheet';
import { ArchiveMenus } from './ArchiveMenus';
import { MergeWalletSheet } from './MergeWalletSheet';

/** The header buttons that edit, merge, archive, restore and delete a wallet. */
export function WalletMenu({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const restriction = getWalletRestriction(data, wallet.id);
  const { amountMinor = 0, isLocked } = useWalletValuation(wallet);
  const balanceMinor = isLocked ? 0 : amountMinor;
  const { rules, installmentPlans, circles } = getWalletSchedules(data, wallet.id);
  const scheduleNames = [...rules, ...installmentPlans, ...circles].map(({ name }) => name);
  const { archiveWallet, restoreWallet, deleteWallet } = useWalletActions(wallet);
  const [openMenu, setOpenMenu] = useState<'options' | 'archive' | 'limit' | 'merge'>();
  const closeMenu = (): void => setOpenMenu(undefined);

  const limitAction = {
    label: t(wallet.type === 'card' ? 'wallets.limit.title' : 'wallets.limit.overdraft'),
    icon: Gauge,
    onPress: () => setOpenMenu('limit'),
  };
  const mergeAction = {
    label: t('wallets.merge.title'),
    subtitle: t('wallets.merge.hint'),
    icon: Merge,
    onPress: () => setOpenMenu('merge'),
  };
  const restoreAction = { label: t('wallets.archive.restore'), icon: ArchiveRestore, onPress: restoreWallet };
  const archiveAction = {
    label: t('wallets.archive.action'),
    subtitle: t('wallets.archive.hint'),
    icon: Archive,
    onPress: () => (balanceMinor === 0 && scheduleNames.length === 0 ? archiveWallet() : setOpenMenu('archive')),
  };
  const deleteAction = {
    label: t('wallets.remove.action'),
    subtitle: restriction && t(`wallets.remove.${restriction}`),
    icon: Trash,
    isDestructive: true,
    isDisabled: restriction !== undefined,
    onPress: async () => {
      navigation.goBack();
      await deleteWallet();
    },
  };

  return (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('wallets.edit')}
        onPress={() => navigation.navigate('WalletForm', { walletId: wallet.id })}
      />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common.actions.more')}
        onPress={() => setOpenMenu('options')}
      />
      <ActionMenu
        isOpen={openMenu === 'options'}
        onClose={closeMenu}
        title={wallet.name}
        actions={[
          ...(wallet.type === 'bank' || isCreditWallet(data, wallet) ? [limitAction] : []),
          ...(listMergeTargets(data, wallet).length > 0 ? [mergeAction] : []),
          wallet.archived ? restoreAction : archiveAction,
          deleteAction,
        ]}
      />
      {openMenu === 'limit' && <CreditLimitSheet wallet={wallet} onClose={closeMenu} />}
      {openMenu === 'merge' && <MergeWalletSheet wallet={wallet} onClose={closeMenu} />}
      {openMenu === 'archive' && (
        <ArchiveMenus wallet={wallet} balanceMinor={balanceMinor} scheduleNames={scheduleNames} onClose={closeMenu} />
      )}
    </>
  );
}
