import { findLabel, hasTag, type TokenKind } from '../tokens/token';
import type { AlertAnalysis } from './analyzeAlert';
import type { NamePosition } from './nameMention';

export function hasNameAt({ names }: AlertAnalysis, ...positions: NamePosition[]): boolean {
  return names.some(({ position }) => positions.includes(position));
}

export function hasBalance({ amounts }: AlertAnalysis): boolean {
  return amounts.some(({ role }) => role === 'balance' || role === 'limit');
}

/** True when a word such as "amount" or "value" labels an amount. */
export function hasLabelledAmount({ amounts, tokens }: AlertAnalysis): boolean {
  return amounts.some(({ firstIndex }) => hasTag(findLabel(tokens, firstIndex), 'amount'));
}

export function hasFee({ amounts }: AlertAnalysis): boolean {
  return amounts.some(({ role }) => role === 'fee');
}

export function hasAccountDigits({ accounts }: AlertAnalysis): boolean {
  return accounts.some(({ last4 }) => last4 !== undefined);
}

export function hasToken({ tokens }: AlertAnalysis, kind: TokenKind): boolean {
  return tokens.some((token) => token.kind === kind);
}

/** True when the selected amount's sentence is a field such as "Amount: SAR 50". */
export function isAmountField({ tokens, selection }: AlertAnalysis): boolean {
  return hasTag(tokens[selection?.sentence.firstIndex ?? -1], 'amount');
}
