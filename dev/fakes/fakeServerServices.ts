import type { Clock } from '@/services/clock';
import type { ServerServices } from '../../functions/src/serverServices';
import { createSampleCatalogs } from '../catalogs/sampleCatalogs';
import { createFakeAiProvider } from './fakeAiProvider';
import { createFakeAppleSignInApi } from './fakeAppleSignInApi';
import type { FakeAccount } from './fakeAuth';
import { createFakeDatabase } from './fakeDatabase';
import type { FakeRemoteServer } from './fakeRemoteServer';
import { createFakeStoreApis } from './fakeStoreApis';

/** Returns the services on which the real function handlers run in memory. */
export function createFakeServerServices(
  server: FakeRemoteServer,
  clock: Clock,
  accounts: FakeAccount[],
): ServerServices {
  let secretCount = 0;

  return {
    database: createFakeDatabase(server),
    authAdmin: {
      deleteUser(userId) {
        const index = accounts.findIndex((account) => account.userId === userId);
        if (index !== -1) accounts.splice(index, 1);
        return Promise.resolve();
      },
    },
    aiProvider: createFakeAiProvider(),
    appleSignIn: createFakeAppleSignInApi(),
    catalogs: createSampleCatalogs(clock.getNow),
    stores: createFakeStoreApis(clock.getNow),
    mailer: { sendMail: () => Promise.resolve(true) },
    logFailure: (operationName, error) => console.error(`${operationName} failed`, error),
    getNow: clock.getNow,
    generateSecret() {
      secretCount += 1;
      return `sample-Qm7vX2kLp9TzR4wNc8HdY3bFj6GsA5eU-${secretCount}`;
    },
  };
}
