import type { ParsedAlert } from '../../records';
import type { TextSpan } from '../../text';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { EXPLICIT_POSITIONS, type NamePosition } from '../analysis/findNames';
import { getRangeSpan, isCapitalized, isPhoneNumber, type AlertToken, type TokenRange } from '../tokens/token';

type Movement = Pick<ParsedAlert, 'direction' | 'type' | 'isRefund'>;

// Each list is ordered from the most reliable position to the least.
const MERCHANT_POSITIONS: readonly NamePosition[] = [
  'at',
  'nameLabel',
  'to',
  'from',
  'with',
  'object',
  'afterAmount',
  'in',
  'by',
  'afterCard',
  'afterKind',
  'line',
  'on',
  'for',
  'beforeKind',
  'subject',
];
const PAYEE_POSITIONS: readonly NamePosition[] = ['to', 'nameLabel', 'object', 'subject', 'line'];
const PAYER_POSITIONS: readonly NamePosition[] = ['subject', 'from', 'nameLabel', 'object', 'by', 'at', 'line'];

function hasCapitalizedWord(tokens: readonly AlertToken[], { firstIndex, lastIndex }: TokenRange): boolean {
  return tokens.slice(firstIndex, lastIndex + 1).some((token) => token.text.length > 2 && isCapitalized(token));
}

function getPositions({ direction, type, isRefund }: Movement): readonly NamePosition[] {
  if (type === 'atm') return [];
  if (type === 'expense' || isRefund) return MERCHANT_POSITIONS;
  return direction === 'debit' ? PAYEE_POSITIONS : PAYER_POSITIONS;
}

/** Returns the span of the merchant or the other person. A phone number stands in for a missing name. */
export function selectCounterparty(
  { names, tokens }: AlertAnalysis,
  movement: Movement,
  isBankName: (span: TextSpan) => boolean,
): TextSpan | undefined {
  const positions = getPositions(movement);
  const candidates = names
    .filter(({ position }) => positions.includes(position))
    .sort((first, second) => positions.indexOf(first.position) - positions.indexOf(second.position))
    .filter((name) => EXPLICIT_POSITIONS.includes(name.position) || hasCapitalizedWord(tokens, name))
    // A notification's title is either the merchant or the app's own name.
    .filter((name) => name.position !== 'line' || !isBankName(getRangeSpan(tokens, name)));
  const [best] = candidates;
  if (!best) return undefined;
  if (!isPhoneNumber(tokens[best.firstIndex])) return getRangeSpan(tokens, best);
  const name = candidates.find(({ firstIndex, position }) => position !== 'line' && !isPhoneNumber(tokens[firstIndex]));
  return getRangeSpan(tokens, name ?? best);
}
