import type { DeviceServices } from '@/services/deviceServices';
import { createFakeBankCapture } from '../fakes/fakeBankCapture';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDeviceServices, type FakeDeviceOptions, type FakeDeviceServices } from '../fakes/fakeDeviceServices';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { BrowserAppleButton } from './BrowserAppleButton';
import { createBrowserClipboard } from './browserClipboard';
import { createBrowserFiles, createBrowserMediaStore, createBrowserPhotos } from './browserFiles';
import { InlinePicker } from './datePicker/InlinePicker';
import { createIndexedDbStorage } from './indexedDbStorage';

/** Keeps the fakes' controls, so that a browser test can drive them. */
export type BrowserDeviceServices = DeviceServices & Omit<FakeDeviceServices, 'storage' | 'datePicker'>;

function forwardBrowserEvents({ connectivity, appLifecycle }: FakeDeviceServices): void {
  // The initial `navigator.onLine` is ignored: it is false on a loopback-only host, where the emulators are reachable.
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () => appLifecycle.setState(document.hidden ? 'background' : 'active'));
}

/** The fakes, with storage that survives a reload. The clock runs, starting at `options.now` if it is set. */
export function createBrowserDeviceServices(options: FakeDeviceOptions = {}): BrowserDeviceServices {
  const fakes = createFakeDeviceServices(options);
  forwardBrowserEvents(fakes);

  const clock = createFakeClock(Date.now);
  if (options.now !== undefined) clock.setNow(options.now);

  return {
    ...fakes,
    bankCapture: createFakeBankCapture(fakes.deviceInfo.platform, clock),
    clipboard: createBrowserClipboard(fakes.clipboard),
    clock,
    datePicker: { presentation: 'inline', Picker: InlinePicker },
    files: createBrowserFiles(fakes.files),
    mediaStore: createBrowserMediaStore(fakes.mediaStore),
    photos: createBrowserPhotos(fakes.photos, fakes.files),
    secureStorage: createFakeSecureStorage(createIndexedDbStorage('safi-secure-storage')),
    socialSignIn: { ...fakes.socialSignIn, AppleButton: BrowserAppleButton },
    storage: createIndexedDbStorage('safi-storage'),
  };
}
