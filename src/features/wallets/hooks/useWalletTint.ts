import type { Wallet } from '@safi/core/records';
import { groupWallets } from '@safi/core/wallets';

import { WALLET_ICONS } from '@/components';
import { useAccountData } from '@/storage';
import type { Tint } from '@/theme';

const ALTERNATE_TINTS: readonly Tint[] = ['teal', 'orange', 'neutral', 'green'];

/** The first account of a type has the type's tint. Further ones alternate, so that neighbouring cards differ. */
export function useWalletTint(wallet: Wallet): Tint {
  const index = groupWallets(useAccountData())
    .accounts.filter(({ type }, accountIndex, accounts) => type === accounts[accountIndex - 1]?.type)
    .findIndex(({ id }) => id === wallet.id);
  return ALTERNATE_TINTS[index % ALTERNATE_TINTS.length] ?? WALLET_ICONS[wallet.type].tint;
}
