import type { PlainTranslationKey } from '@/i18n';

/** Type-checks a translation key for use as a zod message. The field translates it when it shows the error. */
export function toErrorMessage(key: PlainTranslationKey): string {
  return key;
}
