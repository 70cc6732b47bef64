import { isLedgerOwner } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';

import { Notice, StatusPill } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAccountData, useIsRecordUnsynced } from '@/storage';
import { useWalletActions } from '../../hooks/useWalletActions';
import { useWalletValuation } from '../../hooks/useWalletValuation';

export function WalletNotices({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const canEdit = isLedgerOwner(useAccountData());
  const isUnsynced = useIsRecordUnsynced({ collection: 'wallets', record: wallet });
  const { isLocked } = useWalletValuation(wallet);
  const { restoreWallet } = useWalletActions(wallet);
  const { openPro } = useProFeature('assetWallets');

  return (
    <>
      {isUnsynced && <StatusPill icon={CloudOff} label={t('common.states.unsynced')} />}
      {wallet.archived && (
        <Notice
          icon={Archive}
          tint="neutral"
          title={t('wallets.archive.label')}
          message={t(isLocked ? 'wallets.archive.hint' : 'wallets.archive.rule')}
          action={canEdit ? { label: t('wallets.archive.restore'), onPress: restoreWallet } : undefined}
        />
      )}
      {isLocked && (
        <Notice
          icon={Crown}
          tint="amber"
          title={t('wallets.pro.notInNetWorth')}
          message={t('wallets.pro.message')}
          action={{ label: t('common.actions.seePro'), onPress: openPro }}
        />
      )}
    </>
  );
}
