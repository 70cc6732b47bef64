import { normalizeForSearch, parseTermList } from '@safi/core/language';

/** The expense verbs that mean a repayment when their object is a card. */
export const PAY_VERBS = parseTermList(`paid, pay, we paid, دفعت, دفعنا, سددت, سداد, تسديد, dafa3t, dafaat`).map(
  normalizeForSearch,
);
