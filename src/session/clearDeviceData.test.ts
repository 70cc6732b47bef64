import { TEST_USER_ID } from '@safi/core/testing';

import { queuedShares, enqueueIncomingShares } from '@/features/capture/incomingShare/queuedShares';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { clearDeviceData } from './clearDeviceData';
import { getIntakeTokenKey } from './intakeTokenKey';
import { NEXT_USER_ID } from './nextUserId';

test.each([
  ['session', 1],
  ['records', 0],
  ['account', 0],
] as const)('the scope %s leaves %i native queue entries', async (scope, expectedCount) => {
  const services = createFakeDeviceServices();
  services.bankCapture.queue.addEntry(TEST_USER_ID, '{}');

  await clearDeviceData(services, { userId: TEST_USER_ID, scope });

  expect(await services.bankCapture.queue.listEntryIds(TEST_USER_ID)).toHaveLength(expectedCount);
});

test('the end of a session stops native capture', async () => {
  const services = createFakeDeviceServices();
  const deleteSettings = jest.spyOn(services.bankCapture, 'deleteSettings');

  await clearDeviceData(services, { userId: TEST_USER_ID, scope: 'session' });

  expect(deleteSettings).toHaveBeenCalled();
});

test('the end of a session erases the held shares', async () => {
  const services = createFakeDeviceServices();
  services.incomingShares.shareItems([{ kind: 'text', text: 'You paid EGP 45' }]);
  await enqueueIncomingShares(services);

  await clearDeviceData(services, { userId: TEST_USER_ID, scope: 'session' });

  expect(await queuedShares.readValue(services.storage, NEXT_USER_ID)).toEqual([]);
});

test('sign-out erases the intake token', async () => {
  const services = createFakeDeviceServices();
  await services.secureStorage.setItem(getIntakeTokenKey(TEST_USER_ID), 'token');

  await clearDeviceData(services, { userId: TEST_USER_ID, scope: 'records' });

  expect(await services.secureStorage.getItem(getIntakeTokenKey(TEST_USER_ID))).toBeNull();
});
