import type { NewAccount } from '@safi/core/ledger';
import type { Language } from '@safi/core/records';
import { createTestAccount, TEST_NOW, type TestRecords } from '@safi/core/testing';
import { Platform } from 'react-native';

import { buildStoredRecords } from '../../dev/automation/testRecords';
import { createFakeBackend, type FakeBackend, type FakeBackendClient } from '../../dev/fakes/fakeBackend';
import {
  createFakeDeviceServices,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from '../../dev/fakes/fakeDeviceServices';
import { buildPreviewAccount, type PreviewAccountName } from '../../dev/preview/previewAccounts';

export type FakeServices = FakeDeviceServices & FakeBackendClient;

export interface TestServicesOptions extends FakeDeviceOptions {
  /** Defaults to `empty`. */
  account?: PreviewAccountName;
  /** Replaces the profile and the personal ledger, to set a field such as `monthStartDay`. */
  profile?: Partial<Omit<NewAccount, 'userId'>>;
  /** Added to the account. For Pro, pass `entitlements: [TEST_PRO_ENTITLEMENT]`. */
  records?: TestRecords;
  isSignedIn?: boolean;
  language?: Language;
}

export interface TestServices {
  services: FakeServices;
  backend: FakeBackend;
  userId: string;
}

/** Returns the fakes of a phone with empty storage, and a backend that holds the account. */
export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const { account = 'empty', profile, records = {}, isSignedIn = true, language = 'en', now = TEST_NOW } = options;
  const seed = buildPreviewAccount(account, now, language);
  const { userId } = seed;
  const profileRecords = profile ? createTestAccount({}, { userId, language, ...profile }).getRecords() : [];

  const device = createFakeDeviceServices({ platform: Platform.OS === 'android' ? 'android' : 'ios', ...options });
  const backend = createFakeBackend({
    accounts: [{ ...seed, records: [...seed.records, ...profileRecords, ...buildStoredRecords(records, userId, now)] }],
    clock: device.clock,
  });
  const client = backend.createClient({
    signedInUserId: isSignedIn ? userId : undefined,
    connectivity: device.connectivity,
  });
  return { services: { ...device, ...client }, backend, userId };
}
