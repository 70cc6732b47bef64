import type { Money } from '@safi/core/money';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { ClassifiedAmount } from '../analysis/assignRoles';
import { collectLabelTags } from '../analysis/collectLabelTags';
import { hasAnyCue } from '../analysis/readSentences';
import { createMoneyReader } from '../fields/readMoneyFields';
import { findLabel, hasTag, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

/** What an amount means in a text that moves no money. `due` is owed, but is called neither total nor minimum. */
export type FigureRole = 'total' | 'minimum' | 'due' | 'balance' | 'availableLimit' | 'creditLimit' | 'unlabelled';

export interface Figure {
  role: FigureRole;
  money: Money;
  sign: ClassifiedAmount['sign'];
  labels: ReadonlySet<Tag>;
}

function getFigureRole(
  tokens: readonly AlertToken[],
  { role, firstIndex, lastIndex }: ClassifiedAmount,
  labels: ReadonlySet<Tag>,
): FigureRole | undefined {
  const isLimit = role === 'limit' || (labels.has('creditLimit') && !labels.has('movement'));
  if (isLimit && labels.has('available')) return 'availableLimit';
  if (isLimit) return labels.has('creditLimit') && !labels.has('threshold') ? 'creditLimit' : undefined;
  const isFee = role === 'fee' || hasTag(tokens[lastIndex + 1], 'fee');
  if (isFee || role === 'threshold') return undefined;
  if (role === 'incidental') return labels.has('next') ? 'due' : undefined;
  if (role === 'balance' && labels.has('available')) return 'balance';
  const isMinimumAfter = hasTag(tokens[lastIndex + 1], 'minimum') && hasTag(findLabel(tokens, firstIndex), 'own');
  if (labels.has('minimum') || isMinimumAfter) return 'minimum';
  if (role === 'balance') return 'balance';
  if (hasAnyCue(labels, ['total', 'statement'])) return 'total';
  return role === 'due' ? 'due' : 'unlabelled';
}

/** Returns the amounts that a notice can state, without fees, thresholds and guessed values. */
export function listFigures(analysis: AlertAnalysis, localCurrencies: readonly string[]): Figure[] {
  const { tokens, amounts } = analysis;
  const readMoney = createMoneyReader(analysis, localCurrencies);
  return amounts.flatMap((amount, index) => {
    const labels = collectLabelTags(tokens, amount.firstIndex, (amounts[index - 1]?.lastIndex ?? -1) + 1);
    const role = getFigureRole(tokens, amount, labels);
    const field = readMoney(amount);
    return role && field?.isCertain ? [{ role, money: field.money, sign: amount.sign, labels }] : [];
  });
}
