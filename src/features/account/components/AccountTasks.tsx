import type { ReactNode } from 'react';

export function AccountTasks(): ReactNode {
  return null;
}
