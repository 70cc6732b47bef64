import type { Entitlement } from '@safi/core/records';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { requirePro } from './requirePro';
import { commitServerChanges } from './serverRecords';

const NOW = 1000;

async function createServices(entitlement: Pick<Entitlement, 'id' | 'plan' | 'proExpiresAt'>) {
  const { serverServices } = createFakeBackend({ clock: { getNow: () => NOW } });
  await serverServices.database.runTransaction((transaction) =>
    commitServerChanges(transaction, [{ collection: 'entitlements', record: entitlement }], {
      userId: entitlement.id,
      now: NOW,
    }),
  );
  return serverServices;
}

test('admits an unexpired Pro entitlement', async () => {
  const services = await createServices({ id: 'user1', plan: 'pro', proExpiresAt: NOW + 1 });

  await expect(requirePro(services, 'user1')).resolves.toBeUndefined();
});

test.each([
  { id: 'user1', plan: 'pro', proExpiresAt: NOW },
  { id: 'user1', plan: 'free', proExpiresAt: NOW + 1 },
  { id: 'user2', plan: 'pro', proExpiresAt: NOW + 1 },
] as const)('refuses user1 given %j', async (entitlement) => {
  await expect(requirePro(await createServices(entitlement), 'user1')).rejects.toMatchObject({ code: 'proRequired' });
});
