import type { AddButtonProps } from '@/components/layout/AddButton';
import { cancelDictation, openQuickAdd, startDictation, stopDictation, updateDictation } from '../quickAddStore';

export function useAddButtonHandlers(): AddButtonProps {
  return {
    onAdd: () => openQuickAdd(),
    onHoldStart: () => startDictation('hold'),
    onHoldSlide: (isCancelling) => updateDictation(() => ({ status: isCancelling ? 'cancelling' : 'listening' })),
    onHoldRelease: (isCancelled) => (isCancelled ? cancelDictation() : stopDictation()),
  };
}
