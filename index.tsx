import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { loadPreferences } from '@/preferences';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerAndroidWidgetTask } from '@/services/device/widgets/androidWidgets';
import { createAuthPersistence } from '@/services/firebase/authPersistence';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { readFirebaseSettings } from '@/services/firebase/readFirebaseSettings';
import { buildSignedOutSnapshot } from '@/services/widgetMessages';
import { UnconfiguredApp } from '@/shell/UnconfiguredApp';
import { App } from './App';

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
