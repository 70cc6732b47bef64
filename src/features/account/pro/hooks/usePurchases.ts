import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { PurchaseController, PurchaseState } from '../services/purchaseController';

export const PurchaseContext = createContext<PurchaseController | undefined>(undefined);

export function usePurchases(): PurchaseController & PurchaseState {
  const controller = useContext(PurchaseContext);
  if (!controller) throw new Error('usePurchases requires a PurchaseProvider');
  return { ...controller, ...useStore(controller.state) };
}
