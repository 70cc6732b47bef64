import type { TextSpan } from '@safi/core/language';

import { collectIndexes, findLabel, findTag, hasAnyTag, hasTag, type AlertToken } from '../tokens/token';
import { FUNCTION_WORDS } from '../vocabulary/functionWords';
import type { Tag } from '../vocabulary/tags';
import type { AmountMention } from './findAmounts';

/** A card, account or wallet that the text names, with or without digits. */
export interface AccountMention {
  side?: 'from' | 'to';
  /** The text calls it "your". */
  isOwn?: boolean;
  /** The text calls it the beneficiary's. */
  isOtherParty?: boolean;
  /** It follows "using" or "with". */
  isInstrument?: boolean;
  isIban?: boolean;
  isCard?: boolean;
  isCreditCard?: boolean;
  last4?: TextSpan & { digits: string };
}

const NOUN_TAGS: readonly Tag[] = ['account', 'card'];
const SIDE_TAGS = ['to', 'from'] as const satisfies Tag[];
const INSTRUMENT_TAGS: readonly Tag[] = ['via', 'with', 'by'];
const PARTY_TAGS: readonly Tag[] = ['payer', 'otherParty'];
const ACCOUNT_WORD_TAGS: readonly Tag[] = ['own', ...NOUN_TAGS, ...PARTY_TAGS];
const PREPOSITION_TAGS: readonly Tag[] = ['from', 'to', 'via', 'by', 'on'];
const PHRASE_END_TAGS: readonly Tag[] = [
  ...PREPOSITION_TAGS,
  'at',
  'in',
  'with',
  'for',
  'past',
  'amount',
  'balance',
  'reference',
  'identifier',
];
/** A descriptor such as "ACME *4410" ends like a mask. */
export const MERCHANT_NUMBER = /^\*\d/;
const IBAN_START = /^(?!xx)[a-z]{2}\d/;
const DIGIT_GROUP = /^\d{4}$/;
const PARTLY_HIDDEN_GROUP = /^\d\d[x*•]{2}$/;
const HIDDEN_GROUP = /^[x*•]{4} /;
const MIN_GROUP_COUNT = 3;
/** A card's issuer prefix before a hidden rest, or a placeholder of zeros. */
const NO_LAST_DIGITS = /^(\d{6,8}[x*#•]{4,}|0{6,})$/;
const LAST_DIGITS = /(\d{2,4})\D*$/;

function isAccountNumber(tokens: readonly AlertToken[], token: AlertToken, index: number, hasNoun: boolean): boolean {
  const previous = tokens[index - 1];
  const label = findLabel(tokens, index);
  const isInEmailAddress = tokens[index + 1]?.text === '@' && tokens[index + 1]?.isAttached && token.isAttached;
  if (isInEmailAddress || hasAnyTag(label, ['reference', 'identifier', 'bill'])) return false;
  if (token.kind === 'mask') {
    const isInMerchantName =
      previous?.kind === 'word' && previous.tags.length === 0 && MERCHANT_NUMBER.test(token.text);
    return hasNoun || hasAnyTag(label, PREPOSITION_TAGS) || !(isInMerchantName || IBAN_START.test(token.text));
  }
  if (!/^\d{2,}$/.test(token.text)) return false;
  if (hasAnyTag(label, NOUN_TAGS) || (hasNoun && hasAnyTag(label, PARTY_TAGS))) return true;
  const isShort = token.text.length === 3 || token.text.length === 4;
  if (hasNoun) return isShort || hasTag(previous, 'digitsLink');
  return (
    isShort &&
    (hasAnyTag(label, PREPOSITION_TAGS) ||
      (hasTag(previous, 'digitsLink') && previous?.text.startsWith(FUNCTION_WORDS.endingPrefix) === true))
  );
}

/** Returns the last two to four visible digits of a card or account number. */
export function readLastDigits(accountNumber: string): string | undefined {
  return NO_LAST_DIGITS.test(accountNumber) ? undefined : LAST_DIGITS.exec(accountNumber)?.[1];
}

/** Returns the last token of a number in groups, "1003 0771 2345 0001" or "4111 **** **** 4410", or else `index`. */
function findLastGroupIndex(tokens: readonly AlertToken[], index: number): number {
  let lastIndex = index - 1;
  while (DIGIT_GROUP.test(tokens[lastIndex + 1]?.text ?? '')) lastIndex++;
  if (lastIndex >= index && PARTLY_HIDDEN_GROUP.test(tokens[lastIndex + 1]?.text ?? '')) lastIndex++;
  if (lastIndex >= index && HIDDEN_GROUP.test(tokens[lastIndex + 1]?.text ?? '')) return lastIndex + 1;
  return lastIndex - index + 1 >= MIN_GROUP_COUNT ? lastIndex : index;
}

function readLast4(token: AlertToken): AccountMention['last4'] {
  const digits = readLastDigits(token.text);
  return digits === undefined ? undefined : { digits, start: token.start, end: token.end };
}

/** Sets every field, because property access is fastest on objects of one shape. */
function startMention(preposition: AlertToken | undefined): AccountMention {
  return {
    side: findTag(preposition, SIDE_TAGS),
    isOtherParty: hasTag(preposition, 'to') && hasTag(preposition, 'otherParty'),
    isInstrument: hasAnyTag(preposition, INSTRUMENT_TAGS),
    isOwn: undefined,
    isIban: undefined,
    isCard: undefined,
    isCreditCard: undefined,
    last4: undefined,
  };
}

/** Reads each phrase of the form "[from|to] [your] [card|account] [digits]". */
export function findAccounts(tokens: readonly AlertToken[], amounts: readonly AmountMention[]): AccountMention[] {
  const amountIndexes = collectIndexes(amounts);
  const mentions: AccountMention[] = [];
  let preposition: AlertToken | undefined;
  let mention: AccountMention | undefined;
  tokens.forEach((token, index) => {
    if (amountIndexes.has(index) || token.kind === 'break' || token.kind === 'date') {
      preposition = mention = undefined;
    } else if (token.tags.length > 0) {
      if (hasAnyTag(token, PHRASE_END_TAGS)) {
        // In "règlement de votre carte", "de" means "of" and not "from".
        preposition = hasTag(token, 'link') && hasTag(tokens[index - 1], 'settlement') ? undefined : token;
        mention = undefined;
      }
      if (!hasAnyTag(token, ACCOUNT_WORD_TAGS)) return;
      mention ??= startMention(preposition);
      if (hasTag(token, 'own')) mention.isOwn = true;
      if (hasTag(token, 'iban')) mention.isIban = true;
      if (hasTag(token, 'card')) mention.isCard = true;
      if (hasTag(token, 'creditCard')) mention.isCreditCard = true;
      // Arabic names the party after the noun: حساب المرسل.
      const noun = hasAnyTag(token, PARTY_TAGS) ? tokens[index - 1] : token;
      if (hasAnyTag(noun, NOUN_TAGS) && mentions.at(-1) !== mention) mentions.push(mention);
    } else if (token.kind === 'mask' || token.kind === 'number') {
      const hasNoun = mention !== undefined && mentions.at(-1) === mention;
      if (!isAccountNumber(tokens, token, index, hasNoun)) return;
      mention ??= startMention(preposition);
      if (IBAN_START.test(token.text)) mention.isIban = true;
      mention.last4 = readLast4(tokens[findLastGroupIndex(tokens, index)] ?? token);
      if (!hasNoun) mentions.push(mention);
      preposition = mention = undefined;
    }
  });
  return mentions;
}
