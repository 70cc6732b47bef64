import type { Language } from '@safi/core/records';

import { usePreferences } from '@/preferences';
import { createTranslator, type Translator } from './translator';

const TRANSLATORS: Record<Language, Translator> = { en: createTranslator('en'), ar: createTranslator('ar') };

export function useTranslation(): { t: Translator; language: Language } {
  const language = usePreferences((preferences) => preferences.language);
  return { t: TRANSLATORS[language], language };
}
