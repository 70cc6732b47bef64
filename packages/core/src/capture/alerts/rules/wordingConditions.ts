import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasToken } from '../analysis/evidence';
import { hasAnyTag, hasTag, isInRange, isUnknownCommonWord } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import { allOf, noneOf, type Condition } from './ruleTable';

type TextPredicate = (analysis: AlertAnalysis) => boolean;

const MAX_MODIFIER_COUNT = 3;

export const hasMerchant: Condition = ['name:at', 'name:nameLabel'];
export const hasTime: TextPredicate = (analysis) => hasToken(analysis, 'time');
export const hasDate: TextPredicate = (analysis) => hasToken(analysis, 'date');
export const hasAnyAmount: TextPredicate = ({ amounts }) => amounts.length > 0;
export const hasSeveralAmounts: TextPredicate = ({ amounts }) => amounts.length > 1;
export const hasSelectedAmount: TextPredicate = ({ selection }) => selection !== undefined;
export const hasPlusSign: TextPredicate = ({ selection }) => selection?.amount.sign === '+';
export const hasMinusSign: TextPredicate = ({ selection }) => selection?.amount.sign === '-';
export const isFeeAmount: TextPredicate = ({ selection }) => selection?.amount.role === 'fee';
export const isQuestion: TextPredicate = ({ tokens, selection }) =>
  tokens[selection?.sentence.lastIndex ?? -1]?.text === '?';
export const opensWithAmount: TextPredicate = ({ selection }) =>
  selection?.amount.firstIndex === selection?.sentence.firstIndex;

/** Holds when a word with one of `tags` comes before every word with one of `otherTags`. */
export function isStatedBefore(tags: readonly Tag[], otherTags: readonly Tag[]): TextPredicate {
  const allTags = [...tags, ...otherTags];
  return ({ tokens }) =>
    hasAnyTag(
      tokens.find((token) => hasAnyTag(token, allTags)),
      tags,
    );
}

export function hasAdjacentTags(firstTag: Tag, secondTag: Tag): TextPredicate {
  return ({ tokens }) => tokens.some((token, index) => hasTag(token, firstTag) && hasTag(tokens[index + 1], secondTag));
}

export function hasTokenWithTags(...tags: Tag[]): TextPredicate {
  return ({ tokens }) => tokens.some((token) => tags.every((tag) => hasTag(token, tag)));
}

export function isBeforeAmount(tag: Tag): TextPredicate {
  return ({ tokens, amounts }) => tokens.slice(0, amounts[0]?.firstIndex).some((token) => hasTag(token, tag));
}

export function opensWith(tag: Tag): TextPredicate {
  return ({ tokens }) => hasTag(tokens[0], tag);
}

/** True when a word before the amount could be a verb that the vocabulary lacks. */
export function hasUnknownWordBeforeAmount({ tokens, selection, names }: AlertAnalysis): boolean {
  return tokens
    .slice(0, selection?.amount.firstIndex)
    .some(
      (token, index) =>
        isUnknownCommonWord(token) && !names.some((name) => name.position !== 'line' && isInRange(name, index)),
    );
}

/** Matches "your payment", "your international transfer" and حوالتك. */
export function isOwnPayment({ tokens }: AlertAnalysis): boolean {
  return tokens.some((token, index) => {
    if (!hasTag(token, 'own')) return false;
    const noun = tokens
      .slice(index, index + MAX_MODIFIER_COUNT + 1)
      .find((word) => word.kind !== 'word' || hasAnyTag(word, ['movement', 'account', 'card', 'balance']));
    return hasAnyTag(noun, ['payment', 'transfer']) && !hasTag(noun, 'past');
  });
}

/** Matches "$50 was put on hold", but neither "your transfer of $50 is on hold" nor "your card is on hold". */
export const isAmountOnHold = allOf(
  'hold',
  hasTokenWithTags('hold', 'acknowledged'),
  isStatedBefore(['hold'], ['movement', 'order', 'application', 'loan', 'future', 'negation']),
  [noneOf(isBeforeAmount('hold')), isStatedBefore(['hold'], ['card', 'account'])],
);

/** A refund, a reversal, a cancelled purchase, or a failed payment whose money came back. */
export const isRefund: Condition = [
  'refund',
  'reversal',
  'cancelled',
  allOf('text:returned', ['text:refund', 'text:reversal', 'text:declined', 'text:negated', 'text:cancelled']),
];

/** A fee, or interest on a card. */
export const isBankCharge: Condition = [
  isFeeAmount,
  allOf(
    'interest',
    'card',
    noneOf('debitCard', 'investment', 'payment', 'withdrawal', 'transfer', 'promotion', hasMerchant),
  ),
];
