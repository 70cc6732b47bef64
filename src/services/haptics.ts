export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Does nothing on a phone that cannot vibrate. */
  playFeedback: (feedback: HapticFeedback) => void;
}
