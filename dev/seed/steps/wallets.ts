import type { RecordChange } from '@safi/core/records';

import { EVERYDAY_WALLETS } from '../data/wallets';
import type { SeedContext } from '../seedContext';
import { planSeedWallet } from '../seedWallet';

export function seedWallets({ data }: SeedContext): RecordChange[] {
  return EVERYDAY_WALLETS.map((wallet) => planSeedWallet(data, wallet));
}
