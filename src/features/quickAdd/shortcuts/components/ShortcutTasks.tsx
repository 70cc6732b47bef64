import type { ReactNode } from 'react';

import { useOpenPendingLink } from '../hooks/useOpenPendingLink';
import { useQuickActions } from '../hooks/useQuickActions';

/** Must follow the navigator in the tree, so that the navigator is ready when its effects run. */
export function ShortcutTasks({ isLocked }: { isLocked: boolean }): ReactNode {
  useOpenPendingLink(isLocked);
  useQuickActions();
  return null;
}
