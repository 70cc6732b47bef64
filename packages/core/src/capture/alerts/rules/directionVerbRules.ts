import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance } from '../analysis/evidence';
import { hasAnyTag, hasTag, isCapitalized, isPhoneNumber, isProperNoun } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import {
  hasAccount,
  hasOwnAccount,
  isFromAccount,
  isFromDigits,
  isFromIban,
  isFromOwnAccount,
  isToAccount,
  isToDigits,
  isToIban,
  isToOwnAccount,
} from './accountConditions';
import { CREDIT, DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import { hasPayingAccount, isCardRepayment } from './repaymentRules';
import { allOf, noneOf, type Condition, type RuleGroup } from './ruleTable';
import {
  hasUnknownWordBeforeAmount,
  isAmountOnHold,
  isBankCharge,
  isOwnPayment,
  isRefund,
  isStatedBefore,
} from './wordingConditions';

const INCOME: readonly Tag[] = ['salary', 'earning', 'deposit'];
const INCOMING: readonly Tag[] = ['credit', 'receive'];

const hasPhoneNumber: Condition = ({ tokens }) => tokens.some(isPhoneNumber);
const opensWithSource = hasAccount(({ side }, index) => index === 0 && side === 'from');
const opensWithOwnAccount = hasAccount(({ isOwn }, index) => index === 0 && isOwn);
const isAccountSubject = allOf(
  isStatedBefore(['account'], ['movement']),
  'past',
  hasAccount(({ side, last4 }, index) => index === 0 && !side && last4),
);
/** Matches a bank's "Your Acme top-up", which loads an account at Acme. */
const isNamedTopup = allOf('institution:bank', ({ tokens }) =>
  tokens.some((token, index) => hasTag(token, 'topup') && isProperNoun(tokens[index - 1])),
);
const isPaidOut: Condition = [allOf('debit', ['posted', isFromOwnAccount]), allOf('send', 'name:to')];

/** Matches "Purchase $5 Rev Coffee", where the word that reads as a reversal stands among capitalized words. */
function isRefundWordInName({ tokens, selection }: AlertAnalysis): boolean {
  const index = tokens.findIndex((token) => hasAnyTag(token, ['refund', 'reversal']));
  const isBesideName =
    (isCapitalized(tokens[index - 1]) && !tokens[index - 1]?.currencies) || isProperNoun(tokens[index + 1]);
  return index > (selection?.amount.lastIndex ?? 0) && isBesideName && isCapitalized(tokens[index]);
}

/** Rules for a text with a word that states a direction. */
export const VERB_RULE_GROUPS: readonly RuleGroup<DirectionReading>[] = [
  {
    id: 'refund',
    when: isRefund,
    rules: [
      ['reversedIncome', LIKELY_DEBIT, ['reversal', 'cancelled'], '!purchase', '!refund', [INCOME, 'incoming']],
      // A cancelled purchase may never have been debited.
      ['cancelled', LIKELY_CREDIT, noneOf('text:refund', 'text:reversal', 'text:credit')],

      ['reversedCredit', LIKELY_CREDIT, 'reversal', '!purchase', isStatedBefore(INCOMING, ['debit', 'reversal'])],
      ['returned', CREDIT, 'text:returned'],
      ['wordInName', LIKELY_DEBIT, isRefundWordInName, noneOf(INCOMING)],
      ['afterDebit', LIKELY_DEBIT, isPaidOut, isStatedBefore(['debit', 'send'], ['refund', 'reversal'])],
      ['beforeDebit', LIKELY_CREDIT, isPaidOut],
      ['plain', CREDIT],
    ],
  },
  {
    id: 'bankCharge',
    when: allOf(isBankCharge, '!debit', ['added', noneOf(INCOMING)]),
    rules: [
      ['onCreditCard', DEBIT, 'creditCard'],
      // An agent's commission is added to an account too.
      ['added', LIKELY_DEBIT, ['added', 'interest']],
    ],
  },
  {
    id: 'repayment',
    when: isCardRepayment,
    rules: [
      // Only the card's side states a limit.
      [
        'withLimit',
        CREDIT,
        'text:limit',
        [allOf('debit', 'bill', noneOf(hasPayingAccount)), allOf('!debit', [INCOMING, 'receivedFromUser'])],
      ],
      ['debited', DEBIT, 'debit'],
      ['receivedFromAccount', LIKELY_CREDIT, hasPayingAccount, [INCOMING, 'receivedFromUser', 'topup']],
      ['fromAccount', DEBIT, [hasPayingAccount, hasAccount(({ last4, isCard, side }) => last4 && !isCard && !side)]],
      // A text that names no card can come from a biller.
      ['unknownSide', LIKELY_CREDIT, ['send', noneOf('text:card', 'text:limit')]],
      ['toCard', CREDIT],
    ],
  },
  {
    id: 'sentToUser',
    rules: [['plain', CREDIT, ['sentToUser', allOf('toUser', ['send', 'transfer'])]]],
  },
  {
    id: 'fromUser',
    rules: [['received', LIKELY_DEBIT, 'fromUser', INCOMING, noneOf(isToOwnAccount, 'debit', 'receivedFromUser')]],
  },
  {
    id: 'receivedFromUser',
    when: 'receivedFromUser',
    rules: [
      ['order', LIKELY_DEBIT, 'order'],
      ['income', CREDIT, [INCOME, 'name:from']],
      ['byPayee', DEBIT, ['name:subject', isFromAccount]],
      // A biller and a card issuer both write "we received your payment".
      ['byIssuer', LIKELY_CREDIT, hasAccountDigits, '!bill'],
      ['byBiller', LIKELY_DEBIT],
    ],
  },
  {
    // "Credited" and "received" are also said of the payee, so the account's owner decides.
    id: 'payeeCredited',
    when: allOf(INCOMING, noneOf(isToOwnAccount, 'incoming', 'debit', 'name:from', isFromIban, 'salary', 'earning')),
    rules: [
      ['paymentToIban', DEBIT, isToIban, [isOwnPayment, allOf('payment', 'past', noneOf(hasBalance))]],
      ['iban', LIKELY_DEBIT, isToIban, noneOf(hasBalance)],
      [
        'ownTransfer',
        LIKELY_DEBIT,
        [isOwnPayment, allOf('send', 'name:to', '!name:subject')],
        // The sender's bank states a balance too, so it does not show whose the digits are.
        noneOf(hasOwnAccount, allOf(hasBalance, noneOf(isToDigits))),
      ],
      ['beneficiary', LIKELY_DEBIT, 'otherParty', noneOf(hasOwnAccount)],
      ['namedPayee', LIKELY_DEBIT, 'own', ['name:to', 'name:by'], noneOf(hasOwnAccount)],
      ['ownMoney', LIKELY_CREDIT, 'own', noneOf('deposit', 'topup', 'text:balance', hasOwnAccount, hasAccountDigits)],
      [
        'unknownOwner',
        LIKELY_CREDIT,
        'credit',
        'past',
        ['transfer', 'payment'],
        isToDigits,
        noneOf(hasOwnAccount, hasBalance, 'name:by'),
      ],
    ],
  },
  {
    id: 'bothVerbs',
    when: allOf(INCOMING, 'debit'),
    rules: [
      // With the digits of both sides, a debit of the source describes the transfer whichever account the alert is for.
      ['fromOwnAccount', DEBIT, isFromOwnAccount, [noneOf(isToOwnAccount), allOf(isFromDigits, isToDigits)]],
      ['subjectDebited', DEBIT, isAccountSubject, isStatedBefore(['debit'], INCOMING)],
      ['subjectCredited', CREDIT, isAccountSubject, 'returned'],
      ['debitFirst', LIKELY_DEBIT, isStatedBefore(['debit'], INCOMING)],
      ['creditFirst', LIKELY_CREDIT],
    ],
  },
  {
    id: 'credit',
    when: INCOMING,
    rules: [
      ['sentFromOwnAccount', LIKELY_DEBIT, isFromOwnAccount, noneOf(isToOwnAccount), 'completed', '!topup'],
      ['fromOwnAccount', LIKELY_CREDIT, isFromOwnAccount, noneOf(isToOwnAccount)],
      ['returnedPurchase', LIKELY_CREDIT, 'purchase', '!earning', [isToOwnAccount, 'returned']],
      // "Credit" after "purchase" is the type of the card.
      ['cardType', DEBIT, 'purchase', '!earning', '!posted', isStatedBefore(['purchase'], INCOMING)],
      ['purchase', LIKELY_DEBIT, 'purchase', '!earning'],
      [
        'receivedByBiller',
        LIKELY_DEBIT,
        'receive',
        ['bill', allOf('payment', 'for', 'own', '!name:from')],
        noneOf(isToOwnAccount),
      ],
      ['atMerchant', LIKELY_CREDIT, 'name:at', '!posted', '!deposit'],
      ['toOtherPerson', LIKELY_CREDIT, ['name:to', 'name:subject'], noneOf(hasOwnAccount, 'name:from')],
      ['plain', CREDIT],
    ],
  },
  { id: 'debit', rules: [['plain', DEBIT, 'debit']] },
  { id: 'claim', rules: [['atm', LIKELY_CREDIT, 'application', 'atm']] },
  {
    id: 'income',
    when: allOf(INCOME, noneOf(isFromAccount)),
    rules: [
      ['atAtm', CREDIT, 'deposit', 'atm', '!fee'],
      ['afterPurchase', LIKELY_DEBIT, 'purchase', isStatedBefore(['purchase'], INCOME)],
      ['beforePurchase', LIKELY_CREDIT, 'purchase'],
      ['depositAtMerchant', LIKELY_DEBIT, 'deposit', 'name:at', noneOf('atm', 'branch', 'account')],
      // A card's alert can name a merchant such as "Pension Roma".
      ['salaryOnCard', LIKELY_CREDIT, 'salary', 'card', noneOf(isToAccount)],
      ['owed', LIKELY_DEBIT, ['bill', 'settlement', allOf('salary', 'investment'), isStatedBefore(['fee'], INCOME)]],
      ['depositPaid', LIKELY_DEBIT, 'deposit', 'name:to', noneOf(isToAccount, 'atm', 'account')],
      // Interest is also posted to a card or a loan that the text calls an account.
      ['interest', LIKELY_CREDIT, 'interest', noneOf('send', 'deposit', 'investment', hasBalance)],
      // With no verb, one word can reverse the noun: "salary advance recovery".
      ['unknownWord', LIKELY_CREDIT, '!completed', hasUnknownWordBeforeAmount, noneOf(isToAccount)],
      ['paidToOtherPerson', LIKELY_CREDIT, ['name:to', 'name:object'], ['send', 'payment', 'transfer']],
      ['plain', CREDIT],
    ],
  },
  {
    id: 'spending',
    when: ['purchase', 'withdrawal', isAmountOnHold],
    rules: [
      ['toAccount', LIKELY_DEBIT, isToAccount, noneOf('text:card', 'name:at', isFromAccount)],
      ['plain', DEBIT],
    ],
  },
  {
    // "Recharge" and شحن رصيد also mean the loading of a wallet or a prepaid card.
    id: 'airtime',
    when: 'airtime',
    rules: [
      ['plain', DEBIT, [noneOf('wallet', 'card'), 'from', 'via', 'payment', allOf('to', hasPhoneNumber)]],
      ['ownWallet', LIKELY_CREDIT, 'own'],
      ['wallet', LIKELY_DEBIT],
    ],
  },
  {
    id: 'topup',
    when: 'topup',
    rules: [
      ['toOwnAccount', CREDIT, isToOwnAccount],
      ['phoneFromAccount', DEBIT, hasPhoneNumber, opensWithSource],
      ['paid', LIKELY_DEBIT, [hasPhoneNumber, opensWithSource, 'bill', 'name:at', 'name:to', isNamedTopup]],
      // The bank that pays for a top-up and the wallet that receives it use the same words.
      [
        'fromBank',
        LIKELY_DEBIT,
        'wallet',
        hasAccountDigits,
        noneOf(hasOwnAccount, 'institution:wallet', 'institution:paymentApp', 'text:via'),
      ],
      ['wallet', CREDIT, ['wallet', opensWithOwnAccount, hasAccountDigits]],
      ['plain', LIKELY_CREDIT],
    ],
  },
];
