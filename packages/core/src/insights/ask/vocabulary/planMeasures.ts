import type { Cue } from './cues';
import type { MeasureRule } from './measureRule';

const DEBT_CUES: Cue[] = ['debt', 'who', 'anyone', 'have', 'remaining'];

/** The rules for debts, goals, installments and circles. */
export const PLAN_RULES: readonly MeasureRule[] = [
  { measure: 'owedToMe', cueSets: [['owedToMe']], optionalCues: DEBT_CUES, slots: ['person'], tense: 'none' },
  {
    measure: 'iOwe',
    cueSets: [['iOwe'], ['owe', 'who'], ['owe', 'anyone'], ['owe', 'debt']],
    optionalCues: DEBT_CUES,
    slots: ['person'],
    tense: 'none',
  },
  {
    measure: 'iOwe',
    cueSets: [['owe']],
    optionalCues: ['remaining'],
    slots: ['person'],
    requiredSlot: 'person',
    tense: 'none',
  },
  { measure: 'debts', cueSets: [['debt']], optionalCues: DEBT_CUES, slots: ['person'], tense: 'none' },
  {
    measure: 'goals',
    cueSets: [['goal'], ['goalOrTarget', 'net']],
    optionalCues: ['progress', 'remaining', 'have'],
    slots: [],
    tense: 'none',
  },
  {
    measure: 'goals',
    cueSets: [[]],
    optionalCues: ['goal', 'goalOrTarget', 'net', 'progress', 'remaining', 'have'],
    slots: ['goal'],
    requiredSlot: 'goal',
    tense: 'none',
  },
  {
    measure: 'installments',
    cueSets: [['installments'], ['installment', 'remaining']],
    optionalCues: ['remaining', 'have', 'count', 'owe', 'iOwe', 'balance'],
    slots: [],
    tense: 'none',
  },
  {
    measure: 'nextInstallment',
    cueSets: [['installment'], ['installments', 'due'], ['installments', 'dueDate'], ['installments', 'when']],
    optionalCues: [],
    slots: [],
    tense: 'none',
  },
  { measure: 'circles', cueSets: [['circle']], optionalCues: ['remaining', 'owe'], slots: [], tense: 'none' },
  {
    measure: 'circlePayout',
    cueSets: [
      ['circle', 'payday'],
      ['circle', 'turn'],
    ],
    optionalCues: ['when'],
    slots: [],
    tense: 'none',
  },
];
