import type { Instant } from '@safi/core/calendar';
import type { Language, StoredRecord } from '@safi/core/records';
import { createTestAccount, TEST_USER_ID } from '@safi/core/testing';

import type { FakeAccount } from '../fakes/fakeAuth';
import { buildSeedRecords, SEED_ACCOUNTS, type SeedAccountName } from '../seed';

export const TEST_LOGIN = { userId: TEST_USER_ID, email: 'mona@example.com', password: 'test-password' };

/** `empty` is `createTestAccount`'s account: free and onboarded, with no wallet or transaction. */
export type PreviewAccountName = SeedAccountName | 'empty';

interface PreviewAccount extends FakeAccount {
  records: StoredRecord[];
}

export function buildPreviewAccount(name: PreviewAccountName, now: Instant, language: Language = 'en'): PreviewAccount {
  if (name === 'empty') return { ...TEST_LOGIN, records: createTestAccount({}, { language }).getRecords() };
  return { ...SEED_ACCOUNTS[name], records: buildSeedRecords(name, now, language) };
}
