import type { QuickAddDraft } from '@safi/core/quickAdd';

export interface RowSheetProps {
  draft: QuickAddDraft;
  /** Replaces the draft and closes the sheet. */
  onApply: (draft: QuickAddDraft) => void;
  onRemove: () => void;
  onClose: () => void;
}
