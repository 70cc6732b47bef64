import { parseFirebaseSettings } from './firebaseSettings';

const SETTINGS = { apiKey: 'key', projectId: 'safi', appId: 'app' };

test('returns complete settings', () => {
  expect(parseFirebaseSettings(SETTINGS)).toEqual({ isComplete: true, settings: SETTINGS });
});

test('names the variable of an empty setting', () => {
  expect(parseFirebaseSettings({ ...SETTINGS, appId: '' })).toEqual({
    isComplete: false,
    missingVariableNames: ['FIREBASE_APP_ID'],
  });
});

test('names every variable when no setting exists', () => {
  expect(parseFirebaseSettings(undefined)).toEqual({
    isComplete: false,
    missingVariableNames: ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'],
  });
});
