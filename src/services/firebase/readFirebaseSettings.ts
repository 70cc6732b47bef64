import Constants from 'expo-constants';

import { parseFirebaseSettings, type FirebaseSettings, type FirebaseSettingsResult } from './firebaseSettings';

export function readFirebaseSettings(): FirebaseSettingsResult {
  return parseFirebaseSettings(Constants.expoConfig?.extra?.firebase as Partial<FirebaseSettings> | undefined);
}
