import { defineJsonSecret } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { APPLE_ID_URL, createAppleSignInApi } from './platform/appleSignInApi';
import { createPlatformServices } from './platform/createPlatformServices';
import { createSmtpMailer } from './platform/smtpMailer';
import { createAppStoreApi } from './platform/stores/appStoreApi';
import { createPlayStoreApi } from './platform/stores/playStoreApi';

const appleSignInSecret = defineJsonSecret<unknown>('APPLE_SIGN_IN');
const appStoreSecret = defineJsonSecret<unknown>('APP_STORE');
const playStoreSecret = defineJsonSecret<unknown>('PLAY_STORE');
const smtpSecret = defineJsonSecret<unknown>('SMTP');

export default createFunctions(
  {
    ...createPlatformServices(),
    appleSignIn: createAppleSignInApi(APPLE_ID_URL, () => appleSignInSecret.value()),
    mailer: createSmtpMailer(() => smtpSecret.value()),
    stores: {
      appStore: createAppStoreApi(() => appStoreSecret.value()),
      playStore: createPlayStoreApi(() => playStoreSecret.value(), fetch),
    },
  },
  {
    createInvite: [smtpSecret],
    deleteAccount: [appleSignInSecret],
    getAccountToken: [appStoreSecret, playStoreSecret],
    verifyPurchase: [appStoreSecret, playStoreSecret],
    recheckPurchases: [appStoreSecret, playStoreSecret],
    receiveAppStoreNotification: [appStoreSecret],
    receivePlayNotification: [playStoreSecret],
  },
);
