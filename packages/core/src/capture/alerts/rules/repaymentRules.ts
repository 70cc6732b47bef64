import { hasFee } from '../analysis/evidence';
import { hasAccount, isFromAccount, isFromCard, isToCard, isToOwnAccount } from './accountConditions';
import { allOf, createRuleTable, noneOf, type Condition, type Evidence } from './ruleTable';
import { hasAdjacentTags, hasMerchant, isBankCharge, isRefund, isStatedBefore, opensWith } from './wordingConditions';

/** An account follows "from", or is the subject of "was debited". */
export const hasPayingAccount: Condition = [
  hasAccount(({ side, isCard, isOtherParty }) => side === 'from' && !isCard && !isOtherParty),
  allOf(
    ['debit', 'settlement'],
    hasAccount(({ side, isCard }, index) => index === 0 && !isCard && side !== 'to'),
  ),
];
const isPaidByCard: Condition = [isFromCard, hasAccount(({ isCard, isInstrument }) => isCard && isInstrument)];

/** Decides whether the money repays a credit card. */
export const REPAYMENT_RULES = createRuleTable<boolean>('repayment', [
  {
    id: 'excluded',

    rules: [
      [
        'otherPurpose',
        false,
        [
          allOf('purchase', noneOf(allOf('payment', 'returned'), allOf(isFromAccount, isToCard))),
          'earning',
          'salary',
          isRefund,
          isBankCharge,
        ],
      ],
      [
        'otherParty',
        false,
        [hasMerchant, 'name:from', 'name:to', 'name:subject', allOf('name:afterAmount', noneOf(isToCard))],
        noneOf(allOf('creditCard', 'deposit', isToCard)),
      ],
    ],
  },
  {
    // A payment has one source, so a card beside a paying account is the destination.
    id: 'accountSide',
    when: allOf('card', '!debitCard', hasPayingAccount, ['!fee', hasFee], noneOf(isPaidByCard)),
    rules: [
      // "Acme Credit Card:" can be the signature of an issuer that calls the card an account.
      [
        'creditCard',
        true,
        'creditCard',
        '!atm',
        [
          'payment',
          'send',
          'transfer',
          hasAccount(({ isCreditCard, last4 }, index) => isCreditCard && (index > 0 || last4)),
        ],
      ],
      ['settlement', true, ['settlement', allOf(['payment', 'due'], [isToCard, 'for'])], '!bill'],
    ],
  },
  {
    id: 'bill',
    rules: [
      [
        'forCreditCard',
        true,
        'bill',
        'payment',
        'creditCard',
        'for',
        isStatedBefore(['payment'], ['creditCard']),
        noneOf(isPaidByCard),
      ],
    ],
  },
  {
    id: 'cardSide',
    when: '!bill',
    rules: [
      ['named', true, 'text:cardRepayment'],
      [
        'creditCardCredited',
        true,
        'creditCard',
        ['credit', allOf(['deposit', 'send'], isToCard)],
        noneOf(hasAccount(({ side, isCreditCard }) => side === 'from' && isCreditCard)),
      ],
      ['cardCredited', true, 'credit', isToCard, noneOf('debitCard', 'transfer', 'topup', 'deposit')],
    ],
  },
  {
    id: 'payment',
    when: allOf('payment', '!bill', noneOf(isFromCard)),
    rules: [
      ['toCard', true, isToCard],
      // A card issuer calls the card an account.
      ['toCardAccount', true, isToOwnAccount, ['text:creditCard', allOf('!posted', hasAdjacentTags('own', 'payment'))]],
      ['received', true, ['receivedFromUser', 'receive'], ['text:card', 'text:limit'], noneOf(isPaidByCard)],
      ['cardHeading', true, opensWith('creditCard')],
      [
        'settlement',
        true,
        'settlement',
        [opensWith('card'), allOf('card', ['creditCard', 'text:limit'], noneOf(isPaidByCard))],
      ],
      ['withLimit', true, 'own', 'text:limit', '!card'],
    ],
  },
]);

export function isCardRepayment(evidence: Evidence): boolean {
  const { cues, allCues } = evidence;
  evidence.isCardRepayment ??=
    (allCues.has('card') || cues.has('payment')) && REPAYMENT_RULES.findResult(evidence) === true;
  return evidence.isCardRepayment;
}
