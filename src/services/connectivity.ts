import { createEmitter, type Subscribe } from './subscription';

export interface Connectivity {
  /** Whether the phone has a network connection. The server may still be unreachable. */
  isOnline: () => boolean;
  /** Reports each change of `isOnline`. */
  subscribeToStatus: Subscribe<boolean>;
}

export interface ConnectivityState extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

/** Starts online, so that no offline banner flashes before the first report. */
export function createConnectivityState(): ConnectivityState {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribeToStatus: changes.addListener,
    setOnline: (nextIsOnline) => {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      changes.emitEvent(isOnline);
    },
  };
}
