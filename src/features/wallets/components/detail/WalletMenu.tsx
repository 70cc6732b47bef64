import type { Wallet } from '@safi/core/records';
import { getWalletRestriction } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionMenu, IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useWalletActions } from '../../hooks/useWalletActions';
import { useWalletValuation } from '../../hooks/useWalletValuation';
import { RemainingBalanceMenu } from './RemainingBalanceMenu';

/** The header buttons that edit, archive, restore and delete a wallet. */
export function WalletMenu({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restriction = getWalletRestriction(useAccountData(), wallet.id);
  const { amountMinor = 0, isLocked } = useWalletValuation(wallet);
  const { archiveWallet, restoreWallet, deleteWallet } = useWalletActions(wallet);
  const [openMenu, setOpenMenu] = useState<'options' | 'remainingBalance'>();
  const closeMenu = (): void => setOpenMenu(undefined);

  const restoreAction = { label: t('wallets.archive.restore'), icon: ArchiveRestore, onPress: restoreWallet };
  const archiveAction = {
    label: t('wallets.archive.action'),
    subtitle: t('wallets.archive.hint'),
    icon: Archive,
    onPress: amountMinor === 0 || isLocked ? archiveWallet : () => setOpenMenu('remainingBalance'),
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
        actions={[wallet.archived ? restoreAction : archiveAction, deleteAction]}
      />
      {openMenu === 'remainingBalance' && (
        <RemainingBalanceMenu wallet={wallet} balanceMinor={amountMinor} onClose={closeMenu} />
      )}
    </>
  );
}
