/** From this confidence a capture "looks right" and may post on its own. */
export const AUTO_POST_CONFIDENCE = 0.85;

/** The upper bound of the confidence of a capture that has an open question. */
export const UNSURE_CONFIDENCE = 0.6;

/** The confidence of a text whose amount and direction the bank's balances confirm. */
export const CONFIRMED_CONFIDENCE = 0.99;
