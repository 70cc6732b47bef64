import { isAssetWallet } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';

import { getCountedValuation } from './countedValuation';
import type { NetWorthPart } from './holding';

type WalletPartName = 'money' | 'cards' | 'foreignMoney' | 'assets';
type WalletKind = Pick<Wallet, 'type' | 'currency'>;

function getWalletPartName({ ledger }: Pick<AccountData, 'ledger'>, wallet: WalletKind): WalletPartName {
  if (isAssetWallet(wallet)) return 'assets';
  if (wallet.currency !== ledger.currency) return 'foreignMoney';
  return wallet.type === 'card' ? 'cards' : 'money';
}

/** True when only Pro counts the wallet in net worth. */
export function isProWallet(data: Pick<AccountData, 'ledger'>, wallet: WalletKind): boolean {
  const partName = getWalletPartName(data, wallet);
  return partName === 'assets' || partName === 'foreignMoney';
}

/** Archived wallets are included. */
export function createWalletPart(partName: WalletPartName): NetWorthPart {
  return (data, cutoff) =>
    data.wallets
      .filter((wallet) => getWalletPartName(data, wallet) === partName)
      .map((wallet) => ({
        ...getCountedValuation(data, wallet, cutoff),
        name: wallet.name,
        requiresPro: isProWallet(data, wallet),
      }));
}
