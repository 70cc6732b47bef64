import type { Instant } from '@safi/core/calendar';
import type { StoreName } from '@safi/core/records';

import type { AiProvider } from './ai/aiProvider';
import type { StoreApi } from './billing/storeApi';
import type { Catalogs } from './places/catalogs';
import type { Database } from './shared/database';
import type { Mailer } from './shared/mailer';

export interface AuthAdmin {
  /** Deletes the sign-in of `userId`. Resolves when there is none. */
  deleteUser: (userId: string) => Promise<void>;
}

export interface AppleSignInApi {
  /** Ends the Sign in with Apple authorization that issued the single-use `authorizationCode`. */
  revokeAuthorization: (authorizationCode: string) => Promise<void>;
}

/** Every outside capability of the server. Handlers use nothing else, so they also run in memory. */
export interface ServerServices {
  database: Database;
  authAdmin: AuthAdmin;
  aiProvider: AiProvider;
  appleSignIn: AppleSignInApi;
  catalogs: Catalogs;
  mailer: Mailer;
  stores: Record<StoreName, StoreApi>;
  getNow: () => Instant;
  /** Returns an unguessable URL-safe string. */
  generateSecret: () => string;
  /** Logs `error` without its message, which can quote user data. */
  logFailure: (operationName: string, error: unknown) => void;
}
