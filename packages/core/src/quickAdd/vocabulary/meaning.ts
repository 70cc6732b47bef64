import type { Wallet } from '../../records';

/** The roles whose phrases carry no value. */
export type GrammarRole =
  /** Part of a description. A listed phrase stops its words from being read as anything else. */
  | 'word'
  | 'separator'
  /** A separator that can also join the parts of a number. */
  | 'conjunction'
  /** Left out at either end of a description. */
  | 'filler'
  /** Introduces a detail, such as the shop or the company. */
  | 'preposition'
  /** Introduces what was bought, a price or a head count. */
  | 'purpose'
  | 'origin'
  | 'destination'
  | 'priceMarker'
  | 'decimalPoint'
  | 'minus'
  | 'times'
  /** Marks the price of one unit. */
  | 'each'
  /** The number before it is a measure. */
  | 'unit'
  /** The number after it is a model, size or position. */
  | 'label'
  | 'lastDigitsMarker'
  | 'ago'
  | 'past'
  | 'hourMarker'
  | 'expenseVerb'
  | 'incomeVerb'
  /** Means income only directly before the amount: "got 500", but not "got coffee". */
  | 'receiveVerb'
  /** Means income only with a payer: "transfer from Sara". */
  | 'transferVerb'
  | 'withdrawalVerb'
  | 'lendVerb'
  | 'borrowVerb'
  | 'lentToMeVerb'
  | 'repayVerb'
  | 'repaidToMeVerb'
  | 'cardRepayment'
  /** Means an expense even when it is "received". Unlike a verb, it and the next three stay in the description. */
  | 'billWord'
  | 'expenseWord'
  | 'incomeWord'
  | 'refundWord';

/** The roles whose phrases carry a `value`. */
export type NumericRole =
  | 'numberWord'
  | 'scale'
  | 'fraction'
  /** `value` of them make one unit of a currency. */
  | 'subunit'
  /** `value` is the count of days before today. */
  | 'relativeDay'
  /** `value` is its length in days. */
  | 'period'
  /** `value` is 0 for Sunday. */
  | 'weekday'
  | 'month'
  /** `value` is the first hour of that half of the day. */
  | 'meridiem';

export interface WalletHint {
  id?: string;
  type?: Wallet['type'];
}

export interface Meaning {
  role: GrammarRole | NumericRole | 'currency' | 'wallet';
  value?: number;
  /** The ISO codes that a currency name can stand for. */
  currencies?: readonly string[];
  wallet?: WalletHint;
}
