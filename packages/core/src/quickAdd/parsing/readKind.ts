import {
  hasRole,
  isDescription,
  isNamePart,
  PASSIVE_PAID_WORD,
  SOLD_OR_SENT_WORD,
  type Role,
  type Token,
  type WalletHint,
} from '@safi/core/language';
import type { EntryKind } from '@safi/core/transactions';

import { DEPOSIT_PREPOSITIONS, DEPOSIT_VERBS, PAY_OFF_PARTICLE, PAY_VERBS } from '../vocabulary/payVerbs';
import type { LoanReading } from './readLoan';
import type { ItemTokens } from './splitItems';

/** A word with the preposition ل, but not لابتوب, لعبة or لبس. */
const RECIPIENT = /^ل(?!اب ?توب|اب$|عب|بس)/;
const IMPLIED_DESTINATION_TYPES: Partial<Record<Role, WalletHint['type']>> = {
  withdrawalVerb: 'cash',
  cardRepayment: 'card',
};

export interface KindReading {
  /** Undefined when the wording leaves it to the category. */
  kind?: EntryKind;
  wallet?: WalletHint;
  /** The wallet that a `transfer` credits. */
  destinationWallet?: WalletHint;
  /** Replaces the item's description when its words only state the kind. */
  description?: string;
}

/** A wallet's name or last digits say more than its type. */
function selectWalletHint(tokens: readonly Token[]): WalletHint | undefined {
  const hints = tokens.flatMap(({ wallet }) => wallet ?? []);
  return hints.filter(({ id }) => id !== undefined).at(-1) ?? hints[0];
}

/** "paid my credit card 500" and "paid 500 to my Visa", but not "paid 500 by card" or "paid Visa 500 for shoes". */
function findRepaidCard(words: readonly Token[]): Token | undefined {
  const verbIndex = words.findIndex(({ text }) => PAY_VERBS.includes(text));
  if (verbIndex === -1 || words.some(isDescription)) return undefined;
  return words.find(
    ({ wallet }, index) =>
      wallet?.type === 'card' && (index === verbIndex + 1 || hasRole(words[index - 1], 'destination')),
  );
}

/** "put 500 in Savings", but not "deposit 500 by card" or "deposit 500 for the flat". */
function findDepositWallet([verb, ...words]: readonly Token[]): Token | undefined {
  if (!DEPOSIT_VERBS.includes(verb?.text ?? '') || words.some(isDescription)) return undefined;
  return words.find(({ wallet }, index) => {
    const preposition = words[index - 1];
    return wallet && (hasRole(preposition, 'destination') || DEPOSIT_PREPOSITIONS.includes(preposition?.text ?? ''));
  });
}

function readOwnMovement(tokens: readonly Token[]): KindReading | undefined {
  const [type] = tokens.flatMap(({ role }) => IMPLIED_DESTINATION_TYPES[role] ?? []);
  if (type) {
    const wallet = selectWalletHint(tokens.filter((token) => token.wallet?.type !== type));
    const destinationWallet = selectWalletHint(tokens.filter((token) => token.wallet?.type === type)) ?? { type };
    return { kind: 'transfer', wallet, destinationWallet };
  }
  const words = tokens.filter(({ role, text }) => role !== 'filler' && text !== PAY_OFF_PARTICLE);
  const verbObject = findRepaidCard(words) ?? findDepositWallet(words);
  const destination =
    verbObject ?? words.find((token, index) => token.wallet && hasRole(words[index - 1], 'destination'));
  const wallet = selectWalletHint(tokens.filter((token) => token !== destination));
  // With no source, "salary 9000 to my bank" and "dad sent 500 to my bank" are income.
  const isBareTransfer = words.some(({ role }) => role === 'transferVerb') && !words.some(isDescription);
  return destination && (wallet || verbObject || isBareTransfer)
    ? { kind: 'transfer', wallet, destinationWallet: destination.wallet, ...(verbObject && { description: '' }) }
    : undefined;
}

function isSentToRecipient(tokens: readonly Token[], amount: Token | undefined): boolean {
  const [verb, recipient] = tokens.filter((token) => token !== amount && !hasRole(token, 'filler', 'date'));
  return verb?.text === SOLD_OR_SENT_WORD && RECIPIENT.test(recipient?.text ?? '');
}

/** The kind gives a loan its direction. Its link to a debt keeps it out of spending and income. */
function getLoanKind({ direction, isRepayment }: LoanReading): EntryKind {
  const isDebit = direction === 'owedToMe' ? !isRepayment : isRepayment;
  return isDebit ? 'expense' : 'income';
}

/** Returns the first word that says whether money came in or went out. */
function findDirectionWord(tokens: readonly Token[]): Token | undefined {
  return tokens.find((token, index) => {
    const isPassive = token.text === PASSIVE_PAID_WORD && isDescription(tokens[index - 1]);
    return hasRole(token, 'expenseVerb', 'incomeVerb', 'incomeWord') && !isPassive;
  });
}

/** "+200", "got 200" and "took 200", but not "the plumber took 200". */
function isAmountReceived({ tokens, amount }: ItemTokens): boolean {
  if (!amount) return false;
  const previousTokens = tokens.slice(0, tokens.indexOf(amount));
  const previousToken = previousTokens.at(-1);
  if (previousToken?.text === '+') return previousToken.end === amount.start;
  if (previousToken?.role === 'takeVerb')
    return previousToken.hasConjunction === true || !previousTokens.some(isDescription);
  return previousToken?.role === 'receiveVerb';
}

/** "500 from my dad", "dad sent 500" and "transfer from Sara". */
function isFromPayer(tokens: readonly Token[]): boolean {
  const words = tokens.filter(({ role }) => role !== 'filler');
  if (words.some(({ role }, index) => role === 'destination' && !words[index + 1]?.wallet)) return false;
  const isTransfer = words.some(({ role }) => role === 'transferVerb');
  return words.some((word, index) => {
    const nextWord = words[index + 1];
    if (word.role === 'payer') return hasRole(nextWord, 'transferVerb');
    if (word.role !== 'origin') return false;
    // After a description, the payer is part of a shop's name: "pizza from Mama Rosa".
    return isTransfer ? isNamePart(nextWord) : hasRole(nextWord, 'payer') && !words.slice(0, index).some(isDescription);
  });
}

function readStatedKind(item: ItemTokens, loan: LoanReading | undefined): EntryKind | undefined {
  const { tokens, amount } = item;
  const includesRole = (...roles: Role[]): boolean => tokens.some((token) => hasRole(token, ...roles));
  if (includesRole('refundWord')) return 'refund';
  // "رجعت القميص وخدت ٣٥٠" returns goods and not a loan.
  if (loan) return loan.isAmbiguous && isAmountReceived(item) ? 'refund' : getLoanKind(loan);
  if (isSentToRecipient(tokens, amount)) return 'expense';

  const directionWord = findDirectionWord(tokens);
  if (directionWord?.role === 'incomeVerb' && includesRole('billWord')) return 'expense';
  if (directionWord) return directionWord.role === 'expenseVerb' ? 'expense' : 'income';
  if (isAmountReceived(item) || isFromPayer(tokens)) return 'income';
  return includesRole('transferVerb', 'expenseWord') ? 'expense' : undefined;
}

export function readKind(item: ItemTokens, loan: LoanReading | undefined): KindReading {
  return readOwnMovement(item.tokens) ?? { kind: readStatedKind(item, loan), wallet: selectWalletHint(item.tokens) };
}
