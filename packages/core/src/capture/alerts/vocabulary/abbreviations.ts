/** A full stop after one of these words does not end a sentence. */
export const ABBREVIATIONS: ReadonlySet<string> = new Set(
  `acc acct amt approx avail avbl avl bal co cr dr dhs dispo equiv excl fin incl min mr mrs ms no num pmt ref rs st stmt
  tel tot trans trx trxn txn`.split(/\s+/),
);
