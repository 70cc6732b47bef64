import type { RecordChange } from '@safi/core/records';

import { BASE_WALLETS } from '../data/wallets';
import type { SeedContext } from '../seedContext';
import { planSeedWallet } from '../seedWallet';

export function seedWallets({ data }: SeedContext): RecordChange[] {
  return BASE_WALLETS.map((wallet) => planSeedWallet(data, wallet));
}
