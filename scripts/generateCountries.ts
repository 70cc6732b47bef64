// Writes the country and currency tables of @safi/core/countries. Usage: see docs/data.md.
import { join } from 'node:path';

import { CURRENCY_CODES, isCurrencyCode } from '@safi/core/money';

import { readJsonFile, writeGeneratedTable } from './generatedTable';

type CurrencyHistory = Record<string, { _to?: string; _tender?: string }>[];
interface CurrencyData {
  supplemental: { currencyData: { region: Record<string, CurrencyHistory> } };
}

/** The most populous zone of each country that has several and no primary zone in CLDR. */
const TIME_ZONE_OVERRIDES: Record<string, string> = {
  AR: 'America/Argentina/Buenos_Aires',
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CY: 'Asia/Nicosia',
  FM: 'Pacific/Chuuk',
  GL: 'America/Godthab',
  KI: 'Pacific/Tarawa',
  MN: 'Asia/Ulaanbaatar',
  MX: 'America/Mexico_City',
  PF: 'Pacific/Tahiti',
  PG: 'Pacific/Port_Moresby',
  PS: 'Asia/Hebron',
  RU: 'Europe/Moscow',
  US: 'America/New_York',
  XK: 'Europe/Belgrade',
};
/** `currency-codes` lacks XCG, which replaced ANG at par. CLDR lists the rand first for LS. */
const CURRENCY_OVERRIDES: Record<string, string> = { CW: 'ANG', SX: 'ANG', LS: 'LSL' };
/** The long CLDR names of these countries are administrative ones. */
const SHORT_NAME_COUNTRIES = ['HK', 'MO', 'PS'];

const [cldrDirectory] = process.argv.slice(2);
if (!cldrDirectory) throw new Error('Usage: tsx scripts/generateCountries.ts CLDR_CORE_DIRECTORY');

const { currencyData } = readJsonFile<CurrencyData>(join(cldrDirectory, 'supplemental/currencyData.json')).supplemental;
const { primaryZones } = readJsonFile<{ supplemental: { primaryZones: Record<string, string> } }>(
  join(cldrDirectory, 'supplemental/primaryZones.json'),
).supplemental;

function getDisplayNames(code: string, type: 'region' | 'currency'): string[] {
  const style = SHORT_NAME_COUNTRIES.includes(code) ? 'short' : 'long';
  return ['en', 'ar'].map((language) => new Intl.DisplayNames(language, { type, style }).of(code) ?? code);
}

function findCurrency(country: string, history: CurrencyHistory): string | undefined {
  const currentEntry = history
    .flatMap((entry) => Object.entries(entry))
    .find(([currency, usage]) => !usage._to && usage._tender !== 'false' && isCurrencyCode(currency));
  return CURRENCY_OVERRIDES[country] ?? currentEntry?.[0];
}

function findTimeZone(country: string): string | undefined {
  const locale: Intl.Locale & { timeZones?: string[] } = new Intl.Locale(`und-${country}`);
  return TIME_ZONE_OVERRIDES[country] ?? primaryZones[country] ?? locale.timeZones?.[0];
}

const countries = Object.entries(currencyData.region).flatMap(([code, history]) => {
  const currency = findCurrency(code, history);
  const timeZone = findTimeZone(code);
  const [name, nameAr] = getDisplayNames(code, 'region');
  return currency && timeZone ? [{ code, name, nameAr, currency, timeZone }] : [];
});
const currencies = CURRENCY_CODES.map((code) => {
  const [name, nameAr] = getDisplayNames(code, 'currency');
  return { code, name, nameAr };
});

writeGeneratedTable('packages/core/src/reference/countries/countries.generated.json', countries);
writeGeneratedTable('packages/core/src/reference/countries/currencies.generated.json', currencies);
