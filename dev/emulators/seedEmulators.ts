import type { Instant } from '@safi/core/calendar';

import { buildSeedRecords, SEED_ACCOUNTS, type SeedAccountName } from '../seed';
import { createEmulatorAccount } from './emulatorAdmin';

/** Creates every seed account, with a history that ends at `now`. The accounts must not exist yet. */
export async function seedEmulators(now: Instant): Promise<void> {
  const names = Object.keys(SEED_ACCOUNTS) as SeedAccountName[];
  await Promise.all(names.map((name) => createEmulatorAccount(SEED_ACCOUNTS[name], buildSeedRecords(name, now))));
}
