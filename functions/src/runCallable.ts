import { ApiError, CALLABLES, type CallableName, type RequestOf, type ResponseOf } from '@safi/core/api';

import { CALLABLE_HANDLERS } from './callableHandlers';
import type { ServerServices } from './serverServices';
import type { Caller } from './shared/callableHandler';

/** Requires a signed-in `caller` and `data` that matches the contract, then runs the handler of `name`. */
export async function runCallable<Name extends CallableName>(
  name: Name,
  data: unknown,
  caller: Caller | undefined,
  services: ServerServices,
): Promise<ResponseOf<Name>> {
  if (!caller) throw new ApiError('unauthenticated', `${name} requires a signed-in user`);

  // A call without an argument arrives as null.
  const request = CALLABLES[name].request.safeParse(data ?? {});
  if (!request.success) {
    const fieldPaths = request.error.issues.map(({ path }) => ['request', ...path].join('.'));
    throw new ApiError('invalidRequest', `${name} received an invalid ${fieldPaths.join(', ')}`);
  }
  return CALLABLE_HANDLERS[name](request.data as RequestOf<Name>, caller, services);
}
