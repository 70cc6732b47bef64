import { MINUTE_MS } from '@safi/core/calendar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PurchaseController } from '../services/purchaseController';

export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** While a paid purchase is unverified, submits it again after a delay that doubles. */
export function useVerificationRetry({ state, submitUnfinishedPurchases }: PurchaseController): void {
  const isUnverified = useStore(state, ({ outcome }) => outcome === 'unverified');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRetry(delayMs: number): void {
      timer = setTimeout(() => {
        void submitUnfinishedPurchases();
        scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      }, delayMs);
    }

    if (isUnverified) scheduleRetry(FIRST_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUnverified, submitUnfinishedPurchases]);
}
