import type { ReactNode } from 'react';

export function StorageErrorScreen(_props: { isNewerFormat: boolean; onRetry: () => void }): ReactNode {
  return null;
}
