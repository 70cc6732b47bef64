export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
