import { createPermissionControl } from './permissionControl';

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s', async (response, expectedStatus) => {
  const permission = createPermissionControl(() => Promise.resolve(response), jest.fn());

  expect(await permission.getPermission()).toBe(expectedStatus);
});

test('reports a refusal even when Android can prompt again', async () => {
  const permission = createPermissionControl(jest.fn(), () => Promise.resolve({ granted: false, canAskAgain: true }));

  expect(await permission.requestPermission()).toBe(false);
});
