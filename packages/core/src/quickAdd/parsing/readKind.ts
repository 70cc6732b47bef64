import type { EntryKind } from '../../transactions';
import { SOLD_OR_SENT_WORD } from '../vocabulary/grammar';
import type { WalletHint } from '../vocabulary/meaning';
import type { LoanReading } from './readLoan';
import type { ItemTokens } from './splitItems';
import { hasRole, type Role, type Token } from './token';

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
}

/** A wallet's name or last digits say more than its type. */
function selectWalletHint(tokens: readonly Token[]): WalletHint | undefined {
  const hints = tokens.flatMap(({ wallet }) => wallet ?? []);
  return hints.filter(({ id }) => id !== undefined).at(-1) ?? hints[0];
}

function readOwnMovement(tokens: readonly Token[]): KindReading | undefined {
  const [type] = tokens.flatMap(({ role }) => IMPLIED_DESTINATION_TYPES[role] ?? []);
  if (type) {
    const wallet = selectWalletHint(tokens.filter((token) => token.wallet?.type !== type)) ?? { type: 'bank' };
    const destinationWallet = selectWalletHint(tokens.filter((token) => token.wallet?.type === type)) ?? { type };
    return { kind: 'transfer', wallet, destinationWallet };
  }
  const words = tokens.filter(({ role }) => role !== 'filler');
  const destination = words.find((token, index) => token.wallet && hasRole(words[index - 1], 'destination'));
  const wallet = selectWalletHint(tokens.filter((token) => token !== destination));
  return destination && wallet ? { kind: 'transfer', wallet, destinationWallet: destination.wallet } : undefined;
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

function readStatedKind({ tokens, amount }: ItemTokens, loan: LoanReading | undefined): EntryKind | undefined {
  const includesRole = (...roles: Role[]): boolean => tokens.some((token) => hasRole(token, ...roles));
  if (includesRole('refundWord')) return 'refund';
  if (loan) return getLoanKind(loan);
  if (isSentToRecipient(tokens, amount)) return 'expense';

  const verb = tokens.find((token) => hasRole(token, 'expenseVerb', 'incomeVerb', 'incomeWord'));
  if (verb?.role === 'incomeVerb' && includesRole('billWord')) return 'expense';
  if (verb) return verb.role === 'expenseVerb' ? 'expense' : 'income';
  const tokenBeforeAmount = amount && tokens[tokens.indexOf(amount) - 1];
  const hasPlusSign = tokenBeforeAmount?.text === '+' && tokenBeforeAmount.end === amount?.start;
  if (hasPlusSign || hasRole(tokenBeforeAmount, 'receiveVerb')) return 'income';
  const hasPayer = tokens.some((token, index) => token.role === 'origin' && hasRole(tokens[index + 1], 'word'));
  if (includesRole('transferVerb')) return hasPayer && !includesRole('destination') ? 'income' : 'expense';
  return includesRole('expenseWord') ? 'expense' : undefined;
}

export function readKind(item: ItemTokens, loan: LoanReading | undefined): KindReading {
  return readOwnMovement(item.tokens) ?? { kind: readStatedKind(item, loan), wallet: selectWalletHint(item.tokens) };
}
