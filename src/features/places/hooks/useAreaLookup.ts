import type { RequestOf, ResponseOf } from '@safi/core/api';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/components';
import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';
import { useServices } from '@/services/services';

const LOOKUP_TIMEOUT_MS = 15_000;

/** Waits for `request` and for a connection. The result is dropped on unmount, so no history of positions builds up. */
export function useAreaLookup<Name extends 'findAtms' | 'findPrices'>(
  name: Name,
  request: RequestOf<Name> | undefined,
): UseQueryResult<ResponseOf<Name>> {
  const { serverFunctions } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [name, request],
    queryFn: request
      ? () => rejectAfterTimeout(serverFunctions.callFunction(name, request), LOOKUP_TIMEOUT_MS)
      : skipToken,
    enabled: isOnline,
    gcTime: 0,
  });
}
