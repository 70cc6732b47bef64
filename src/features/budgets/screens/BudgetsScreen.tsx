import type { ReactNode } from 'react';

export function BudgetsScreen(): ReactNode {
  return null;
}
