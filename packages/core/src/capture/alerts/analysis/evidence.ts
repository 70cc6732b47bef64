import { findLabel, hasAnyTag, hasTag, isProperNoun, type TokenKind } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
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

/** True for "from your account" or "to your card". */
export function hasOwnAccount({ accounts }: AlertAnalysis, side: 'from' | 'to'): boolean {
  return accounts.some((account) => account.side === side && account.isOwn);
}

/** True when the account on `side` is the user's or, like the user's, is shown by its digits. */
export function hasAccount({ accounts }: AlertAnalysis, side: 'from' | 'to'): boolean {
  return accounts.some((account) => account.side === side && !account.isOtherParty && (account.isOwn ?? account.last4));
}

/** Matches "to your bank", "vers votre compte bancaire" and إلى حسابك البنكي. */
export function isToOwnBank({ cues, tokens }: AlertAnalysis): boolean {
  if (!cues.has('bank')) return false;
  return tokens.some((token, index) => {
    if (!hasTag(token, 'bank') || isProperNoun(tokens[index + 1])) return false;
    const ownIndex = hasTag(token, 'own') ? index : index - 1;
    return hasTag(tokens[ownIndex], 'own') && (hasTag(token, 'to') || hasTag(tokens[ownIndex - 1], 'to'));
  });
}

export function hasToken({ tokens }: AlertAnalysis, kind: TokenKind): boolean {
  return tokens.some((token) => token.kind === kind);
}

/** True when a word with one of `tags` comes before every word with one of `otherTags`. */
export function isStatedFirst({ tokens }: AlertAnalysis, tags: readonly Tag[], otherTags: readonly Tag[]): boolean {
  return hasAnyTag(
    tokens.find((token) => hasAnyTag(token, tags) || hasAnyTag(token, otherTags)),
    tags,
  );
}

export function isConversational(analysis: AlertAnalysis): boolean {
  return analysis.allCues.has('chat') && !hasAccountDigits(analysis) && !hasBalance(analysis);
}
