import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/components';
import type { StoreProduct } from '@/services/billing';
import { useServices } from '@/services/services';
import { addStoreTimeouts } from '../services/storeTimeouts';

export interface StoreProducts {
  status: 'loading' | 'offline' | 'storeUnavailable' | 'ready';
  /** Empty unless `status` is `ready`. */
  products: StoreProduct[];
  reloadProducts: () => Promise<unknown>;
}

/** Asks the store on every visit and never shows a cached price, which may no longer be the one charged. */
export function useStoreProducts(): StoreProducts {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { data, isPending, isFetching, isError, refetch } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: addStoreTimeouts(billing).getProducts,
    retry: false,
    enabled: isOnline,
    gcTime: 0,
  });

  const emptyResult = { products: [], reloadProducts: () => refetch() };
  if (!isOnline) return { ...emptyResult, status: 'offline' };
  if (isPending || isFetching) return { ...emptyResult, status: 'loading' };
  if (isError || data.length === 0) return { ...emptyResult, status: 'storeUnavailable' };
  return { ...emptyResult, status: 'ready', products: data };
}
