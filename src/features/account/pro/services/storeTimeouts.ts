import type { Billing } from '@/services/billing';
import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';

export const STORE_TIMEOUT_MS = 15_000;

/** Limits the requests that open no store dialog. In a dialog, the user may take any time. */
export function addStoreTimeouts(billing: Billing): Billing {
  return {
    ...billing,
    getProducts: () => rejectAfterTimeout(billing.getProducts(), STORE_TIMEOUT_MS),
    getPurchases: () => rejectAfterTimeout(billing.getPurchases(), STORE_TIMEOUT_MS),
    finishPurchase: (purchaseId) => rejectAfterTimeout(billing.finishPurchase(purchaseId), STORE_TIMEOUT_MS),
  };
}
