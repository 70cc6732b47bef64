import countryRows from './countries.generated.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  nameAr: string;
  currency: string;
  /** The main IANA zone. A country may have others. */
  timeZone: string;
}

/** Sorted by `code`. */
export const COUNTRIES: readonly Country[] = countryRows;

const COUNTRY_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

export function getCountry(code: string): Country | undefined {
  return COUNTRY_BY_CODE.get(code);
}
