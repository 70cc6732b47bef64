import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { Action } from '../controls/Button';
import { LayerPortal } from './LayerPortal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { confirmDiscard } from './useDiscardGuard';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
}

/** An action whose caller also renders the `sheet` that it opens. */
export interface SheetAction extends Action {
  sheet?: ReactNode;
}

/** A bottom sheet. Render it anywhere, also inside another sheet. Its children mount anew each time it opens. */
export function Sheet({ isOpen, hasUnsavedChanges, onClose, ...panelProps }: SheetProps): ReactNode {
  const { t } = useTranslation();
  if (!isOpen) return null;

  function requestClose(): void {
    if (!hasUnsavedChanges) return onClose();
    void confirmDiscard(t).then((isConfirmed) => isConfirmed && onClose());
  }

  return (
    <LayerPortal placement="bottom" onRequestClose={requestClose}>
      <SheetPanel onClose={requestClose} {...panelProps} />
    </LayerPortal>
  );
}
