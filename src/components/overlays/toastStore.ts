import { create } from 'zustand';

export interface Toast {
  message: string;
  /** `success` (the default) and `error` play their haptic feedback; `info` is silent. */
  kind?: 'success' | 'error' | 'info';
  /** Adds an Undo button. */
  onUndo?: () => unknown;
  /** A button other than Undo. */
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast?: Toast;
  /** The height that the focused screen's tab bar or footer takes at the bottom of the window. */
  bottomClearance: number;
}

export const useToastStore = create<ToastState>(() => ({ bottomClearance: 0 }));

/** Replaces the current toast. One with a button stays for 8 seconds, any other for 4. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast: { ...toast } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}
