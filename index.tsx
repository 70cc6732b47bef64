import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { buildSignedOutSnapshot } from './src/features/widgets/snapshot/buildSnapshot';
import { loadPreferences } from './src/preferences';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerAndroidWidgetTask } from './src/services/device/widgets/androidWidgets';
import { createAuthPersistence } from './src/services/firebase/authPersistence';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { readFirebaseSettings } from './src/services/firebase/readFirebaseSettings';
import { UnconfiguredApp } from './src/shell/UnconfiguredApp';

const deviceServices = createDeviceServices();
const appElement = createAppElement();

function createAppElement(): ReactNode {
  const result = readFirebaseSettings();
  if (!result.isComplete) {
    return <UnconfiguredApp services={deviceServices} missingVariableNames={result.missingVariableNames} />;
  }
  const backendServices = createFirebaseServices(result.settings, createAuthPersistence(deviceServices.secureStorage));
  return <App services={{ ...deviceServices, ...backendServices }} />;
}

function Root(): ReactNode {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{appElement}</SafeAreaProvider>;
}

registerRootComponent(Root);

if (deviceServices.deviceInfo.platform === 'android') {
  const { storage, deviceInfo } = deviceServices;
  registerAndroidWidgetTask(() => loadPreferences(storage, deviceInfo.getLanguageCode()).then(buildSignedOutSnapshot));
}
