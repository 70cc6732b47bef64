import type { ReactNode } from 'react';

import { useAutomaticDeviceClaim } from '../hooks/useDeviceClaim';
import { useTakeoverGuard } from '../hooks/useTakeoverGuard';

export function AccountTasks(): ReactNode {
  useAutomaticDeviceClaim();
  useTakeoverGuard();
  return null;
}
