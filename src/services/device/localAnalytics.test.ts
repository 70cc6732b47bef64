import { setImmediate } from 'node:timers/promises';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { createLocalAnalytics } from './localAnalytics';

test('counts concurrent views of one screen', async () => {
  const storage = createFakeStorage();
  const analytics = createLocalAnalytics(storage);

  for (const screenName of ['Home', 'Budgets', 'Home'] as const) analytics.trackScreenView(screenName);
  await setImmediate();

  expect(await storage.getItem('screenViewCount/Home')).toBe('2');
});

test('keeps counting after a failed write', async () => {
  const storage = createFakeStorage();
  const analytics = createLocalAnalytics(storage);
  storage.failAfterWrites(0);

  analytics.trackScreenView('Home');
  analytics.trackScreenView('Home');
  await setImmediate();

  expect(await storage.getItem('screenViewCount/Home')).toBe('1');
});
