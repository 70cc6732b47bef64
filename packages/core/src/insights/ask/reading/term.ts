import type { DateRange, LocalDate } from '@safi/core/calendar';

import type { Member, Merchant, TimeUnit } from '../query';
import type { Cue } from '../vocabulary/cues';
import type { GrammarKind } from '../vocabulary/grammar';
import type { Parameter } from '../vocabulary/measureRule';

export type TermKind =
  GrammarKind | Parameter | 'conjunction' | 'cue' | 'dual' | 'current' | 'date' | 'month' | 'period' | 'unknown';

export interface Period {
  range: DateRange;
  /** Its length in whole units, where it has one. It gives the period before it. */
  length?: { unit: TimeUnit; count: number };
}

/** `kind` decides which of the other fields are set. */
export interface TermMeaning {
  kind: TermKind;
  cue?: Cue;
  /** Of a category or wallet. */
  id?: string;
  categoryIds?: string[];
  /** Of wallets or trips. */
  recordIds?: string[];
  merchants?: Merchant[];
  member?: Member;
  planName?: string;
  unit?: TimeUnit;
  /** A whole number with no currency, or a month from 1 to 12. */
  value?: number;
  /** A number as an amount in the ledger's currency. */
  amountMinor?: number;
  date?: LocalDate;
  period?: Period;
}

export interface Term extends TermMeaning {
  /** As typed. */
  text: string;
  followsConjunction?: boolean;
}
