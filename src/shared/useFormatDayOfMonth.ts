import { enUS } from 'date-fns/locale/en-US';

import { useTranslation } from '@/i18n';

/** Returns a function that gives "2nd" in English. Arabic names a day by its plain number. */
export function useFormatDayOfMonth(): (day: number) => string {
  const { language } = useTranslation();
  return (day) => (language === 'en' ? enUS.localize.ordinalNumber(day) : String(day));
}
