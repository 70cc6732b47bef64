import { join } from 'node:path';

import { defineJsonSecret } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createCatalogs } from './places/catalogs';
import { APPLE_ID_URL, createAppleSignInApi } from './platform/appleSignInApi';
import { createPlatformServices } from './platform/createPlatformServices';
import { createFileCatalogLoaders } from './platform/fileCatalogLoaders';
import { createHttpAiProvider } from './platform/httpAiProvider';
import { createSmtpMailer } from './platform/smtpMailer';
import { createAppStoreApi } from './platform/stores/appStoreApi';
import { createPlayStoreApi } from './platform/stores/playStoreApi';

const aiProviderSecret = defineJsonSecret<unknown>('AI_PROVIDER');
const appleSignInSecret = defineJsonSecret<unknown>('APPLE_SIGN_IN');
const appStoreSecret = defineJsonSecret<unknown>('APP_STORE');
const playStoreSecret = defineJsonSecret<unknown>('PLAY_STORE');
const smtpSecret = defineJsonSecret<unknown>('SMTP');

export default createFunctions(
  {
    ...createPlatformServices(),
    aiProvider: createHttpAiProvider(() => aiProviderSecret.value()),
    appleSignIn: createAppleSignInApi(APPLE_ID_URL, () => appleSignInSecret.value()),
    catalogs: createCatalogs(createFileCatalogLoaders(join(__dirname, '../catalogs'))),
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
    getAiStatus: [aiProviderSecret],
    parseAlertWithAi: [aiProviderSecret],
    verifyPurchase: [appStoreSecret, playStoreSecret],
    recheckPurchases: [appStoreSecret, playStoreSecret],
    receiveAppStoreNotification: [appStoreSecret],
    receivePlayNotification: [playStoreSecret],
  },
);
