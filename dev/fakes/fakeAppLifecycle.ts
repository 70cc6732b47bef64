import type { AppLifecycle, AppLifecycleState } from '@/services/appLifecycle';
import { createEmitter } from '@/services/subscription';

export interface FakeAppLifecycle extends AppLifecycle {
  setState: (state: AppLifecycleState) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<AppLifecycleState>();
  let state: AppLifecycleState = 'active';
  return {
    getState: () => state,
    subscribeToState: changes.addListener,
    setState: (nextState) => {
      state = nextState;
      changes.emitEvent(state);
    },
  };
}
