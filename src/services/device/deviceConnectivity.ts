import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createErrorReporter } from '@/diagnostics';
import { createConnectivityState, type Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  const { setOnline, ...connectivity } = createConnectivityState();

  // By default NetInfo polls a third-party host to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected ?? true));

  // iOS does not report a change that happened while the app was suspended.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh().catch(createErrorReporter('refreshConnectivity'));
  });

  return connectivity;
}
