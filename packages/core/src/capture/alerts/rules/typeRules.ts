import type { ParsedAlert } from '@safi/core/records';
import { findCategoryId } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits } from '../analysis/evidence';
import type { NamePosition } from '../analysis/nameMention';
import { findLabel, hasAnyTag, hasTag } from '../tokens/token';
import { FUNCTION_WORDS } from '../vocabulary/functionWords';
import {
  hasAccount,
  isFromAccount,
  isFromCard,
  isFromDigits,
  isFromIban,
  isToCard,
  isToDigits,
  isToIban,
  isToOwnAccount,
  isToOwnBank,
} from './accountConditions';
import { isCardRepayment } from './repaymentRules';
import { allOf, createRuleTable, noneOf, type Condition } from './ruleTable';
import { hasAdjacentTags, hasMerchant, isBankCharge, isRefund, opensWith } from './wordingConditions';

type Classification = Pick<
  ParsedAlert,
  'type' | 'categoryId' | 'isRefund' | 'isCardRepayment' | 'isCashDeposit' | 'isBareDebit'
>;

const EXPENSE: Classification = { type: 'expense' };
const INCOME: Classification = { type: 'income' };
const TRANSFER: Classification = { type: 'transfer' };
const TOPUP: Classification = { type: 'topup' };
const ATM: Classification = { type: 'atm' };
const REFUND: Classification = { ...INCOME, isRefund: true };
const CARD_REPAYMENT: Classification = { ...TRANSFER, isCardRepayment: true };
const PAYER_POSITIONS: readonly NamePosition[] = ['from', 'by', 'subject', 'object'];

/** "From CITY ATM 12" names where the cash went in; "from ACME CASHOUT" names who paid. */
function hasPayer({ names, tokens }: AlertAnalysis): boolean {
  return names.some(
    ({ position, firstIndex, lastIndex }) =>
      PAYER_POSITIONS.includes(position) &&
      !tokens
        .slice(firstIndex, lastIndex + 1)
        .some((token) => hasAnyTag(token, ['atm', 'branch']) && !hasTag(token, 'withdrawal')),
  );
}

/** A wallet's or a card's alert often ends with advice about ATMs, so only the receipt's own sentences count. */
const isFromCash = allOf('atm', noneOf(isFromAccount, hasPayer));
const isWalletLoad: Condition = ['topup', 'airtime', allOf('deposit', 'wallet', '!transfer')];

export const CREDIT_TYPE_RULES = createRuleTable<Classification>('type', [
  {
    id: 'credit',
    rules: [
      ['cashRepayment', { ...CARD_REPAYMENT, isCashDeposit: true }, isFromCash, isCardRepayment],
      ['repayment', CARD_REPAYMENT, isCardRepayment],
      ['maturedSavings', TRANSFER, 'investment', '!earning'],
      // The reversal of an ATM withdrawal takes the cash back.
      ['reversedWithdrawal', { ...REFUND, isCashDeposit: true }, 'atm', 'withdrawal', '!fee', isRefund],
      ['refund', REFUND, isRefund],
      ['salary', { ...INCOME, categoryId: 'salary' }, 'salary'],
      ['earning', INCOME, 'earning'],
      ['cashTopup', { ...TOPUP, isCashDeposit: true }, isWalletLoad, isFromCash],
      ['topup', TOPUP, isWalletLoad],
      ['transfer', TRANSFER, ['transfer', isFromIban, allOf('debit', isFromDigits)]],
      ['cashDeposit', { ...INCOME, isCashDeposit: true }, 'text:atm', noneOf(hasPayer)],
      // The user's own payment is never income.
      ['ownPayment', CARD_REPAYMENT, 'receivedFromUser', 'payment', '!name:from'],
      ['walletCredit', TOPUP, 'wallet', 'credit', noneOf('receive', hasPayer)],
      // Only a merchant credits a card.
      ['merchantCredit', REFUND, 'card', '!receive', '!deposit', [hasPayer, 'name:at']],
      [
        'fromPerson',
        TRANSFER,
        [
          'receive',
          'send',
          allOf('!movement', noneOf(hasAccountDigits)),
          allOf(hasPayer, ['!movement', 'completed', 'incoming', 'deposit', 'payment', 'account']),
        ],
      ],
      ['plain', INCOME],
    ],
  },
]);

/** A payment app writes "You paid Sam" and "Sam received your $5" of a person, and "at" or "to" of a merchant. */
const isPaymentToPerson = allOf('institution:paymentApp', '!card', '!order', [
  allOf('receivedFromUser', 'name:subject'),
  allOf('!receivedFromUser', 'name:object'),
]);

/** Matches باسم NAME. A bank words a bill's payment in the same way, so a known business is excluded. */
function isInNameOfPerson({ names, tokens }: AlertAnalysis): boolean {
  return names.some(({ position, firstIndex, lastIndex }) => {
    if (position !== 'nameLabel' || findLabel(tokens, firstIndex)?.text !== FUNCTION_WORDS.inNameOf) return false;
    const words = tokens.slice(firstIndex, lastIndex + 1).map(({ text }) => text);
    return findCategoryId(words.join(' ')) === undefined;
  });
}

const isToOtherAccount = hasAccount(({ side, isOwn, isCard }) => side === 'to' && !isOwn && !isCard);
const isPlainWithdrawal = allOf('withdrawal', '!purchase', '!transfer');
const hasCashPoint: Condition = ['text:atm', 'text:branch', allOf('wallet', 'via')];
const hasParty: Condition = [hasMerchant, 'name:to', 'name:from', 'name:in'];
const hasPurpose: Condition = [
  'card',
  'payment',
  'topup',
  'fee',
  hasParty,
  'name:with',
  'name:for',
  'name:business',
  'name:descriptor',
];

export const DEBIT_TYPE_RULES = createRuleTable<Classification>('type', [
  {
    id: 'debit',
    rules: [
      ['repayment', CARD_REPAYMENT, isCardRepayment],
      ['bankCharge', { ...EXPENSE, categoryId: 'fees' }, isBankCharge],
      ['savings', TRANSFER, 'investment', noneOf('card', hasMerchant)],
      ['payout', TRANSFER, isToOwnBank, '!purchase', '!name:at'],
      ['toPerson', TRANSFER, isPaymentToPerson],
      ['atm', ATM, 'atm', '!transfer', noneOf(allOf('bill', 'payment'))],
      // A payment app calls a payout to the user's bank a withdrawal.
      ['toOwnAccount', TRANSFER, 'byUser', isToOwnAccount],
      [
        'toAccount',
        TRANSFER,
        [isToIban, allOf(isToDigits, [isFromDigits, allOf('credit', 'debit')])],
        noneOf('purchase', 'bill', 'airtime', 'topup', hasMerchant, isFromCard, isToCard),
      ],
      ['toPersonAccount', TRANSFER, isToOtherAccount, isInNameOfPerson, noneOf('purchase', 'bill', 'airtime', 'topup')],
      // Some banks call a card purchase a withdrawal.
      [
        'withdrawalAtMerchant',
        EXPENSE,
        isPlainWithdrawal,
        [hasParty, allOf('name:afterAmount', '!past')],
        noneOf(hasCashPoint),
      ],
      ['withdrawal', ATM, isPlainWithdrawal],
      ['walletLoad', TOPUP, 'topup', hasAdjacentTags('topup', 'wallet')],
      ['bill', { ...EXPENSE, categoryId: 'bills' }, ['airtime', 'bill']],
      ['transfer', TRANSFER, 'transfer', '!purchase', ['!name:at', opensWith('transfer')]],
      [
        'payeeCredited',
        TRANSFER,
        'past',
        ['credit', 'receive'],
        ['name:subject', 'otherParty', isFromAccount],
        noneOf('payment', 'purchase', 'reversal', 'name:at'),
      ],
      ['purchase', EXPENSE, ['purchase', hasPurpose, '!debit', '!text:account']],
      // A later field can state the purpose: "Narration: ONLINE TRANSFER".
      ['transferInField', TRANSFER, 'name:field', 'text:transfer'],
      ['plain', { ...EXPENSE, isBareDebit: true }],
    ],
  },
]);
