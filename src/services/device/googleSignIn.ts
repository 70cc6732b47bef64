import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GoogleIdentity } from '../socialSignIn';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

const clientIds = (Constants.expoConfig?.extra?.google ?? {}) as GoogleClientIds;

/** Android identifies the app by its package name and signature, so it needs only the web client id. */
export function isGoogleSignInConfigured(): boolean {
  return Boolean(clientIds.webClientId && (Platform.OS === 'android' || clientIds.iosClientId));
}

export async function requestGoogleIdentity(): Promise<GoogleIdentity | undefined> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return undefined;

  // Firebase holds the session. A remaining Google session would skip the account chooser for the next user.
  await GoogleSignin.signOut();

  const { idToken } = response.data;
  if (!idToken) throw new Error('Google returned no idToken: GOOGLE_WEB_CLIENT_ID must be a web client id.');
  return { idToken };
}
