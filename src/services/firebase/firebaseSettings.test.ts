import { parseFirebaseSettings } from './firebaseSettings';

const SETTINGS = { apiKey: 'key', projectId: 'safi', appId: 'app' };

test('returns complete settings', () => {
  expect(parseFirebaseSettings(SETTINGS)).toEqual(SETTINGS);
});

test('names an empty setting', () => {
  expect(() => parseFirebaseSettings({ ...SETTINGS, appId: '' })).toThrow('settings: extra.firebase.appId.');
});

test('names every setting when none exists', () => {
  expect(() => parseFirebaseSettings(undefined)).toThrow(/apiKey.*projectId.*appId/);
});
