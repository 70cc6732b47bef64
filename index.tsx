import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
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
