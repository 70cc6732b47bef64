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
  pending?: Confirmation & { resolveRequest: (isConfirmed: boolean | undefined) => void };
}

export const useConfirmationStore = create<ConfirmationState>(() => ({}));

export function settleConfirmation(isConfirmed: boolean | undefined): void {
  useConfirmationStore.getState().pending?.resolveRequest(isConfirmed);
  useConfirmationStore.setState({ pending: undefined });
}

/** Shows a dialog. Resolves to undefined when the user dismisses it, or when another one replaces it. */
export function requestAnswer(confirmation: Confirmation): Promise<boolean | undefined> {
  settleConfirmation(undefined);
  return new Promise((resolveRequest) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolveRequest } }),
  );
}

/** `requestAnswer` for a dialog whose dismissal is the same as cancelling it. */
export async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return (await requestAnswer(confirmation)) ?? false;
}
