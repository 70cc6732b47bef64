import type { AccountData, RecordChange } from '@safi/core/records';

import type { SeedWallet } from './data/wallets';
import { translateText } from './seedText';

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
