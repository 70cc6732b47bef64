/** Words that identify no merchant, person or wallet, as `normalizeForSearch` returns them. */
export const GENERIC_NAME_WORDS: ReadonlySet<string> = new Set([
  ...['the', 'al', 'el', 'of', 'my', 'your', 'mr', 'mrs', 'ms', 'miss', 'dr', 'www', 'com', 'co', 'ltd', 'llc', 'inc'],
  ...['bank', 'card', 'account', 'wallet', 'pos', 'purchase', 'payment', 'refund', 'transfer', 'to', 'from'],
  ...['شركه', 'بنك', 'البنك', 'مصرف', 'بطاقه', 'حساب', 'محفظه', 'مطعم', 'محل', 'موسسه'],
]);
