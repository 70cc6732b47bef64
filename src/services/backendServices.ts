import type { AuthService } from './auth';
import type { RemoteMediaStore } from './remoteMediaStore';
import type { RemoteStore } from './remoteStore';
import type { ServerFunctions } from './serverFunctions';

export interface BackendServices {
  auth: AuthService;
  remoteStore: RemoteStore;
  remoteMediaStore: RemoteMediaStore;
  serverFunctions: ServerFunctions;
}
