import type { ServerServices } from '../../functions/src/serverServices';
import type { Clock } from '../../src/services/clock';
import { createFakeDatabase } from './fakeDatabase';
import type { FakeRemoteServer } from './fakeRemoteServer';

/** Returns the services on which the real function handlers run in memory. */
export function createFakeServerServices(server: FakeRemoteServer, clock: Clock): ServerServices {
  let secretCount = 0;

  return {
    database: createFakeDatabase(server),
    getNow: clock.getNow,
    generateSecret() {
      secretCount += 1;
      return `sample-Qm7vX2kLp9TzR4wNc8HdY3bFj6GsA5eU-${secretCount}`;
    },
  };
}
