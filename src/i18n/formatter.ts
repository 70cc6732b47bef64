import type { Instant } from '@safi/core/calendar';
import type { Language } from '@safi/core/records';

import { isolateNumber, joinIsolatedParts } from './bidi';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

interface FormatterSettings {
  language: Language;
  areAmountsHidden: boolean;
  timeZone: string;
  getNow: () => Instant;
}

export interface Formatter extends DateFormatter, NumberFormatter {
  /** Returns the name of a category, country or bank in the app language. */
  formatName: (names: { name: string; nameAr?: string }) => string;
  /** "Food · Cash · Today". Empty parts are left out, and parts in either script keep their order. */
  formatDetails: (...parts: (string | false | undefined)[]) => string;
  /** "CIB → Cash", with the arrow in the reading direction. */
  formatTransfer: (sourceName: string, destinationName: string) => string;
  /** "••4417". */
  formatLast4: (last4: string) => string;
}

export function createFormatter({ language, areAmountsHidden, timeZone, getNow }: FormatterSettings): Formatter {
  const joinParts = (parts: (string | false | undefined)[], separator: string): string =>
    joinIsolatedParts(
      parts.flatMap((part) => part || []),
      separator,
      language,
    );

  return {
    ...createDateFormatter(language, timeZone, getNow),
    ...createNumberFormatter(language, areAmountsHidden),
    formatName: ({ name, nameAr }) => (language === 'ar' && nameAr ? nameAr : name),
    formatDetails: (...parts) => joinParts(parts, ' · '),
    formatTransfer: (...names) => joinParts(names, language === 'ar' ? ' ← ' : ' → '),
    formatLast4: (last4) => isolateNumber(`••${last4}`, language),
  };
}
