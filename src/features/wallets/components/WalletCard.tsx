import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { WALLET_ICONS } from '@/components';
import { useFormatter } from '@/i18n';
import { useBalanceCaption } from '../hooks/useBalanceCaption';
import { useBalanceStatus } from '../hooks/useBalanceStatus';
import { useFormatQuantity } from '../hooks/useFormatQuantity';
import { useWalletTint } from '../hooks/useWalletTint';
import { useWalletValuation } from '../hooks/useWalletValuation';
import { WalletCardFace, type WalletCardFaceProps } from './WalletCardFace';

/** The payment card of a wallet in the active ledger. A verdict on its balance has a card of its own below it. */
export function WalletCard({ wallet }: { wallet: Wallet }): ReactNode {
  const { formatName } = useFormatter();
  const formatQuantity = useFormatQuantity();
  const { amountMinor } = useWalletValuation(wallet);
  const caption = useBalanceCaption(wallet, useBalanceStatus(wallet));
  const tint = useWalletTint(wallet);
  const { name, type, currency, last4 } = wallet;

  function getStatus(): WalletCardFaceProps['status'] {
    if (isAssetWallet(wallet)) return { icon: WALLET_ICONS[type].icon, label: formatQuantity(wallet) };
    if (caption && !caption.color) return caption;
    const institution = getInstitution(wallet.institutionId ?? '');
    return institution && { icon: WALLET_ICONS[type].icon, label: formatName(institution) };
  }

  return (
    <WalletCardFace
      name={name}
      type={type}
      currency={currency}
      last4={last4[0]}
      balanceMinor={amountMinor}
      status={getStatus()}
      tint={tint}
    />
  );
}
