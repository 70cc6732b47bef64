import Constants from 'expo-constants';

import { parseFirebaseSettings, type FirebaseSettings } from './firebaseSettings';

export function readFirebaseSettings(): FirebaseSettings {
  return parseFirebaseSettings(Constants.expoConfig?.extra?.firebase);
}
