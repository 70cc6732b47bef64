import type { TextSpan } from '../textSpan';
import type { Meaning } from './meaning';

/** `digits`, `numericDate` and `clockTime` are as typed. Later stages produce `number`, `date` and `time`. */
export type Role = Meaning['role'] | 'digits' | 'numericDate' | 'clockTime' | 'number' | 'date' | 'time';

/** The span indexes the text as typed. */
export interface Token extends TextSpan, Omit<Meaning, 'role'> {
  role: Role;
  /** Normalized. For a `number` its digits, for a `date` `YYYY-MM-DD`, for a `time` `HH:mm`. */
  text: string;
  /** A `number` that may be an ordinary word or a part of one. */
  isAmbiguous?: boolean;
  /** A `number` that starts with a word. */
  isSpelled?: boolean;
  /** The conjunction و is attached to its front, outside the span. */
  hasConjunction?: boolean;
}

/** The fields of the token that replaces `tokenCount` tokens. */
export interface TokenMatch extends Partial<Token> {
  tokenCount: number;
}

const DESCRIPTION_ROLES: readonly Role[] = [
  'word',
  'label',
  'countNoun',
  'serviceNoun',
  'payer',
  'cardRepayment',
  'billWord',
  'expenseWord',
  'incomeWord',
  'refundWord',
];
const VERB_ROLES: readonly Role[] = [
  'expenseVerb',
  'incomeVerb',
  'receiveVerb',
  'takeVerb',
  'transferVerb',
  'withdrawalVerb',
  'lendVerb',
  'borrowVerb',
  'lentToMeVerb',
  'repayVerb',
  'repaidToMeVerb',
];
const LINKING_ROLES: readonly Role[] = [
  'filler',
  'preposition',
  'purpose',
  'origin',
  'destination',
  'past',
  'priceMarker',
];
const MODIFIER_ROLES: readonly Role[] = ['date', 'time', 'wallet', 'each'];

export function hasRole(token: Token | undefined, ...roles: readonly Role[]): boolean {
  return token !== undefined && roles.includes(token.role);
}

export function isDescription(token: Token | undefined): boolean {
  return hasRole(token, ...DESCRIPTION_ROLES);
}

export function isNamePart(token: Token | undefined): boolean {
  return hasRole(token, 'word', 'payer');
}

export function isVerb(token: Token | undefined): boolean {
  return hasRole(token, ...VERB_ROLES);
}

export function isLinkingWord(token: Token | undefined): boolean {
  return hasRole(token, ...LINKING_ROLES);
}

export function isModifier(token: Token | undefined): boolean {
  return hasRole(token, ...MODIFIER_ROLES);
}

/** Whether `token` starts another item when it lies between two amounts. */
export function isItemBoundary(token: Token): boolean {
  return token.hasConjunction === true || isVerb(token) || token.text === '+';
}

export function isNumber(token: Token | undefined): boolean {
  return token?.role === 'number';
}

/** Returns the value of a whole number from 1 to `maxValue` that has no currency. */
export function readCount(token: Token | undefined, maxValue: number): number | undefined {
  if (token?.role !== 'number' || token.currencies || !/^\d+$/.test(token.text)) return undefined;
  const value = Number(token.text);
  return value >= 1 && value <= maxValue ? value : undefined;
}

/** Replaces each run of tokens that `findMatch` reports at an index with one token. */
export function mergeTokens(tokens: readonly Token[], findMatch: (index: number) => TokenMatch | undefined): Token[] {
  let nextIndex = 0;
  return tokens.flatMap((token, index) => {
    if (index < nextIndex) return [];
    const match = findMatch(index);
    if (!match) return token;
    const { tokenCount, ...fields } = match;
    nextIndex = index + tokenCount;
    return { ...token, end: tokens[nextIndex - 1]?.end ?? token.end, ...fields };
  });
}
