import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { LockController } from '../lockController';
import type { LockSetting } from './useLockSetting';

type Lock = LockController & LockSetting;

export const LockContext = createContext<Lock | undefined>(undefined);

export function useLock(): Lock {
  const lock = useContext(LockContext);
  if (!lock) throw new Error('useLock must be called inside AppLock');
  return lock;
}

export function useIsLocked(): boolean {
  const { state, isEnabled } = useLock();
  return useStore(state, ({ isAuthenticated }) => isEnabled && !isAuthenticated);
}
