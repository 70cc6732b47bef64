import type { TermList } from '../termList';

type CurrencyNames = readonly (readonly [codes: string, phrases: TermList])[];

const POUNDS = 'EGP SDG SSP GBP';
const RIYALS = 'SAR QAR OMR YER';
const DIRHAMS = 'AED MAD';
const DINARS = 'JOD KWD BHD IQD LYD DZD TND';
const LIRAS = 'LBP SYP TRY JOD';

/** Spoken names, in addition to those that banks write. The local code is taken, and otherwise the first. */
export const SPOKEN_CURRENCY_NAMES: CurrencyNames = [
  ['EGP', `le`],
  [POUNDS, `جني, geneh, gneh, genih, geneeh, gneeh, gineh, gnih`],
  ['GBP EUR', `quid`],
  ['GBP', `sterling, pounds sterling, british pounds, باوند`],
  [RIYALS, `ryal, reyal, ryals`],
  [DIRHAMS, `derham, drhm, drahem`],
  // Without its hamza, the dirham's abbreviation equals the Jordanian dinar's.
  ['AED JOD', `د إ`],
  [DINARS, `dnanir, denar`],
  [LIRAS, `ليرة, ليرات, lira, liras, lera`],
  ['USD NZD AUD CAD', `buck, bucks, dolar`],
  ['ILS', `شواقل`],
];

/** Each means two units of its currency. */
export const DUAL_CURRENCY_NAMES: CurrencyNames = [
  [POUNDS, `جنيهين, جنيهان`],
  [RIYALS, `ريالين, ريالان`],
  [DIRHAMS, `درهمين, درهمان`],
  [DINARS, `دينارين, ديناران`],
  [LIRAS, `ليرتين`],
  ['USD', `دولارين, دولاران`],
  ['ILS', `شيكلين`],
];

export const SUBUNIT_NAMES: Record<number, TermList> = {
  100: `cent, cents, p, pence, piastre, piastres, centimes, قرش, قروش, هللة, هللات, سنت, سنتيم`,
  1000: `fils, baisa, millimes, فلس, بيسة, مليم`,
};

/** In these currencies "four fifty" is 4.50. In the others it is 450. */
export const SPOKEN_DECIMAL_CURRENCIES: readonly string[] = 'USD GBP EUR NZD AUD CAD CHF JOD KWD BHD OMR'.split(' ');
