import type { HostInstance } from 'react-native';

export interface SystemUi {
  /** The splash screen stays until this is called. */
  hideSplash: () => void;
  /** Sets the colour behind the React tree, which shows during transitions and under the keyboard. */
  setRootBackground: (color: string) => void;
  /** Makes system dialogs, share sheets and the navigation bar follow the app's theme. */
  setColorScheme: (scheme: 'light' | 'dark' | 'system') => void;
  focusScreenReader: (element: HostInstance) => void;
  /** A screen reader speaks `text` after its current utterance. */
  announceText: (text: string) => void;
}
