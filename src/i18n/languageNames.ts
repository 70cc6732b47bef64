import { languageSchema, type Language } from '@safi/core/records';

/** Each language is named in itself, so that a reader of either can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
