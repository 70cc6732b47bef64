import type { Wallet } from '@safi/core/records';
import { listScheduleTargets } from '@safi/core/wallets';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';

import { ItemRow, RowGroup, Sheet, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useWalletActions } from '../../hooks/useWalletActions';
import { RemainingBalanceMenu } from './RemainingBalanceMenu';

interface ArchiveMenusProps {
  wallet: Wallet;
  balanceMinor: number;
  /** The rules and plans that use the wallet. */
  scheduleNames: readonly string[];
  onClose: () => void;
}

/** Asks where the schedules of a wallet go, then what happens to its balance, and archives it. */
export function ArchiveMenus({ wallet, balanceMinor, scheduleNames, onClose }: ArchiveMenusProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const data = useAccountData();
  const { archiveWallet } = useWalletActions(wallet);
  const [answer, setAnswer] = useState<{ targetId?: string }>();

  async function selectTarget(targetId?: string): Promise<void> {
    if (balanceMinor !== 0) return setAnswer({ targetId });
    onClose();
    await archiveWallet(targetId);
  }

  if (answer || scheduleNames.length === 0) {
    return (
      <RemainingBalanceMenu
        wallet={wallet}
        balanceMinor={balanceMinor}
        scheduleTargetId={answer?.targetId}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('wallets.archive.action')}
      subtitle={t('wallets.archive.schedules', { name: wallet.name, names: formatDetails(...scheduleNames) })}
    >
      <RowGroup>
        {listScheduleTargets(data, wallet).map(({ id, type, name }) => (
          <ItemRow
            key={id}
            {...WALLET_ICONS[type]}
            title={t('wallets.archive.moveSchedules', { name })}
            onPress={() => selectTarget(id)}
          />
        ))}
        <ItemRow
          icon={Pause}
          tint="amber"
          title={t('wallets.archive.pause')}
          subtitle={t('wallets.archive.pauseHint')}
          onPress={() => selectTarget()}
        />
      </RowGroup>
    </Sheet>
  );
}
