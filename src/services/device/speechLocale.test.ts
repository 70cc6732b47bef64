import { ANDROID_SPEECH_LOCALES, selectSpeechLocale } from './speechLocale';

const IOS_LOCALES = ['ar-SA', 'en-AE', 'en-US'];

test.each([
  ['ar', 'EG', 'ar-EG', ANDROID_SPEECH_LOCALES],
  ['ar', 'EG', 'ar-SA', IOS_LOCALES],
  ['ar', 'DE', 'ar-SA', ANDROID_SPEECH_LOCALES],
  ['en', 'AE', 'en-AE', IOS_LOCALES],
  ['en', 'EG', 'en-US', IOS_LOCALES],
] as const)('for %s in %s selects %s', (language, country, expectedLocale, supportedLocales) => {
  expect(selectSpeechLocale({ language, country }, supportedLocales)).toBe(expectedLocale);
});
