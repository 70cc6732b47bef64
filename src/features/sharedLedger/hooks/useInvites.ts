import type { ResponseOf } from '@safi/core/api';
import type { Ledger } from '@safi/core/records';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';

export function useInvites({ id, memberIds }: Ledger, isEnabled: boolean): UseQueryResult<ResponseOf<'listInvites'>> {
  const { serverFunctions } = useServices();
  return useQuery({
    // A new member has used an invite, so a change of `memberIds` fetches the list again.
    queryKey: ['invites', id, memberIds],
    queryFn: () => serverFunctions.callFunction('listInvites', { ledgerId: id }),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    // The addresses must not stay in the persisted cache.
    gcTime: 0,
  });
}
