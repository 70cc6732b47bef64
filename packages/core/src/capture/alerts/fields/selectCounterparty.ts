import type { TextSpan } from '@safi/core/language';
import type { ParsedAlert } from '@safi/core/records';
import { findInstitution } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { EXPLICIT_POSITIONS, type NamePosition } from '../analysis/nameMention';
import { hasAnyCue } from '../analysis/readSentences';
import { getRangeSpan, hasTag, isCapitalized, isPhoneNumber, type AlertToken, type TokenRange } from '../tokens/token';

type Movement = Pick<ParsedAlert, 'direction' | 'type' | 'isRefund' | 'isCashDeposit'>;

// Each list is ordered from the most reliable position to the least.
const MERCHANT_POSITIONS: readonly NamePosition[] = [
  'at',
  'nameLabel',
  'to',
  'from',
  'field',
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
  'business',
  'subject',
  'descriptor',
];
const PAYEE_POSITIONS: readonly NamePosition[] = [
  'to',
  'nameLabel',
  'object',
  'subject',
  'field',
  'line',
  'descriptor',
];
const PAYER_POSITIONS: readonly NamePosition[] = [
  'subject',
  'from',
  'nameLabel',
  'object',
  'by',
  'at',
  'field',
  'line',
  'afterKind',
  'descriptor',
];
const SHOP_POSITIONS: readonly NamePosition[] = ['at', 'nameLabel', 'from', 'to', 'with', 'for', 'beforeKind'];
/** A notification's title, or "Acme" in "your Acme purchase", is either the merchant or the sender's own name. */
const BANK_NAME_POSITIONS: readonly NamePosition[] = ['line', 'beforeKind'];

function hasCapitalizedWord(tokens: readonly AlertToken[], { firstIndex, lastIndex }: TokenRange): boolean {
  return tokens.slice(firstIndex, lastIndex + 1).some((token) => token.text.length > 2 && isCapitalized(token));
}

function getPositions(
  { cues }: AlertAnalysis,
  { direction, type, isRefund, isCashDeposit }: Movement,
): readonly NamePosition[] {
  if (type === 'atm' || isCashDeposit) return [];
  if (type === 'expense' || isRefund) return MERCHANT_POSITIONS;
  if (direction === 'debit') return PAYEE_POSITIONS;
  // The subject of "Gift received" did not pay.
  const isSubjectReceived = cues.has('receive') && !hasAnyCue(cues, ['sentToUser', 'send', 'thirdPerson']);
  return isSubjectReceived ? PAYER_POSITIONS.filter((position) => position !== 'subject') : PAYER_POSITIONS;
}

function isInstitutionName(text: string, { start, end }: TextSpan, country: string): boolean {
  return findInstitution(text.slice(start, end), country) !== undefined;
}

/** Returns the span of the shop that a lender's notice names. */
export function selectShop(text: string, { names, tokens }: AlertAnalysis, country: string): TextSpan | undefined {
  return names
    .filter((name) => SHOP_POSITIONS.includes(name.position) && hasCapitalizedWord(tokens, name))
    .filter(
      ({ firstIndex, lastIndex }) => !tokens.slice(firstIndex, lastIndex + 2).some((token) => hasTag(token, 'loan')),
    )
    .map((name) => getRangeSpan(tokens, name))
    .find((span) => !isInstitutionName(text, span, country));
}

/** Returns the span of the merchant or the other person. A phone number replaces a missing name. */
export function selectCounterparty(
  text: string,
  analysis: AlertAnalysis,
  movement: Movement,
  country: string,
): TextSpan | undefined {
  const { names, tokens } = analysis;
  const positions = getPositions(analysis, movement);
  const candidates = names
    .filter(({ position }) => positions.includes(position))
    .sort((first, second) => positions.indexOf(first.position) - positions.indexOf(second.position))
    .filter(
      (name) =>
        EXPLICIT_POSITIONS.includes(name.position) ||
        name.position === 'descriptor' ||
        hasCapitalizedWord(tokens, name),
    )
    .filter(
      (name) =>
        !BANK_NAME_POSITIONS.includes(name.position) || !isInstitutionName(text, getRangeSpan(tokens, name), country),
    );
  const [best] = candidates;
  if (!best) return undefined;
  if (!isPhoneNumber(tokens[best.firstIndex])) return getRangeSpan(tokens, best);
  const name = candidates.find(({ firstIndex, position }) => position !== 'line' && !isPhoneNumber(tokens[firstIndex]));
  return getRangeSpan(tokens, name ?? best);
}
