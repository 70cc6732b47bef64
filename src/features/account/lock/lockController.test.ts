import { HOUR_MS } from '@safi/core/calendar';

import type { AuthenticationOutcome } from '@/services/biometrics';
import type { DevicePlatform } from '@/services/deviceInfo';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { createLockController } from './lockController';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

function openPrompt(platform: DevicePlatform, startsLocked = true) {
  const services = createFakeDeviceServices({ platform });
  const controller = createLockController(services, startsLocked);
  controller.startLocking();
  services.biometrics.setOutcome('pending');
  const authentication = controller.authenticateUser(PROMPT);

  async function completePrompt(outcome: AuthenticationOutcome) {
    services.biometrics.completePrompt(outcome);
    await authentication;
  }
  return { ...services, controller, completePrompt, getState: controller.state.getState };
}

test.each([
  ['ios', 'inactive'],
  ['android', 'background'],
] as const)('a cancelled prompt that made the %s app %s is not shown again', async (platform, lifecycleState) => {
  const { appLifecycle, completePrompt, getState } = openPrompt(platform);

  appLifecycle.setState(lifecycleState);
  await completePrompt('cancelled');
  appLifecycle.setState('active');

  expect(getState()).toMatchObject({ isAuthenticated: false, isPromptDue: false });
});

test.each([
  [0, true],
  [HOUR_MS, false],
  [-HOUR_MS, false],
])("returning %d ms after Android's passcode screen gives isAuthenticated %s", async (delayMs, expected) => {
  const { appLifecycle, clock, completePrompt, getState } = openPrompt('android');

  appLifecycle.setState('background');
  await completePrompt('success');
  clock.advanceTime(delayMs);
  appLifecycle.setState('active');

  expect(getState().isAuthenticated).toBe(expected);
});

test('a success does not count on iOS when the user left during the prompt', async () => {
  const { appLifecycle, completePrompt, getState } = openPrompt('ios');

  appLifecycle.setState('background');
  await completePrompt('success');

  expect(getState()).toMatchObject({ isAuthenticated: false, isPromptDue: true });
});

test('leaving during the prompt of an unlocked app locks it', async () => {
  const { appLifecycle, completePrompt, getState } = openPrompt('android', false);

  appLifecycle.setState('background');
  await completePrompt('cancelled');

  expect(getState().isAuthenticated).toBe(false);
});

test('only one prompt is open at a time', async () => {
  const { biometrics, controller } = openPrompt('ios');

  await controller.authenticateUser(PROMPT);

  expect(biometrics.shownPrompts).toHaveLength(1);
});
