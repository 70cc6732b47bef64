export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
