import type { ReactNode } from 'react';

import { useDictation } from '../hooks/useDictation';
import { useQuickAddStore } from '../quickAddStore';
import { QuickAddSheet } from './QuickAddSheet';
import { HoldOverlay } from './voice/HoldOverlay';

export function QuickAddHost(): ReactNode {
  const isOpen = useQuickAddStore((state) => state.isOpen);
  const isHeld = useQuickAddStore(({ dictation }) => dictation?.mode === 'hold');
  useDictation();
  if (isHeld) return <HoldOverlay />;
  return isOpen && <QuickAddSheet />;
}
