/** Normalized words that say in whose favour a balance is: `+` for the user's, `-` for the bank's. */
export const SIGN_BY_BALANCE_SIDE: ReadonlyMap<string, '+' | '-'> = new Map([
  ...['credit', 'crediteur', 'داين', 'الداين', 'لكم', 'لك'].map((word) => [word, '+'] as const),
  ...['debit', 'overdrawn', 'debiteur', 'مدين', 'المدين', 'عليكم', 'عليك'].map((word) => [word, '-'] as const),
]);
