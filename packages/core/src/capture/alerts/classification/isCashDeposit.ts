import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { NameMention, NamePosition } from '../analysis/nameMention';
import { hasAnyTag, hasTag, type AlertToken } from '../tokens/token';

const PAYER_POSITIONS: readonly NamePosition[] = ['from', 'by', 'subject', 'object'];

/** "From CITY ATM 12" names where the cash went in; "from ACME CASHOUT" names who paid. */
function isPayer(tokens: readonly AlertToken[], { position, firstIndex, lastIndex }: NameMention): boolean {
  const isLocation = tokens
    .slice(firstIndex, lastIndex + 1)
    .some((token) => hasAnyTag(token, ['atm', 'branch']) && !hasTag(token, 'withdrawal'));
  return PAYER_POSITIONS.includes(position) && !isLocation;
}

/** True when a credit came from the user's own cash. */
export function isCashDeposit({ allCues, names, tokens }: AlertAnalysis): boolean {
  return allCues.has('atm') && !names.some((name) => isPayer(tokens, name));
}
