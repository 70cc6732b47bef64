import { isCurrencyCode } from '@safi/core/money';
import type { Language } from '@safi/core/records';
import { COUNTRIES, getCountry, getLocalizedCurrencyName, searchInstitutions } from '@safi/core/reference';
import { useMemo } from 'react';

import { useFormatter, useTranslation } from '@/i18n';
import { WALLET_ICONS } from '../icons/walletIcons';
import type { PickerOption } from './pickerOptions';

const COMMON_CURRENCIES = ['EGP', 'SAR', 'AED', 'USD', 'EUR', 'GBP'];

/** Sorts by label, after the options of `leadingValues` in their given order. */
function sortOptions(
  options: PickerOption[],
  language: Language,
  leadingValues: (string | undefined)[],
): PickerOption[] {
  const collator = new Intl.Collator(language);
  const getRank = ({ value }: PickerOption): number =>
    leadingValues.includes(value) ? leadingValues.indexOf(value) : leadingValues.length;
  return options.sort(
    (first, second) => getRank(first) - getRank(second) || collator.compare(first.label, second.label),
  );
}

/** Lists the currencies that countries use, with `preferredCurrency` first. */
export function useCurrencyOptions(preferredCurrency?: string): PickerOption[] {
  const { language } = useTranslation();
  return useMemo(() => {
    const currencies = new Set([preferredCurrency ?? '', ...COUNTRIES.map((country) => country.currency)]);
    const options = [...currencies].filter(isCurrencyCode).map((currency) => ({
      value: currency,
      label: getLocalizedCurrencyName(currency, language),
      description: currency,
      keywords: getLocalizedCurrencyName(currency, language === 'ar' ? 'en' : 'ar'),
    }));
    return sortOptions(options, language, [preferredCurrency, ...COMMON_CURRENCIES]);
  }, [language, preferredCurrency]);
}

export function useCountryOptions(preferredCountry?: string): PickerOption[] {
  const { language } = useTranslation();
  const { formatName } = useFormatter();
  return useMemo(() => {
    const options = COUNTRIES.map((country) => ({
      value: country.code,
      label: formatName(country),
      keywords: [country.name, country.nameAr, country.code].join(),
    }));
    return sortOptions(options, language, [preferredCountry]);
  }, [formatName, language, preferredCountry]);
}

/** Lists every bank and payment app, those of `userCountry` first. Each value is an institution id. */
export function useBankOptions(userCountry: string): PickerOption[] {
  const { formatName, formatDetails } = useFormatter();
  return useMemo(
    () =>
      searchInstitutions('', userCountry).map((institution) => {
        const { id, name, nameAr, shortName, senderIds, kind } = institution;
        const label = formatName(institution);
        const country = getCountry(institution.country);
        return {
          value: id,
          label,
          description: formatDetails(shortName !== label && shortName, country && formatName(country)),
          keywords: [name, nameAr, ...senderIds].join(),
          ...WALLET_ICONS[kind === 'bank' ? 'bank' : 'mobile'],
        };
      }),
    [formatDetails, formatName, userCountry],
  );
}
