import type { ReactNode } from 'react';

import { useFirstDeviceClaim } from '../hooks/useDeviceClaim';

export function AccountTasks(): ReactNode {
  useFirstDeviceClaim();
  return null;
}
