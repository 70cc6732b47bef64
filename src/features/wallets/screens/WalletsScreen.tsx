import type { ReactNode } from 'react';

export function WalletsScreen(): ReactNode {
  return null;
}
