import type { Instant } from '@safi/core/calendar';

import type { Database } from './shared/database';

/** Every outside capability of the server. Handlers use nothing else, so they also run in memory. */
export interface ServerServices {
  database: Database;
  getNow: () => Instant;
  /** Returns an unguessable URL-safe string. */
  generateSecret: () => string;
}
