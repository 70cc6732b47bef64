import type { TokenRange } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

export const INTRODUCER_TAGS = [
  'nameLabel',
  'at',
  'from',
  'to',
  'with',
  'by',
  'for',
  'in',
  'on',
] as const satisfies Tag[];

/** What marks the words as a name: the preposition before them, or their position. */
export type NamePosition =
  | (typeof INTRODUCER_TAGS)[number]
  | 'subject'
  | 'object'
  | 'afterAmount'
  | 'afterCard'
  | 'afterKind'
  | 'beforeKind'
  | 'business'
  | 'field'
  | 'descriptor'
  | 'line';

export interface NameMention extends TokenRange {
  position: NamePosition;
}

/** Elsewhere, only capitals tell a name from the rest of the sentence. */
export const EXPLICIT_POSITIONS: readonly NamePosition[] = [
  'at',
  'nameLabel',
  'to',
  'from',
  'in',
  'object',
  'subject',
  'business',
  'field',
];
