export interface SystemUi {
  /** The splash screen stays until this is called. */
  hideSplash: () => void;
  /** Sets the colour behind the React tree, which shows during transitions and under the keyboard. */
  setRootBackground: (color: string) => void;
}
