import type { PeriodUnit } from '@safi/core/calendar';
import type { Language } from '@safi/core/records';
import { I18n } from 'i18n-js';

import * as arabicMessages from './ar';
import { isolateText } from './bidi';
import * as englishMessages from './en';
import { formatCount } from './formatCount';
import type { ArabicPluralForm, MessageEntry } from './messageTypes';
import { buildArabicMessages } from './periodMessages/buildArabicMessages';
import { buildEnglishMessages } from './periodMessages/buildEnglishMessages';

type ParameterNameByKey = { [Entry in MessageEntry<typeof englishMessages> as Entry['key']]: Entry['parameterName'] };

export type TranslationKey = keyof ParameterNameByKey;

/** The key of a message that takes no parameters. */
export type PlainTranslationKey = {
  [Key in TranslationKey]: [ParameterNameByKey[Key]] extends [never] ? Key : never;
}[TranslationKey];

type TranslationArguments<Name extends string> = [Name] extends [never]
  ? []
  : [parameters: { [Key in Name]: Key extends 'count' ? number : string | number }];

export type Translator = <Key extends TranslationKey>(
  key: Key,
  ...parameters: TranslationArguments<ParameterNameByKey[Key]>
) => string;

/** The CLDR cardinal rule. Hermes has no `Intl.PluralRules`. */
function getArabicPluralForm(count: number): ArabicPluralForm {
  if (count === 0) return 'zero';
  if (count === 1) return 'one';
  if (count === 2) return 'two';
  const remainder = count % 100;
  if (!Number.isInteger(count) || remainder < 3) return 'other';
  return remainder <= 10 ? 'few' : 'many';
}

/** Replaces all placeholders in one pass, so that a user's name such as "{{amount}}" stays text. */
function interpolateMessage(message: string, parameters: Record<string, string | number>): string {
  return message.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => {
    const value = parameters[name] ?? placeholder;
    return name === 'count' && typeof value === 'number' ? formatCount(value) : String(value);
  });
}

// A locale such as `en-week` holds only the reworded messages, and falls back to `en` for the others.
const i18n = new I18n(
  {
    en: { ...englishMessages },
    'en-week': buildEnglishMessages('week'),
    'en-period': buildEnglishMessages('period'),
    ar: { ...arabicMessages },
    'ar-week': buildArabicMessages('week'),
    'ar-period': buildArabicMessages('period'),
  },
  { enableFallback: true },
);
for (const locale of ['ar', 'ar-week', 'ar-period'])
  i18n.pluralization.register(locale, (_i18n, count) => [getArabicPluralForm(count)]);
i18n.interpolate = (_i18n, message, parameters) => interpolateMessage(message, parameters);

/** `periodUnit` rewords the messages that name a pay period: "This month" becomes "This week". */
export function createTranslator(language: Language, periodUnit: PeriodUnit = 'month'): Translator {
  const locale = periodUnit === 'month' ? language : `${language}-${periodUnit}`;
  return (key: string, parameters: Record<string, string | number> = {}) => {
    const options: Record<string, string | number> = { locale };
    for (const [name, value] of Object.entries(parameters)) {
      options[name] = typeof value === 'string' ? isolateText(value, language) : value;
    }
    return i18n.t(key, options);
  };
}

/** Translates `message` when it is a translation key; any other text is returned unchanged. */
export function resolveMessage(message: string, language: Language): string {
  return i18n.t(message, { locale: language, defaultValue: message });
}
