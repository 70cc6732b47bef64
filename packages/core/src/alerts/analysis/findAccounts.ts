import type { TextSpan } from '../../text';
import { collectIndexes, findLabel, hasAnyTag, hasTag, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import type { AmountMention } from './findAmounts';

/** A card, account or wallet that the text names, with or without digits. */
export interface AccountMention {
  side?: 'from' | 'to';
  /** The text calls it "your". */
  isOwn?: boolean;
  /** The text calls it the beneficiary's. */
  isOtherParty?: boolean;
  isCard?: boolean;
  isCreditCard?: boolean;
  last4?: TextSpan & { digits: string };
}

const NOUN_TAGS: readonly Tag[] = ['account', 'card'];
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
const IBAN_START = /^(?!xx)[a-z]{2}\d/;
const LAST_DIGITS = /(\d{2,4})\D*$/;

function isAccountNumber(tokens: readonly AlertToken[], token: AlertToken, index: number, hasNoun: boolean): boolean {
  const previous = tokens[index - 1];
  const label = findLabel(tokens, index);
  if (hasAnyTag(label, ['reference', 'identifier', 'bill'])) return false;
  if (token.kind === 'mask') {
    const isInMerchantName = previous?.kind === 'word' && previous.tags.length === 0 && /^\*\d/.test(token.text);
    return hasNoun || hasAnyTag(label, PREPOSITION_TAGS) || !(isInMerchantName || IBAN_START.test(token.text));
  }
  if (!/^\d{2,}$/.test(token.text)) return false;
  if (hasAnyTag(label, NOUN_TAGS) || (hasNoun && hasAnyTag(label, PARTY_TAGS))) return true;
  const isShort = token.text.length === 3 || token.text.length === 4;
  if (hasNoun) return isShort || hasTag(previous, 'digitsLink');
  return (
    isShort &&
    (hasAnyTag(label, PREPOSITION_TAGS) ||
      (hasTag(previous, 'digitsLink') && previous?.text.startsWith('end') === true))
  );
}

/** Returns the last two to four visible digits of a card or account number. */
export function readLastDigits(accountNumber: string): string | undefined {
  return LAST_DIGITS.exec(accountNumber)?.[1];
}

function readLast4(token: AlertToken): AccountMention['last4'] {
  const digits = readLastDigits(token.text);
  return digits === undefined ? undefined : { digits, start: token.start, end: token.end };
}

function startMention(token: AlertToken): AccountMention {
  if (hasTag(token, 'to')) return { side: 'to', isOtherParty: hasTag(token, 'otherParty') };
  return hasTag(token, 'from') ? { side: 'from' } : {};
}

/** Reads each phrase of the form "[from|to] [your] [card|account] [digits]". */
export function findAccounts(tokens: readonly AlertToken[], amounts: readonly AmountMention[]): AccountMention[] {
  const amountIndexes = collectIndexes(amounts);
  const mentions: AccountMention[] = [];
  let mention: AccountMention = {};
  tokens.forEach((token, index) => {
    if (amountIndexes.has(index) || token.kind === 'break' || token.kind === 'date') {
      mention = {};
    } else if (token.tags.length > 0) {
      if (hasAnyTag(token, PHRASE_END_TAGS)) mention = startMention(token);
      if (!hasAnyTag(token, ACCOUNT_WORD_TAGS)) return;
      if (hasTag(token, 'own')) mention.isOwn = true;
      if (hasTag(token, 'card')) mention.isCard = true;
      if (hasTag(token, 'creditCard')) mention.isCreditCard = true;
      // Arabic names the party after the noun: حساب المرسل.
      const noun = hasAnyTag(token, PARTY_TAGS) ? tokens[index - 1] : token;
      if (hasAnyTag(noun, NOUN_TAGS) && mentions.at(-1) !== mention) mentions.push(mention);
    } else if (token.kind === 'mask' || token.kind === 'number') {
      const hasNoun = mentions.at(-1) === mention;
      if (!isAccountNumber(tokens, token, index, hasNoun)) return;
      mention.last4 = readLast4(token);
      if (!hasNoun) mentions.push(mention);
      mention = {};
    }
  });
  return mentions;
}
