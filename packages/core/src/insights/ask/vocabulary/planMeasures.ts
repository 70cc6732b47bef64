import type { Cue } from './cues';
import type { MeasureRule } from './measureRule';

const DEBT_CUES: Cue[] = ['debt', 'who', 'anyone', 'have', 'remaining'];
const END_CUES: Cue[] = ['when', 'future', 'spend', 'item', 'statement'];

/** The rules for debts, goals, installments, circles and trips. */
export const PLAN_RULES: readonly MeasureRule[] = [
  { measure: 'owedToMe', cueSets: [['owedToMe']], optionalCues: DEBT_CUES, parameters: ['person'], tense: 'none' },
  {
    measure: 'iOwe',
    cueSets: [['iOwe'], ['owe', 'who'], ['owe', 'anyone'], ['owe', 'debt']],
    optionalCues: DEBT_CUES,
    parameters: ['person'],
    tense: 'none',
  },
  {
    measure: 'iOwe',
    cueSets: [['owe']],
    optionalCues: ['remaining'],
    parameters: ['person'],
    requiredParameter: 'person',
    tense: 'none',
  },
  { measure: 'debts', cueSets: [['debt']], optionalCues: DEBT_CUES, parameters: ['person'], tense: 'none' },
  {
    measure: 'goals',
    cueSets: [['goal'], ['goalOrTarget', 'net']],
    optionalCues: ['progress', 'remaining', 'have'],
    parameters: [],
    tense: 'none',
  },
  {
    measure: 'goals',
    cueSets: [[]],
    optionalCues: ['goal', 'goalOrTarget', 'net', 'progress', 'remaining', 'have', 'trip'],
    parameters: ['goal'],
    requiredParameter: 'goal',
    tense: 'none',
  },
  {
    measure: 'lastInstallment',
    cueSets: [
      ['end', 'installment'],
      ['end', 'installments'],
    ],
    optionalCues: END_CUES,
    parameters: ['installmentPlan'],
    tense: 'none',
  },
  {
    measure: 'lastInstallment',
    cueSets: [['end']],
    optionalCues: END_CUES,
    parameters: ['installmentPlan'],
    requiredParameter: 'installmentPlan',
    tense: 'none',
  },
  {
    measure: 'monthlyInstallments',
    cueSets: [['installments'], ['installment']],
    optionalCues: ['spend', 'item', 'owe', 'have'],
    parameters: ['installmentPlan', 'rate'],
    requiredParameter: 'rate',
    tense: 'none',
  },
  {
    measure: 'installments',
    cueSets: [['installments'], ['installment', 'remaining']],
    optionalCues: ['remaining', 'leftToPay', 'have', 'count', 'owe', 'iOwe', 'balance'],
    parameters: ['installmentPlan'],
    tense: 'none',
  },
  {
    measure: 'installments',
    cueSets: [['iOwe'], ['owe'], ['leftToPay']],
    optionalCues: ['remaining'],
    parameters: ['installmentPlan'],
    requiredParameter: 'installmentPlan',
    tense: 'none',
  },
  {
    measure: 'nextInstallment',
    cueSets: [['installment'], ['installments', 'due'], ['installments', 'dueDate'], ['installments', 'when']],
    optionalCues: [],
    parameters: ['installmentPlan'],
    tense: 'none',
  },
  {
    measure: 'trips',
    cueSets: [[]],
    optionalCues: ['trip', 'spend', 'spent'],
    parameters: ['trip', 'category'],
    requiredParameter: 'trip',
    tense: 'none',
  },
  { measure: 'trips', cueSets: [['trip']], optionalCues: ['spend', 'spent'], parameters: ['category'], tense: 'none' },
  {
    measure: 'lastTrip',
    cueSets: [['lastTrip']],
    optionalCues: ['spend', 'spent'],
    parameters: ['trip', 'category'],
    tense: 'none',
  },
  {
    measure: 'tripBudget',
    cueSets: [['trip', 'budget']],
    optionalCues: ['remaining', 'have'],
    parameters: ['trip'],
    tense: 'none',
  },
  {
    measure: 'tripBudget',
    cueSets: [['budget']],
    optionalCues: ['remaining', 'have'],
    parameters: ['trip'],
    requiredParameter: 'trip',
    tense: 'none',
  },
  { measure: 'circles', cueSets: [['circle']], optionalCues: ['remaining', 'owe'], parameters: [], tense: 'none' },
  {
    measure: 'circlePayout',
    cueSets: [
      ['circle', 'payday'],
      ['circle', 'turn'],
    ],
    optionalCues: ['when'],
    parameters: [],
    tense: 'none',
  },
];
