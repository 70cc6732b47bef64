import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';

import { ActionMenu } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useTransferAction } from '../../hooks/useTransferAction';
import { useWalletActions } from '../../hooks/useWalletActions';

interface RemainingBalanceMenuProps {
  wallet: Wallet;
  balanceMinor: number;
  scheduleTargetId?: string;
  onClose: () => void;
}

/** Asks what happens to the balance of a wallet that is being archived. */
export function RemainingBalanceMenu({
  wallet,
  balanceMinor,
  scheduleTargetId,
  onClose,
}: RemainingBalanceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { archiveWallet, closeWallet } = useWalletActions(wallet);
  const { onPress: openTransfer } = useTransferAction(wallet);
  const amount = formatMoney(balanceMinor, wallet.currency, { sign: 'never' });

  const transferAction = {
    label: t('wallets.archive.transfer'),
    subtitle: t('wallets.archive.transferHint'),
    icon: ArrowLeftRight,
    onPress: openTransfer,
  };
  return (
    <ActionMenu
      isOpen
      onClose={onClose}
      title={t('wallets.archive.action')}
      subtitle={t(balanceMinor < 0 ? 'wallets.archive.owes' : 'wallets.archive.holds', { name: wallet.name, amount })}
      actions={[
        ...(isAssetWallet(wallet) ? [] : [transferAction]),
        {
          label: t('wallets.archive.clear'),
          subtitle: t('wallets.archive.clearHint'),
          icon: Eraser,
          onPress: () => closeWallet(scheduleTargetId),
        },
        {
          label: t('wallets.archive.keep'),
          subtitle: t('wallets.archive.keepHint'),
          icon: Archive,
          onPress: () => archiveWallet(scheduleTargetId),
        },
      ]}
    />
  );
}
