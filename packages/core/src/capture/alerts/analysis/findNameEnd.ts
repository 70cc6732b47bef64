import { findLabel, hasAnyTag, hasTag, isPhoneNumber, isProperNoun, type AlertToken } from '../tokens/token';
import { DOCUMENT_LABELS, FIELD_LABELS } from '../vocabulary/fieldLabels';
import { FUNCTION_WORDS, NAME_PARTICLES } from '../vocabulary/functionWords';
import type { Tag } from '../vocabulary/tags';

interface NameSearch {
  tokens: readonly AlertToken[];
  amountIndexes: ReadonlySet<number>;
  /** The whole text is in capitals, so capitals do not mark a name. */
  isAllCapitals: boolean;
  firstIndex: number;
  /** The name follows "at" or "merchant", where even a vocabulary word starts a name. */
  isMerchantField: boolean;
}

const MAX_NAME_TOKEN_COUNT = 16;
const NAME_SYMBOLS = /^([-&'./#_+@%]|\*+|\.+)$/;

/** These end a name in any letter case. */
const STATUS_TAGS: readonly Tag[] = [
  'past',
  'declined',
  'cancelled',
  'reversal',
  'refund',
  'otp',
  'reference',
  'card',
  'account',
  'channel',
  'own',
];
/** These end a name unless they are in capitals among words that are not. */
const GRAMMAR_TAGS: readonly Tag[] = [
  'at',
  'from',
  'to',
  'on',
  'with',
  'via',
  'dateLabel',
  'boundary',
  'disclaimer',
  'future',
  'toUser',
  'success',
  'amount',
  'balance',
  'limit',
  'fee',
  'transaction',
];
const FIELD_WORD_TAGS: readonly Tag[] = ['dateLabel', 'amount', 'limit', 'to'];
const NAME_FOLLOWER_TAGS: readonly Tag[] = ['on', 'with', 'for', 'via', 'unit'];
/** Arabic has no capitals, so any other vocabulary word ends an Arabic name. */
const ARABIC_NAME_TAGS: readonly Tag[] = ['promotion', 'chat', 'identifier', 'unit', 'bill', 'branch', 'business'];

/** Matches "Place:", and الموقع before a Latin name. */
export function isFieldLabel(token: AlertToken | undefined, next: AlertToken | undefined): boolean {
  if (!token || !next) return false;
  const isBeforeValue = next.text === ':' || (token.letterCase === 'none' && next.letterCase === 'upper');
  return isBeforeValue && FIELD_LABELS.has(token.text);
}

/** Matches "Receipt 5512" and "Invoice #88". */
function isDocumentLabel(token: AlertToken, next: AlertToken | undefined): boolean {
  const isBeforeNumber = next?.kind === 'number' || next?.kind === 'code' || next?.text === '#';
  return isBeforeNumber && DOCUMENT_LABELS.has(token.text);
}

function isArabicNameWord(token: AlertToken, next: AlertToken | undefined): boolean {
  if (token.text === FUNCTION_WORDS.aliOrOn)
    return next?.kind !== 'number' && !hasAnyTag(next, ['account', 'card', 'digitsLink', 'atm']);
  if (isFieldLabel(token, next)) return false;
  // A utility's name ends in its trade: الشركة الوطنية للغاز.
  if (token.text.startsWith(FUNCTION_WORDS.toThePrefix) && hasTag(token, 'bill')) return !hasTag(token, 'identifier');
  return (
    token.tags.every((tag) => ARABIC_NAME_TAGS.includes(tag)) ||
    (next?.text.startsWith('*') === true && token.text.length === 1)
  );
}

/** A vocabulary word starts a name in the merchant field, or when the next word continues it: "to Credit Karma". */
function canStartName({ tokens, firstIndex, isMerchantField, isAllCapitals }: NameSearch, token: AlertToken): boolean {
  if (isMerchantField) return true;
  const next = tokens[firstIndex + 1];
  const isInitial = token.end - token.start === 1 && next?.text === '.' && isProperNoun(tokens[firstIndex + 2]);
  if (isInitial) return true;
  // After an Arabic preposition, an English function word is a name: لـWE.
  const previous = tokens[firstIndex - 1];
  if (previous?.letterCase === 'none' && hasAnyTag(previous, ['from', 'to']) && hasAnyTag(token, ['boundary', 'link']))
    return true;
  // Capitals between lowercase words mark a name: "paid to DU through".
  const isBetweenLowercase = tokens[firstIndex - 1]?.text === FUNCTION_WORDS.to && next?.letterCase === 'lower';
  if (token.letterCase === 'upper' && isBetweenLowercase && hasTag(token, 'link')) return true;
  if (isAllCapitals || next?.letterCase !== token.letterCase) return false;
  if (!isProperNoun(next) && !NAME_PARTICLES.has(next.text)) return false;
  const isAfterPreposition = hasAnyTag(findLabel(tokens, firstIndex), ['from', 'to', 'with']);
  return isAfterPreposition || !(hasAnyTag(token, GRAMMAR_TAGS) || hasTag(token, 'movement'));
}

function canContinueName(
  { tokens, amountIndexes, isMerchantField, isAllCapitals }: NameSearch,
  token: AlertToken,
  index: number,
): boolean {
  const next = tokens[index + 1];
  // "Acme Payment of …" names the merchant and then the kind of transaction.
  if (!isMerchantField && hasAnyTag(token, ['purchase', 'payment', 'transfer']) && next?.letterCase === 'lower')
    return false;
  if (!hasAnyTag(token, GRAMMAR_TAGS))
    return !(isAllCapitals && hasAnyTag(token, ['link', 'for', 'in', 'by', 'negation']));
  const isLabel = amountIndexes.has(index + 1) || hasAnyTag(next, ['balance', 'limit']) || next?.kind === 'date';
  if (isAllCapitals || isLabel) return false;
  // A field's word with no value after it is no label: "Tea Time".
  const hasNoValue =
    !next || next.kind === 'break' || next.text === ',' || isProperNoun(next) || hasAnyTag(next, NAME_FOLLOWER_TAGS);
  return (
    token.letterCase === 'upper' ||
    (hasNoValue && tokens[index - 1]?.letterCase === 'title' && hasAnyTag(token, FIELD_WORD_TAGS))
  );
}

function isLowercaseNameWord({ tokens, firstIndex }: NameSearch, token: AlertToken, index: number): boolean {
  if (index === firstIndex) return token.tags.length === 0 && !token.currencies;
  if (token.isAttached) return true;
  if (NAME_PARTICLES.has(token.text))
    return isProperNoun(tokens[index + 1]) && tokens[index + 1]?.letterCase === 'title';
  return token.tags.length === 0 && tokens[firstIndex]?.letterCase === 'lower';
}

function isLatinNameWord(search: NameSearch, token: AlertToken, index: number): boolean {
  const next = search.tokens[index + 1];
  if (isDocumentLabel(token, next)) return false;
  if (token.letterCase === 'lower') return isLowercaseNameWord(search, token, index);
  const isFirst = index === search.firstIndex;
  if (hasTag(token, 'possibleRefund')) return true;
  if (token.currencies) return isFirst ? canStartName(search, token) : !hasTag(next, 'balance');
  // A word before a colon is the label of the next field.
  if (token.tags.length === 0) return isFirst || next?.text !== ':' || token.letterCase === 'upper';
  if (next?.text === ':' || hasAnyTag(token, STATUS_TAGS)) return false;
  // "Will Smith", "Sea View Hotel".
  if (
    hasAnyTag(token, isFirst ? ['future'] : ['future', 'disclaimer']) &&
    next?.letterCase === 'title' &&
    isProperNoun(next)
  )
    return true;
  return isFirst ? canStartName(search, token) : canContinueName(search, token, index);
}

function isNamePart(search: NameSearch, token: AlertToken, index: number): boolean {
  if (search.amountIndexes.has(index)) return false;
  if (token.kind === 'symbol') return NAME_SYMBOLS.test(token.text);
  if (token.kind === 'number') return token.text.length < 8;
  if (token.kind === 'mask') return token.isAttached;
  if (token.kind !== 'word') return token.kind === 'code';
  if (token.letterCase !== 'none') return isLatinNameWord(search, token, index);
  const isAfterLatinName = index > search.firstIndex && search.tokens[search.firstIndex]?.letterCase !== 'none';
  return !isAfterLatinName && isArabicNameWord(token, search.tokens[index + 1]);
}

/** Returns the index of the last token of the name or phone number that starts at `firstIndex`, if one does. */
export function findNameEnd(search: NameSearch): number | undefined {
  const { tokens, firstIndex } = search;
  if (isPhoneNumber(tokens[firstIndex])) return firstIndex;
  let lastIndex: number | undefined;
  for (let index = firstIndex; index < firstIndex + MAX_NAME_TOKEN_COUNT; index++) {
    const token = tokens[index];
    if (!token || !isNamePart(search, token, index)) break;
    const isSuffix = token.kind !== 'symbol' || token.text.startsWith('*');
    if (token.kind === 'word' || (lastIndex !== undefined && isSuffix)) lastIndex = index;
  }
  return lastIndex;
}
