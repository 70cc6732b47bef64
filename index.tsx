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
import type { Services } from './src/services/services';

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  ...createFirebaseServices(readFirebaseSettings(), createAuthPersistence(deviceServices.secureStorage)),
};

function Root(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);

if (services.deviceInfo.platform === 'android') {
  const { storage, deviceInfo } = services;
  registerAndroidWidgetTask(() => loadPreferences(storage, deviceInfo.getLanguageCode()).then(buildSignedOutSnapshot));
}
