import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createAuthPersistence } from '@/services/firebase/authPersistence';
import { App } from '../../App';
import { LOOPBACK_HOST } from '../emulators/emulatorConfig';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createEmulatorServices } from '../firebase/emulatorServices';

// The emulators run on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const device = createDeviceServices();
const services = {
  ...device,
  billing: createFakeBilling(device.deviceInfo),
  ...createEmulatorServices({ host, authPersistence: createAuthPersistence(device.secureStorage) }),
};

/** The app with the real device adapters and a fake store, connected to the emulators. */
export default function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}
