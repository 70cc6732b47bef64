import type { Measure } from '../query';
import type { Cue } from './cues';

export type Slot = 'category' | 'merchant' | 'wallet' | 'number' | 'rate' | 'product';

/** The periods that a measure accepts. `month` is one budget period, and `present` is today or this month. */
export type Tense = 'none' | 'today' | 'present' | 'month' | 'past' | 'future';

/** A rule matches when a question has one of `cueSets` whole, and nothing that the rule does not list. */
export interface MeasureRule {
  measure: Measure;
  cueSets: Cue[][];
  optionalCues: Cue[];
  slots: Slot[];
  requiredSlot?: Slot;
  tense: Tense;
}

const FILTER_SLOTS: Slot[] = ['category', 'merchant', 'wallet'];
const SPENDING_CUES: Cue[] = ['spend', 'spent', 'item', 'have'];
const RANKING_CUES: Cue[] = [...SPENDING_CUES, 'largest', 'most', 'moreOrMost', 'where'];
const BUDGET_CUES: Cue[] = ['spend', 'have', 'remaining', 'budget'];
export const COMPARISON_CUES: Cue[] = ['compare', 'change', 'moreOrMost'];

/** The first rule that matches decides the measure. */
export const MEASURE_RULES: readonly MeasureRule[] = [
  {
    measure: 'affordability',
    cueSets: [['can'], ['enough', 'have'], ['enough', 'budget'], ['enough', 'remaining']],
    optionalCues: [...BUDGET_CUES, 'item'],
    slots: ['number', 'category', 'product'],
    requiredSlot: 'number',
    tense: 'present',
  },
  { measure: 'safeToSpend', cueSets: [['can']], optionalCues: BUDGET_CUES, slots: ['rate'], tense: 'today' },
  {
    measure: 'bills',
    cueSets: [['bills'], ['due'], ['owe']],
    optionalCues: ['remaining', 'have', 'count', 'when', 'dueDate'],
    slots: [],
    tense: 'future',
  },
  {
    measure: 'bills',
    cueSets: [['due'], ['owe']],
    optionalCues: ['spend', 'item', 'bills', 'have', 'when'],
    slots: [],
    tense: 'future',
  },
  {
    measure: 'nextPayment',
    cueSets: [['due'], ['when', 'spend'], ['dueDate']],
    optionalCues: ['item', 'bills', 'subscriptions'],
    slots: ['merchant'],
    requiredSlot: 'merchant',
    tense: 'none',
  },
  {
    measure: 'subscriptions',
    cueSets: [['subscriptions']],
    optionalCues: [...SPENDING_CUES, 'count', 'where'],
    slots: ['rate'],
    tense: 'none',
  },
  { measure: 'netWorth', cueSets: [['netWorth']], optionalCues: [], slots: [], tense: 'none' },
  {
    measure: 'budget',
    cueSets: [['budget'], ['remaining']],
    optionalCues: [...BUDGET_CUES, 'spent', 'can'],
    slots: ['category', 'rate'],
    tense: 'month',
  },
  { measure: 'budget', cueSets: [['can']], optionalCues: BUDGET_CUES, slots: ['category', 'rate'], tense: 'month' },
  {
    measure: 'safeToSpend',
    cueSets: [['budget'], ['remaining']],
    optionalCues: BUDGET_CUES,
    slots: ['rate'],
    tense: 'today',
  },
  {
    measure: 'balance',
    cueSets: [['balance'], ['have'], ['remaining']],
    optionalCues: [],
    slots: ['wallet'],
    tense: 'none',
  },
  {
    measure: 'balance',
    cueSets: [[]],
    optionalCues: ['owe'],
    slots: ['wallet'],
    requiredSlot: 'wallet',
    tense: 'none',
  },
  {
    measure: 'lastPayment',
    cueSets: [['latest'], ['when', 'spent']],
    optionalCues: SPENDING_CUES,
    slots: FILTER_SLOTS,
    tense: 'none',
  },
  { measure: 'withdrawals', cueSets: [['withdrawal']], optionalCues: ['count'], slots: [], tense: 'past' },
  { measure: 'paymentCount', cueSets: [['count']], optionalCues: SPENDING_CUES, slots: FILTER_SLOTS, tense: 'past' },
  { measure: 'refunds', cueSets: [['refund']], optionalCues: ['income', 'have'], slots: FILTER_SLOTS, tense: 'past' },
  {
    measure: 'net',
    cueSets: [['net'], ['income', 'spend'], ['income', 'spent'], ['income', 'item']],
    optionalCues: COMPARISON_CUES,
    slots: [],
    tense: 'past',
  },
  {
    measure: 'income',
    cueSets: [['income']],
    optionalCues: [...COMPARISON_CUES, 'have'],
    slots: FILTER_SLOTS,
    tense: 'past',
  },
  {
    measure: 'averageIncome',
    cueSets: [['income']],
    optionalCues: ['average'],
    slots: [...FILTER_SLOTS, 'rate'],
    tense: 'past',
  },
  {
    measure: 'merchants',
    cueSets: [['merchant']],
    optionalCues: RANKING_CUES,
    slots: ['category', 'wallet', 'number'],
    tense: 'past',
  },
  {
    measure: 'largest',
    cueSets: [['largest']],
    optionalCues: SPENDING_CUES,
    slots: [...FILTER_SLOTS, 'number'],
    tense: 'past',
  },
  { measure: 'largest', cueSets: [['largest', 'item']], optionalCues: ['where'], slots: FILTER_SLOTS, tense: 'past' },
  {
    measure: 'categories',
    cueSets: [['category'], ['where'], ['most'], ['moreOrMost', 'item']],
    optionalCues: RANKING_CUES,
    slots: ['wallet', 'number'],
    tense: 'past',
  },
  {
    measure: 'spending',
    cueSets: [['spend'], ['spent'], ['item'], ['compare']],
    optionalCues: ['have', 'change', 'moreOrMost'],
    slots: FILTER_SLOTS,
    tense: 'past',
  },
  {
    measure: 'spending',
    cueSets: [[]],
    optionalCues: ['change'],
    slots: FILTER_SLOTS,
    requiredSlot: 'category',
    tense: 'past',
  },
  {
    measure: 'spending',
    cueSets: [[]],
    optionalCues: [],
    slots: FILTER_SLOTS,
    requiredSlot: 'merchant',
    tense: 'past',
  },
  {
    measure: 'averageSpending',
    cueSets: [['average'], ['spend'], ['spent'], ['item']],
    optionalCues: [],
    slots: [...FILTER_SLOTS, 'rate'],
    requiredSlot: 'rate',
    tense: 'past',
  },
  // No `item`: "my average purchase" is per payment, not per month.
  {
    measure: 'averageSpending',
    cueSets: [['average']],
    optionalCues: ['spend', 'spent'],
    slots: FILTER_SLOTS,
    tense: 'past',
  },
];
