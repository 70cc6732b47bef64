import { listMerchantChoices, listShareableWallets } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';

import { Notice, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { MerchantSharingRow } from './MerchantSharingRow';
import { PrivacyNotice } from './PrivacyNotice';
import { WalletSharingRow } from './WalletSharingRow';

/** The personal wallets and merchants that the user shares with the ledger of `data`. */
export function SharingSection({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const personalData = usePersonalAccountData();
  const wallets = listShareableWallets(personalData, data.ledger.id);

  return (
    <>
      <SectionHeader title={t('household.wallets.title')} />
      {wallets.length === 0 ? (
        <Notice message={t('household.wallets.empty')} />
      ) : (
        <RowGroup>
          {wallets.map((wallet) => (
            <WalletSharingRow key={wallet.id} data={data} wallet={wallet} />
          ))}
          {listMerchantChoices(personalData, data.ledger.id).map(({ id, sharedLedgerId, targetId }) => (
            <MerchantSharingRow key={id} sharedLedgerId={sharedLedgerId} merchant={targetId} />
          ))}
        </RowGroup>
      )}
      <PrivacyNotice data={data} />
    </>
  );
}
