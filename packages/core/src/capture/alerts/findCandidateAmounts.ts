import type { TextSpan } from '@safi/core/language';
import type { Money } from '@safi/core/money';

import { findAmounts, type AmountMention } from './analysis/findAmounts';
import { resolveMoney } from './fields/resolveMoney';
import { tagPhrases } from './tokens/tagPhrases';
import { collectIndexes, getRangeSpan } from './tokens/token';
import { tokenizeAlert } from './tokens/tokenizeAlert';

type CandidateAmount = Money & TextSpan;

/** Returns every positive number of `text` that a user could mark as the amount. A span includes a stated currency. */
export function findCandidateAmounts(text: string, defaultCurrency: string): CandidateAmount[] {
  const tokens = tagPhrases(tokenizeAlert(text));
  const amounts = findAmounts(tokens);
  const amountIndexes = collectIndexes(amounts);
  const otherNumbers = tokens.flatMap((token, index): AmountMention[] => {
    const isOther = token.kind === 'number' && !amountIndexes.has(index);
    return isOther
      ? [{ firstIndex: index, lastIndex: index, digits: token.text, currencies: [], sign: undefined }]
      : [];
  });
  return [...amounts, ...otherNumbers]
    .sort((first, second) => first.firstIndex - second.firstIndex)
    .flatMap((amount) => {
      const money = resolveMoney(amount, [defaultCurrency])?.money;
      return money?.amountMinor ? { ...money, ...getRangeSpan(tokens, amount) } : [];
    });
}
