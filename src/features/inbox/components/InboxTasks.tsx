import type { ReactNode } from 'react';

export function InboxTasks(): ReactNode {
  return null;
}
