/** The normalized names of each month, January first, as alternatives of a regular expression. */
export const MONTH_NAMES: readonly string[] = [
  'january|janvier|janv|jan|يناير|جانفي|كانون الثاني',
  'february|fevrier|fevr|feb|فبراير|فيفري|شباط',
  'march|mars|mar|مارس|اذار',
  'april|avril|apr|avr|ابريل|افريل|نيسان',
  'may|mai|مايو|ايار',
  'june|juin|jun|يونيو|جوان|حزيران',
  'july|juillet|juil|jul|يوليو|جويليه|تموز',
  'august|aout|aug|اغسطس|غشت',
  'september|septembre|sept|sep|سبتمبر|ايلول',
  'october|octobre|oct|اكتوبر|تشرين الاول',
  'november|novembre|nov|نوفمبر|تشرين الثاني',
  'december|decembre|dec|ديسمبر|دجنبر|كانون الاول',
];
