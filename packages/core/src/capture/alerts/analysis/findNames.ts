import {
  collectIndexes,
  findLabel,
  findTag,
  hasAnyTag,
  hasTag,
  isAllCapitals,
  isPhoneNumber,
  isProperNoun,
  isUnknownWord,
  type AlertToken,
} from '../tokens/token';
import { FUNCTION_WORDS, MESSAGE_NOUNS, PARTY_LABELS } from '../vocabulary/functionWords';
import type { Tag } from '../vocabulary/tags';
import { MERCHANT_NUMBER } from './findAccounts';
import type { AmountMention } from './findAmounts';
import { findNameEnd, isFieldLabel } from './findNameEnd';
import { INTRODUCER_TAGS, type NameMention, type NamePosition } from './nameMention';
import { refineNamePosition } from './refineNamePosition';

const MAX_PREFIX_LENGTH = 5;
const BILLER_CODE = /^0\d\d$/;
const HEADING_SEPARATOR = /^[-:/]$/;
const DESCRIPTOR_KIND_TAGS: readonly Tag[] = ['purchase', 'bill', 'transaction', 'payment', 'credit', 'refund'];

/** Matches the first words of a statement line: "POS ACME", "Direct debit: ACME". */
function isBeforeDescriptor(tokens: readonly AlertToken[], index: number): boolean {
  if (!hasAnyTag(tokens[index], DESCRIPTOR_KIND_TAGS)) return false;
  const word = tokens[tokens[index + 1]?.text === ':' ? index + 2 : index + 1];
  return isProperNoun(word) && (word?.letterCase === 'upper' || tokens[index]?.letterCase === 'upper');
}

/** Arabic has no capitals, but a name starts with a word such as شركة, or follows an indefinite فاتورة. */
function getBusinessPosition(tokens: readonly AlertToken[], index: number): NamePosition | undefined {
  const next = tokens[index + 1];
  const isAfterBill = tokens[index]?.text === FUNCTION_WORDS.bill && !hasTag(next, 'identifier');
  return isAfterBill || hasTag(next, 'business') ? 'business' : undefined;
}

/** After the amount, a name needs no label if it follows the time, or is in capitals that continue no Latin phrase. */
function getDescriptorPosition(
  tokens: readonly AlertToken[],
  index: number,
  amount: AmountMention | undefined,
): NamePosition | undefined {
  const token = tokens[index];
  if (!token || token.letterCase !== 'none' || index < (amount?.lastIndex ?? Infinity)) return undefined;
  const isBeforeCapitals = tokens[index + 1]?.letterCase === 'upper' && tokens[index + 2]?.letterCase === 'upper';
  return token.kind === 'time' || (isBeforeCapitals && isProperNoun(tokens[index + 1])) ? 'descriptor' : undefined;
}

/** Matches "From ACME BANK:" and "Alert from Acme Bank". */
function isSignature(tokens: readonly AlertToken[], index: number, lastIndex: number): boolean {
  if (index === 0) return tokens[lastIndex + 1]?.text === ':';
  return hasTag(tokens[index], 'from') && MESSAGE_NOUNS.has(tokens[index - 1]?.text ?? '');
}

function getPosition(
  tokens: readonly AlertToken[],
  index: number,
  amountIndexes: ReadonlySet<number>,
): NamePosition | undefined {
  const token = tokens[index];
  const next = tokens[index + 1];
  if (isFieldLabel(token, next)) return 'field';
  if (!token || isUnknownWord(token)) return undefined;
  const isAfterHeading = token.text === ':' && tokens[index - 1]?.tags.length === 0;
  if (isAfterHeading || token.kind === 'break' || token.kind === 'date' || token.text === '·') return 'line';
  // "@" means "at", except in a handle after a preposition: "to @sam".
  if (next?.text === '@' && !next.isAttached) return findTag(token, ['from', 'to']);
  if (amountIndexes.has(index)) return amountIndexes.has(index + 1) ? undefined : 'afterAmount';
  if (next?.text === '(' && isPhoneNumber(token)) return 'field';
  if (token.text === '@') return token.isAttached ? undefined : 'at';
  if (token.kind === 'number' || token.kind === 'mask')
    return hasAnyTag(findLabel(tokens, index), next?.text === '-' ? ['card', 'account'] : ['card'])
      ? 'afterCard'
      : undefined;
  if (token.text === FUNCTION_WORDS.frenchTo && amountIndexes.has(index - 1)) return 'to';
  if (token.tags.length === 0) return undefined;
  if (hasTag(token, 'own')) return isProperNoun(next) ? 'beforeKind' : undefined;
  if (hasTag(token, 'purchase') && HEADING_SEPARATOR.test(next?.text ?? '')) return 'for';
  const introducer = findTag(token, INTRODUCER_TAGS);
  if (introducer) return introducer;
  if (hasTag(token, 'thirdPerson')) return 'subject';
  if (hasTag(token, 'past')) return hasAnyTag(token, ['send', 'deposit']) ? 'object' : undefined;
  return isBeforeDescriptor(tokens, index) ? 'afterKind' : undefined;
}

/** True for what stands between a preposition and the name: "From: 7785; NAME", "to account NAME". */
function isNamePrefix(token: AlertToken | undefined, next: AlertToken | undefined, position: NamePosition): boolean {
  if (token?.kind === 'symbol')
    return !token.currencies && token.text !== '%' && (position !== 'afterAmount' || token.text !== '(');
  // A biller's name follows its code.
  if (position === 'nameLabel') return token?.kind === 'number' && BILLER_CODE.test(token.text);
  if (position !== 'from' && position !== 'to') return false;
  if (token?.kind === 'mask') return true;
  if (token?.kind === 'number')
    return token.text.length > 2 && !isPhoneNumber(token) && !(next?.isAttached && next.kind === 'word');
  if (PARTY_LABELS.has(token?.text ?? '')) return true;
  return hasAnyTag(token, ['digitsLink', 'wallet', 'identifier']) && !hasTag(token, 'own') && isPhoneNumber(next);
}

/** In "to Gold Rewards Card" and "with Gold ••4410", the words name the user's own account. */
function isAccountName(tokens: readonly AlertToken[], lastIndex: number, position: NamePosition): boolean {
  const next = tokens[lastIndex + 1];
  if (position === 'with' && next?.kind === 'mask') return !MERCHANT_NUMBER.test(next.text);
  if (position === 'at' || position === 'nameLabel' || position === 'afterAmount' || next?.letterCase === 'none')
    return false;
  return hasAnyTag(next, ['account', 'card']) && tokens[lastIndex + 2]?.text !== ':';
}

/** Returns every run of words that can be a merchant or a person. */
export function findNames(tokens: readonly AlertToken[], amounts: readonly AmountMention[]): NameMention[] {
  const amountIndexes = collectIndexes(amounts);
  const isUppercaseText = isAllCapitals(tokens);
  const names: NameMention[] = [];
  for (let index = -1; index < tokens.length; index++) {
    const start =
      index < 0
        ? 'line'
        : (getPosition(tokens, index, amountIndexes) ??
          getBusinessPosition(tokens, index) ??
          getDescriptorPosition(tokens, index, amounts[0]));
    if (!start) continue;
    let firstIndex = index + 1;
    while (
      firstIndex - index <= MAX_PREFIX_LENGTH &&
      !amountIndexes.has(firstIndex) &&
      isNamePrefix(tokens[firstIndex], tokens[firstIndex + 1], start)
    )
      firstIndex++;
    if (isFieldLabel(tokens[firstIndex], tokens[firstIndex + 1])) continue;
    const isMerchantField = start === 'at' || start === 'nameLabel';
    const lastIndex = findNameEnd({
      tokens,
      amountIndexes,
      isAllCapitals: isUppercaseText,
      firstIndex,
      isMerchantField,
    });
    if (lastIndex === undefined || isAccountName(tokens, lastIndex, start)) continue;
    if (isSignature(tokens, index, lastIndex)) continue;
    const position = refineNamePosition(tokens, { position: start, firstIndex, lastIndex }, amounts[0]);
    if (!position) continue;
    names.push({ position, firstIndex, lastIndex });
    index = lastIndex - 1;
  }
  return names;
}
