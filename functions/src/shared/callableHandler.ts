import type { CallableName, RequestOf, ResponseOf } from '@safi/core/api';
import type { Instant } from '@safi/core/calendar';

import type { ServerServices } from '../serverServices';

/** The signed-in user, from a verified ID token. */
export interface Caller {
  userId: string;
  /** Empty when the provider shares none. */
  email: string;
  /** The time of the last sign-in or reauthentication. */
  authenticatedAt: Instant;
}

/** Receives a validated `request`, and refuses by throwing an `ApiError`. */
export type CallableHandler<Name extends CallableName> = (
  request: RequestOf<Name>,
  caller: Caller,
  services: ServerServices,
) => Promise<ResponseOf<Name>>;
