import type { ParsedAlert } from '../records';
import type { TextSpan } from '../text';
import type { AlertAnalysis } from './analyzeAlert';
import type { NamePosition } from './findNames';
import { getRangeSpan, isPhoneNumber } from './token';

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
  'line',
  'by',
  'on',
  'for',
  'subject',
];
const PAYEE_POSITIONS: readonly NamePosition[] = ['to', 'nameLabel', 'object', 'subject', 'line'];
const PAYER_POSITIONS: readonly NamePosition[] = ['subject', 'from', 'nameLabel', 'object', 'by', 'at', 'line'];

function getPositions({ direction, type, isRefund }: Movement): readonly NamePosition[] {
  if (type === 'atm') return [];
  if (type === 'expense' || isRefund) return MERCHANT_POSITIONS;
  return direction === 'debit' ? PAYEE_POSITIONS : PAYER_POSITIONS;
}

/** Returns the span of the merchant or the other person. A phone number stands in for a missing name. */
export function selectCounterparty({ names, tokens }: AlertAnalysis, movement: Movement): TextSpan | undefined {
  const candidates = getPositions(movement).flatMap((position) => names.filter((name) => name.position === position));
  const [best] = candidates;
  if (!best) return undefined;
  if (!isPhoneNumber(tokens[best.firstIndex])) return getRangeSpan(tokens, best);
  const name = candidates.find(({ firstIndex, position }) => position !== 'line' && !isPhoneNumber(tokens[firstIndex]));
  return getRangeSpan(tokens, name ?? best);
}
