import type { WalletSharing } from '@safi/core/account';
import type { AccountData, Wallet } from '@safi/core/records';
import { useState, type ReactNode } from 'react';

import { ItemRow, ThemedSwitch, Touchable, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useWalletSharing } from './useWalletSharing';
import { WalletSharingSheet } from './WalletSharingSheet';

function getSharedKind({ sharesSpending, sharesIncome }: WalletSharing): 'spending' | 'income' | 'both' {
  if (!sharesIncome) return 'spending';
  return sharesSpending ? 'both' : 'income';
}

export function WalletSharingRow({ data, wallet }: { data: AccountData; wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const { sharing, saveSharing } = useWalletSharing(data.ledger.id, wallet);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startDate, isJoint } = sharing;
  const isShared = startDate !== undefined;
  const openSheet = (): void => setIsSheetOpen(true);
  const stopSharing = (): Promise<boolean> => saveSharing({ isJoint, sharesSpending: false, sharesIncome: false });
  const subtitle = isShared
    ? formatDetails(
        t(`household.wallets.${getSharedKind(sharing)}`, { date: formatDate(startDate) }),
        isJoint && t('household.joint'),
      )
    : t('household.wallets.private');

  return (
    <>
      <ItemRow
        {...WALLET_ICONS[wallet.type]}
        title={wallet.name}
        subtitle={subtitle}
        onPress={openSheet}
        control={
          <Touchable
            role="switch"
            aria-checked={isShared}
            accessibilityLabel={t('household.wallets.toggle', { name: wallet.name })}
            className="min-h-11 min-w-11 items-end justify-center"
            onPress={isShared ? stopSharing : openSheet}
          >
            <ThemedSwitch value={isShared} />
          </Touchable>
        }
      />
      {isSheetOpen && <WalletSharingSheet data={data} wallet={wallet} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
