import type { Measure } from '../query';
import type { Cue } from './cues';

export type Parameter =
  | 'category'
  | 'categoryList'
  | 'merchant'
  | 'merchantList'
  | 'unusedName'
  | 'exclusion'
  | 'wallet'
  | 'walletList'
  | 'holding'
  | 'trip'
  | 'installmentPlan'
  | 'person'
  | 'member'
  | 'goal'
  | 'number'
  | 'rate'
  | 'unit'
  | 'product';

/** The periods that a measure accepts. `month` is one budget period, and `present` is today or this month. */
export type Tense = 'none' | 'today' | 'thisWeek' | 'thisMonth' | 'present' | 'month' | 'past' | 'future';

/** A rule matches when a question has one of `cueSets` whole, and nothing that the rule does not list. */
export interface MeasureRule {
  measure: Measure;
  cueSets: Cue[][];
  optionalCues: Cue[];
  parameters: Parameter[];
  requiredParameter?: Parameter;
  tense: Tense;
}
