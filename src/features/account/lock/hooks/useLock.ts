import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useRecordStoreState } from '@/storage';
import type { LockController } from '../lockController';

export const LockContext = createContext<LockController | undefined>(undefined);

export function useLockController(): LockController {
  const controller = useContext(LockContext);
  if (!controller) throw new Error('useLockController must be called inside AppLock');
  return controller;
}

export function useIsLockEnabled(): boolean {
  return useRecordStoreState(({ data }) => data?.profile.biometricLock === true);
}

export function useIsLocked(): boolean {
  const isAuthenticated = useStore(useLockController().state, (state) => state.isAuthenticated);
  return useIsLockEnabled() && !isAuthenticated;
}
