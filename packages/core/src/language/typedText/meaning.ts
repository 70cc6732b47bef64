import type { Wallet } from '@safi/core/records';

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
  /** A small number before it is a count, unless it starts a description: "2 cans", but not "2 can opener". */
  | 'countNoun'
  /** Takes an object, so a small number after it is a count: "حجز ٢ غرفة". */
  | 'serviceNoun'
  /** The number after it is a part of the price or another price: "including 10 tip". */
  | 'comparison'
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
  /** A `receiveVerb` unless it has a subject: "the plumber took 150". */
  | 'takeVerb'
  /** Means income only with a payer: "transfer from Sara". */
  | 'transferVerb'
  | 'withdrawalVerb'
  | 'lendVerb'
  | 'borrowVerb'
  | 'lentToMeVerb'
  | 'repayVerb'
  | 'repaidToMeVerb'
  | 'cardRepayment'
  /** A person whose money is income: "500 from dad". */
  | 'payer'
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
  /** The ISO codes that a currency name can denote. */
  currencies?: readonly string[];
  wallet?: WalletHint;
}
