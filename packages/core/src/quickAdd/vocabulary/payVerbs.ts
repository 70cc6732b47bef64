import { normalizeForSearch, parseTermList } from '@safi/core/language';

/** The verbs that mean a repayment when their object is a card. */
export const PAY_VERBS = parseTermList(
  `paid, pay, we paid, repaid, repay, paid back, دفعت, دفعنا, سددت, سداد, تسديد, dafa3t, dafaat`,
).map(normalizeForSearch);

/** Follows a verb of `PAY_VERBS` without changing its meaning. */
export const PAY_OFF_PARTICLE = 'off';

/** The words that mean a transfer when only an amount and a wallet follow. Elsewhere they are part of a description. */
export const DEPOSIT_VERBS = parseTermList(`put, move, deposit, deposited, added, حطيت, أودعت`).map(normalizeForSearch);

export const DEPOSIT_PREPOSITIONS = parseTermList(`in, في`).map(normalizeForSearch);
