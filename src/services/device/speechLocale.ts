import type { SpeechRequest } from '../speechRecognizer';

const FALLBACK_LOCALES = { en: 'en-US', ar: 'ar-SA' } as const;

/** Android reports only its offline locales, and none before version 13, so the online ones are listed here. */
export const ANDROID_SPEECH_LOCALES = [
  ...'AE BH DZ EG IQ JO KW LB MA OM PS QA SA TN'.split(' ').map((country) => `ar-${country}`),
  ...'AU CA GB GH IE IN KE NG NZ PH SG TZ US ZA'.split(' ').map((country) => `en-${country}`),
];

/** iOS fails unless the locale is one that it lists, and may list `ar-SA` as its only Arabic locale. */
export function selectSpeechLocale(
  { language, country }: Pick<SpeechRequest, 'language' | 'country'>,
  supportedLocales: readonly string[],
): string {
  const regionalLocale = `${language}-${country}`;
  return supportedLocales.includes(regionalLocale) ? regionalLocale : FALLBACK_LOCALES[language];
}
