import type { Language } from '@safi/core/records';

import { ARABIC_CURRENCY_LABELS } from './arabicCurrencyLabels';
import currencyRows from './currencies.generated.json';

const NAMES_BY_CURRENCY = new Map(currencyRows.map(({ code, name, nameAr }) => [code, { en: name, ar: nameAr }]));

/** Returns "Egyptian Pound" or "جنيه مصري", or `currency` itself when it is unknown. */
export function getLocalizedCurrencyName(currency: string, language: Language): string {
  return NAMES_BY_CURRENCY.get(currency)?.[language] ?? currency;
}

/** Returns the label shown beside an amount: the ISO code, or in Arabic the abbreviation where one exists. */
export function getCurrencyLabel(currency: string, language: Language): string {
  return language === 'ar' ? (ARABIC_CURRENCY_LABELS[currency] ?? currency) : currency;
}
