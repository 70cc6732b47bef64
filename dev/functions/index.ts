import { createFunctions } from '../../functions/src/createFunctions';
import { createPlatformServices } from '../../functions/src/platform/createPlatformServices';
import { createSmtpMailer } from '../../functions/src/platform/smtpMailer';
import { createSampleCatalogs } from '../catalogs/sampleCatalogs';
import { createFakeAiProvider } from '../fakes/fakeAiProvider';
import { createFakeAppleSignInApi } from '../fakes/fakeAppleSignInApi';
import { createFakeStoreApis } from '../fakes/fakeStoreApis';
import { LOCAL_SMTP_SETTINGS } from '../mail/smtpSettings';

// The emulator's environment points the Admin SDK at the other emulators. Stand-ins for outside services go here.
export default createFunctions({
  ...createPlatformServices(),
  aiProvider: createFakeAiProvider(),
  appleSignIn: createFakeAppleSignInApi(),
  catalogs: createSampleCatalogs(Date.now),
  mailer: createSmtpMailer(() => LOCAL_SMTP_SETTINGS),
  stores: createFakeStoreApis(Date.now),
});
