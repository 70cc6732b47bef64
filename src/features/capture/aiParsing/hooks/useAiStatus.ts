import type { ResponseOf } from '@safi/core/api';
import { MINUTE_MS } from '@safi/core/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/components';
import { useServices } from '@/services/services';

/** Asks the server only while `isNeeded`, so an inbox without an unreadable text makes no request. */
export function useAiStatus(isNeeded: boolean): UseQueryResult<ResponseOf<'getAiStatus'>> {
  const { serverFunctions } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['getAiStatus'],
    queryFn: () => serverFunctions.callFunction('getAiStatus', {}),
    enabled: isNeeded && isOnline,
    staleTime: MINUTE_MS,
  });
}
