import { findWallet } from '@safi/core/ledger';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';

import type { SeedWallet } from './data/wallets';
import { translateText } from './seedText';

export function getSeedWallet(data: AccountData, walletId: string): Wallet {
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new Error(`no earlier seed step created walletId "${walletId}"`);
  return wallet;
}

/** Defaults to an empty wallet in the ledger's currency, opened with the account. */
export function planSeedWallet({ ledger, profile }: AccountData, wallet: SeedWallet): RecordChange {
  return {
    collection: 'wallets',
    record: {
      ledgerId: ledger.id,
      currency: ledger.currency,
      country: profile.country,
      openingBalanceMinor: 0,
      openingBalanceAt: profile.createdAt,
      senderPatterns: [],
      last4: [],
      archived: false,
      ...wallet,
      name: translateText(wallet.name, profile.language),
    },
  };
}
