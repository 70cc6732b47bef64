import type { AuthService } from './auth';
import type { RemoteStore } from './remoteStore';
import type { ServerFunctions } from './serverFunctions';

export interface BackendServices {
  auth: AuthService;
  remoteStore: RemoteStore;
  serverFunctions: ServerFunctions;
}
