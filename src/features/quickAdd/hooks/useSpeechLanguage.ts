import { languageSchema, type Language } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useRecordStore } from '@/storage';

const speechLanguage = defineLocalValue('speechLanguage', languageSchema.nullable(), null);

/** The language that the user last chose to speak, and until then the app's. */
export function useSpeechLanguage(): { language: Language; saveLanguage: (language: Language) => Promise<void> } {
  const { language: appLanguage } = useTranslation();
  const { value, updateValue } = useLocalValue(speechLanguage, useRecordStore().userId);
  return { language: value ?? appLanguage, saveLanguage: (language) => updateValue(() => language) };
}
