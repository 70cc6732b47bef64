import { useTranslation } from '@/i18n';

/** Returns a function that selects sample text by app language. Sample text stays out of the app's translations. */
export function useSampleText(): (english: string, arabic: string) => string {
  const { language } = useTranslation();
  return (english, arabic) => (language === 'ar' ? arabic : english);
}

export function ignorePress(): void {}
