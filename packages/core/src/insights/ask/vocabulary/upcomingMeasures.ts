import type { MeasureRule } from './measureRule';

/** The rules for the month-end forecast and for ranking what is due. */
export const UPCOMING_RULES: readonly MeasureRule[] = [
  {
    measure: 'monthEndBalance',
    cueSets: [
      ['future', 'end', 'balance'],
      ['future', 'end', 'have'],
      ['future', 'end', 'remaining'],
      ['future', 'monthEnd', 'have'],
      ['future', 'monthEnd', 'remaining'],
      ['monthEnd', 'balance'],
      ['monthEnd', 'futureBalance'],
      ['end', 'futureBalance'],
    ],
    optionalCues: [],
    parameters: [],
    tense: 'thisMonth',
  },
  {
    measure: 'largestBill',
    cueSets: [
      ['largest', 'bills'],
      ['largest', 'due'],
    ],
    optionalCues: ['have', 'spend', 'owe', 'item'],
    parameters: [],
    tense: 'none',
  },
  {
    measure: 'largestSubscription',
    cueSets: [
      ['largest', 'subscriptions'],
      ['most', 'spend', 'subscriptions'],
    ],
    optionalCues: ['have'],
    parameters: [],
    tense: 'none',
  },
];
