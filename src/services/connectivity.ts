import type { Subscribe } from './subscription';

export interface Connectivity {
  /** Whether the phone has a network connection. The server may still be unreachable. */
  isOnline: () => boolean;
  /** Reports each change of `isOnline`. */
  subscribe: Subscribe<boolean>;
}
