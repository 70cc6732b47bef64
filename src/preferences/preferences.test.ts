import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { loadPreferences, savePreferences } from './preferences';

test.each([
  ['ar', 'ar'],
  ['fr', 'en'],
])('starts a device whose language is %s in %s', async (deviceLanguageCode, expected) => {
  const preferences = await loadPreferences(createFakeStorage(), deviceLanguageCode);

  expect(preferences.language).toBe(expected);
});

test('restores saved preferences in place of the device language', async () => {
  const storage = createFakeStorage();
  await savePreferences(storage, { language: 'en', theme: 'dark', areAmountsHidden: true });

  expect(await loadPreferences(storage, 'ar')).toEqual({ language: 'en', theme: 'dark', areAmountsHidden: true });
});

test.each(['{', '{"theme":"sepia"}'])('uses the defaults when the stored value is %s', async (json) => {
  const preferences = await loadPreferences(createFakeStorage({ preferences: json }), 'en');

  expect(preferences).toEqual({ language: 'en', theme: 'system', areAmountsHidden: false });
});
