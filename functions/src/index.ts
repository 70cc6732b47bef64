import { defineJsonSecret } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { APPLE_ID_URL, createAppleSignInApi } from './platform/appleSignInApi';
import { createPlatformServices } from './platform/createPlatformServices';

const appleSignInSecret = defineJsonSecret<unknown>('APPLE_SIGN_IN');

export default createFunctions(
  {
    ...createPlatformServices(),
    appleSignIn: createAppleSignInApi(APPLE_ID_URL, () => appleSignInSecret.value()),
  },
  {
    deleteAccount: [appleSignInSecret],
  },
);
