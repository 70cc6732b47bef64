import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

function mapAppState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceAppLifecycle: AppLifecycle = {
  getState: () => mapAppState(AppState.currentState),
  subscribeToState: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => listener(mapAppState(status)));
    return () => subscription.remove();
  },
};
