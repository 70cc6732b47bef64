import { createTestAccount, TEST_NOW, TEST_PRO_ENTITLEMENT, TEST_USER_ID, type TestRecords } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { claimDevice } from './claimDevice';

const CALLER = { userId: TEST_USER_ID, email: '', authenticatedAt: TEST_NOW };

async function claimDevices(deviceIds: string[], records: TestRecords = {}) {
  const accounts = [{ ...CALLER, records: createTestAccount(records).getRecords() }];
  const { serverServices } = createFakeBackend({ accounts });
  for (const deviceId of deviceIds) await claimDevice({ deviceId }, CALLER, serverServices);
  return serverServices.database.getDocument(`entitlements/${TEST_USER_ID}`);
}

test('the first claim creates a free entitlement', async () => {
  expect(await claimDevices(['phoneA'])).toMatchObject({ plan: 'free', activeDeviceId: 'phoneA' });
});

test('a later claim takes over', async () => {
  expect(await claimDevices(['phoneB', 'phoneA'])).toMatchObject({ activeDeviceId: 'phoneA' });
});

test('a claim keeps the plan and its expiry', async () => {
  expect(await claimDevices(['phoneA'], { entitlements: [TEST_PRO_ENTITLEMENT] })).toMatchObject(TEST_PRO_ENTITLEMENT);
});
