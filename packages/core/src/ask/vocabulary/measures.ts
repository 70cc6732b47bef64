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
const SPENDING_CUES: Cue[] = ['spend', 'item', 'have'];
const RANKING_CUES: Cue[] = [...SPENDING_CUES, 'largest', 'most', 'moreOrMost', 'where'];
const BUDGET_CUES: Cue[] = ['spend', 'have', 'remaining', 'budget'];
export const COMPARISON_CUES: Cue[] = ['compare', 'moreOrMost'];

/** The first rule that matches decides the measure. */
export const MEASURE_RULES: readonly MeasureRule[] = [
  {
    measure: 'affordability',
    cueSets: [['can']],
    optionalCues: [...BUDGET_CUES, 'item'],
    slots: ['number', 'category', 'product'],
    requiredSlot: 'number',
    tense: 'present',
  },
  { measure: 'safeToSpend', cueSets: [['can']], optionalCues: BUDGET_CUES, slots: ['rate'], tense: 'today' },
  {
    measure: 'bills',
    cueSets: [['bills'], ['due']],
    optionalCues: ['remaining', 'have', 'count', 'when'],
    slots: [],
    tense: 'future',
  },
  {
    measure: 'bills',
    cueSets: [['due', 'spend']],
    optionalCues: ['bills', 'have', 'when'],
    slots: [],
    tense: 'future',
  },
  {
    measure: 'subscriptions',
    cueSets: [['subscriptions']],
    optionalCues: ['spend', 'have', 'count', 'where'],
    slots: ['rate'],
    tense: 'none',
  },
  { measure: 'netWorth', cueSets: [['netWorth']], optionalCues: [], slots: [], tense: 'none' },
  {
    measure: 'budget',
    cueSets: [['budget'], ['remaining'], ['can']],
    optionalCues: BUDGET_CUES,
    slots: ['category', 'rate'],
    tense: 'month',
  },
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
  { measure: 'balance', cueSets: [[]], optionalCues: [], slots: ['wallet'], requiredSlot: 'wallet', tense: 'none' },
  {
    measure: 'lastPayment',
    cueSets: [['latest'], ['when', 'spend']],
    optionalCues: SPENDING_CUES,
    slots: FILTER_SLOTS,
    tense: 'none',
  },
  { measure: 'paymentCount', cueSets: [['count']], optionalCues: SPENDING_CUES, slots: FILTER_SLOTS, tense: 'past' },
  { measure: 'refunds', cueSets: [['refund']], optionalCues: ['income', 'have'], slots: FILTER_SLOTS, tense: 'past' },
  {
    measure: 'net',
    cueSets: [['net'], ['income', 'spend'], ['income', 'item']],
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
  {
    measure: 'categories',
    cueSets: [['category'], ['where'], ['most'], ['moreOrMost', 'item']],
    optionalCues: RANKING_CUES,
    slots: ['wallet', 'number'],
    tense: 'past',
  },
  {
    measure: 'spending',
    cueSets: [['spend'], ['item'], ['compare']],
    optionalCues: ['have', 'moreOrMost'],
    slots: FILTER_SLOTS,
    tense: 'past',
  },
  {
    measure: 'spending',
    cueSets: [[]],
    optionalCues: [],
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
    cueSets: [['average'], ['spend'], ['item']],
    optionalCues: [],
    slots: [...FILTER_SLOTS, 'rate'],
    tense: 'past',
  },
];
