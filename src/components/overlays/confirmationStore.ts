import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  /** Names the action: "Delete wallet", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending?: Confirmation & { resolveRequest: (isConfirmed: boolean) => void };
}

export const useConfirmationStore = create<ConfirmationState>(() => ({}));

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolveRequest(isConfirmed);
  useConfirmationStore.setState({ pending: undefined });
}

/** Shows a dialog. Resolves to false when the user cancels or dismisses it, or when another one replaces it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolveRequest) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolveRequest } }),
  );
}
