import type { IntakeRequest, IntakeResponse } from '@safi/core/api';
import { DAY_MS, type Instant } from '@safi/core/calendar';
import type { NewAccount } from '@safi/core/ledger';
import type { CollectionName, Entitlement, Language, RecordOf, StoredRecord } from '@safi/core/records';
import { createTestAccount, type TestRecords } from '@safi/core/testing';
import { randomUUID } from 'node:crypto';

import { buildStoredRecords, loadAccount } from '../../dev/automation/testRecords';
import {
  createEmulatorAccount,
  readEmulatorRecords,
  writeEmulatorRecords,
  type Login,
} from '../../dev/emulators/emulatorAdmin';
import { createIntakeToken, postAlert } from '../../dev/emulators/emulatorIntake';

const PRO_DURATION_MS = 10 * 365 * DAY_MS;
/** Older than any edit, whatever a test sets the phone's clock to. */
const INITIAL_UPDATED_AT: Instant = 1;

interface AccountOptions extends Partial<Omit<NewAccount, 'userId' | 'email'>> {
  plan?: Entitlement['plan'];
  records?: TestRecords;
}

export interface TestAccount extends Login {
  language: Language;
  /** Posts a bank text to the intake URL. The first call creates a token, which revokes the app's own. */
  sendAlert: (request: IntakeRequest) => Promise<IntakeResponse>;
  /** Writes as the server, with no access rules. */
  writeRecords: (records: TestRecords) => Promise<void>;
  /** Returns the server's records, without the deleted ones. `ledgerId` defaults to the personal ledger. */
  readRecords: <Name extends CollectionName>(collection: Name, ledgerId?: string) => Promise<RecordOf<Name>[]>;
}

/** Returns a login that no other test uses. It has no account yet. */
export function createLogin(): Login {
  const userId = randomUUID().replaceAll('-', '');
  return { userId, email: `${userId}@example.com`, password: 'test-password' };
}

function buildInitialRecords({ userId, email }: Login, { plan, records, ...profile }: AccountOptions): StoredRecord[] {
  const profileRecords = createTestAccount({}, { ...profile, userId, email }).getRecords();
  const entitlements = plan === 'pro' ? [{ id: userId, plan, proExpiresAt: Date.now() + PRO_DURATION_MS }] : [];
  return [
    ...loadAccount(userId, profileRecords, INITIAL_UPDATED_AT).getRecords(),
    ...buildStoredRecords({ entitlements, ...records }, userId, INITIAL_UPDATED_AT),
  ];
}

/** Creates an onboarded account in the emulators: free, Egyptian and in English unless `options` say otherwise. */
export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const login = createLogin();
  const { userId } = login;
  await createEmulatorAccount(login, buildInitialRecords(login, options));

  let intakeToken: Promise<string> | undefined;
  return {
    ...login,
    language: options.language ?? 'en',
    async sendAlert(request) {
      intakeToken ??= createIntakeToken(login);
      return postAlert(await intakeToken, request);
    },
    writeRecords: (records) => writeEmulatorRecords(userId, buildStoredRecords(records, userId, Date.now())),
    readRecords: (collection, ledgerId) => readEmulatorRecords(userId, collection, ledgerId),
  };
}
