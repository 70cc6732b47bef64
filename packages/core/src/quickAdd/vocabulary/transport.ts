import type { TermList } from '@safi/core/language';

/** Vehicles that are known by a route number, and whose fare is seldom in the thousands. */
export const TRANSIT_WORDS: TermList = `bus, tram, metro, subway, minibus, otobis, otobees, autobis
  باص, الباص, أتوبيس, الأتوبيس, أوتوبيس, حافلة, الحافلة, ترام, مترو, المترو`;

export const LONG_DISTANCE_WORDS: TermList = `train, flight, قطار, القطار, قطر, رحلة, الرحلة`;

export const FARE_WORDS: TermList = `fare, fares, ticket, tickets, price, ogra, tazkara
  أجرة, الأجرة, أجرته, تذكرة, التذكرة, تذكرته, تذاكر, السعر`;

export const FUEL_WORDS: TermList = `petrol, gas, gasoline, fuel, octane, unleaded, banzeen, banzin, benzeen, benzin
  special, super, premium, regular, بنزين, البنزين, بانزين, بترول, وقود, أوكتان, ممتاز, خصوصي, سوبر`;

export const OCTANE_RATINGS: readonly string[] = ['80', '87', '90', '91', '92', '93', '95', '98'];
