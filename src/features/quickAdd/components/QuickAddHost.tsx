import type { ReactNode } from 'react';

export function QuickAddHost(): ReactNode {
  return null;
}
