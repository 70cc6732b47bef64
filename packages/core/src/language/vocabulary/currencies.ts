/**
 * Currency names and symbols other than ISO codes, in the phrase syntax of `Vocabulary`. Where a name has several
 * space-separated codes, the local one is taken, and otherwise the first.
 */
export const CURRENCY_NAMES: readonly (readonly [codes: string, phrases: string])[] = [
  ['EGP', 'egp, جم, ج م, جنيه مصري, l e, e £, egyptian pound|pounds'],
  ['EGP SDG SSP GBP', 'جنيه, جنيها, جنيهات, ج'],
  ['SDG', 'sdg, ج س, جنيه سوداني'],
  ['GBP', 'gbp, £, جنيه إسترليني, إسترليني, stg'],
  ['GBP EGP SDG LBP SYP', 'pound, pounds'],
  ['SAR', 'sar, sr, ر س, رس, ريال سعودي, saudi riyal|riyals, \u20c1'],
  ['SAR QAR OMR YER', 'ريال, ريالا, ريالات, riyal, riyals, rial, rials'],
  ['QAR', 'qar, qr, ر ق, ريال قطري, qatari riyal|riyals'],
  ['OMR', 'omr, ro, r o, ر ع, ريال عماني, omani rial|rials'],
  ['YER', 'yer, yr, ر ي, ريال يمني'],
  ['AED', 'aed, د إ, درهم إماراتي, uae dirham|dirhams'],
  ['AED MAD', 'درهم, درهما, دراهم, dirham, dirhams, dhs, dh'],
  ['MAD', 'د م, درهم مغربي'],
  ['KWD', 'kwd, kd, k d, د ك, دك, دينار كويتي'],
  ['BHD', 'bhd, bd, د ب, دينار بحريني'],
  ['JOD', 'jod, jd, jds, د أ, دينار أردني'],
  ['IQD', 'iqd, د ع, دينار عراقي'],
  ['LYD', 'lyd, ld, د ل, دل, دينار ليبي'],
  ['DZD', 'dzd, da, د ج, دج, دينار جزائري'],
  ['TND', 'tnd, dt, د ت, دينار تونسي'],
  ['JOD KWD BHD IQD LYD DZD TND', 'دينار, دينارا, دنانير, dinar, dinars'],
  ['LBP', 'lbp, l l, ل ل, ليرة لبنانية'],
  ['SYP', 'syp, ل س, ليرة سورية'],
  ['TRY', '₺, tl, ليرة تركية'],
  ['LBP SYP TRY', 'ليرة, lira'],
  ['ILS', 'ils, nis, ₪, شيكل, شيقل, شواكل, shekel, shekels'],
  ['USD', 'usd, us $, $ us, دولار, دولارا, دولارات, دولار أمريكي, us dollar|dollars'],
  ['USD NZD AUD CAD SGD HKD MXN FJD TWD ARS CLP COP JMD BBD BSD XCD', '$, dollar, dollars'],
  ['NZD', 'nzd, nz $'],
  ['AUD', 'aud, au $'],
  ['CAD', 'cad, ca $'],
  ['HKD', 'hk $'],
  ['MXN', 'mx $'],
  ['FJD', 'fj $'],
  ['EUR', 'eur, €, euro, euros, يورو, أورو'],
  ['SEK NOK DKK ISK', 'kr'],
  ['JPY CNY', '¥'],
  ['JPY', 'jp ¥, yen'],
  ['CNY', 'cn ¥, rmb, yuan, يوان'],
  ['INR', '₹'],
  ['INR PKR LKR NPR', 'rs, rupees, روبية'],
  ['PLN', 'zł'],
  ['CZK', 'kč'],
  ['THB', '฿'],
  ['PHP', '₱'],
  ['KRW', '₩'],
  ['NGN', '₦'],
  ['VND', '₫'],
  ['RUB', '₽'],
  ['UAH', '₴'],
  ['GEL', '₾'],
];

/** Abbreviations that are a currency only in capitals: "le" is a French article. */
export const CURRENCY_BY_UPPERCASE_NAME: ReadonlyMap<string, string> = new Map([
  ['LE', 'EGP'],
  ['LL', 'LBP'],
  ['A$', 'AUD'],
  ['C$', 'CAD'],
  ['S$', 'SGD'],
  ['R$', 'BRL'],
]);

/** Yemeni banks hold both riyals, and name each by its nationality alone. */
export const CURRENCY_BY_NATIONALITY: ReadonlyMap<string, string> = new Map([
  ['سعودي', 'SAR'],
  ['يمني', 'YER'],
]);

/** ISO codes that are also words or names. */
export const WORD_LIKE_CURRENCY_CODES: ReadonlySet<string> = new Set(
  'ALL TOP CUP PEN BOB SOS GEL MOP RON BAM COP TRY MAD AMD CHE BSD RUB'.split(' '),
);
