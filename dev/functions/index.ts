import { createFunctions } from '../../functions/src/createFunctions';
import { createPlatformServices } from '../../functions/src/platform/createPlatformServices';
import { createFakeAppleSignInApi } from '../fakes/fakeAppleSignInApi';
import { createFakeStoreApis } from '../fakes/fakeStoreApis';

// The emulator's environment points the Admin SDK at the other emulators. Stand-ins for outside services go here.
export default createFunctions({
  ...createPlatformServices(),
  appleSignIn: createFakeAppleSignInApi(),
  stores: createFakeStoreApis(Date.now),
});
