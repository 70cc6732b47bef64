import type { ReactNode } from 'react';

export function AppLock({ children }: { children: (isLocked: boolean) => ReactNode }): ReactNode {
  return children(false);
}
