import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import type { ServerServices } from '../serverServices';
import { consumeRateLimit, enforceRateLimit } from './rateLimit';

const LIMIT = { name: 'test', maxRequestCount: 1, windowMs: 1000 };

let services: ServerServices;

beforeEach(async () => {
  services = createFakeBackend({ clock: { getNow: () => 0 } }).serverServices;
  await enforceRateLimit(services, LIMIT, 'user1');
});

test('throws rateLimited past the limit', async () => {
  await expect(enforceRateLimit(services, LIMIT, 'user1')).rejects.toMatchObject({ code: 'rateLimited' });
});

test('admits a request in the next window', async () => {
  expect(await consumeRateLimit({ ...services, getNow: () => 1000 }, LIMIT, 'user1')).toBe(true);
});

test('counts each user separately', async () => {
  expect(await consumeRateLimit(services, LIMIT, 'user2')).toBe(true);
});

test('counts each limit separately', async () => {
  expect(await consumeRateLimit(services, { ...LIMIT, name: 'other' }, 'user1')).toBe(true);
});
