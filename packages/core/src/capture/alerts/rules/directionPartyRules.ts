import { hasAccountDigits, hasBalance, hasFee, isAmountField } from '../analysis/evidence';

import {
  hasWalletNumber,
  isFromAccount,
  isFromCard,
  isFromDigits,
  isFromIban,
  isFromOwnAccount,
  isNumberSubject,
  isToAccount,
  isToDigits,
  isToIban,
  isToOwnAccount,
} from './accountConditions';
import { CREDIT, DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import { allOf, noneOf, type Condition, type RuleGroup } from './ruleTable';
import {
  hasAdjacentTags,
  hasMerchant,
  hasMinusSign,
  hasPlusSign,
  hasUnknownWordBeforeAmount,
  isFeeAmount,
  isOwnPayment,
  isStatedBefore,
  opensWith,
} from './wordingConditions';

const hasUnlabelledName: Condition = ['name:line', 'name:afterAmount', 'name:afterCard'];
const isInAccount = hasAdjacentTags('in', 'account');
const hasPayee: Condition = ['name:to', 'name:object'];
const isSentByOtherPerson = allOf(
  ['name:subject', 'name:by', 'thirdPerson', isNumberSubject],
  noneOf('name:at', 'name:to', isFromOwnAccount),
);
/** An alert is about the one account that it names, but that account can also be the payee's. */
const hasOnlyDestination = allOf(
  isToAccount,
  noneOf(isFromAccount, isToIban, 'text:card', 'byUser', 'bill', isOwnPayment),
);

/** A record with a labelled amount states its kind in a heading. */
const hasUnknownKind: Condition = [
  hasUnknownWordBeforeAmount,
  allOf(isAmountField, '!text:movement', noneOf(opensWith('card'))),
];

/** Rules for a text whose direction follows from who pays whom. */
export const PARTY_RULE_GROUPS: readonly RuleGroup<DirectionReading>[] = [
  {
    id: 'fromOwnAccount',
    when: isFromOwnAccount,
    rules: [
      ['toOwnAccount', LIKELY_DEBIT, isToOwnAccount, noneOf(allOf('transfer', 'completed', isFromDigits, isToDigits))],
      ['plain', DEBIT],
    ],
  },
  {
    id: 'toOwnAccount',
    when: isToOwnAccount,
    rules: [
      // A fee or a plain "transaction" is also posted "to your account".
      ['charge', LIKELY_DEBIT, ['name:at', 'bill', isFeeAmount]],
      ['unknownKind', LIKELY_CREDIT, noneOf('transfer', 'send', 'amount')],
      // A source that is shown only by its digits can be another of the user's accounts.
      ['fromDigits', LIKELY_CREDIT, isFromAccount, noneOf('name:from', isFromIban)],
      ['plain', CREDIT],
    ],
  },
  {
    id: 'sign',
    rules: [
      ['minus', DEBIT, hasMinusSign],
      ['plus', CREDIT, hasPlusSign],
    ],
  },
  {
    id: 'fromIban',
    when: allOf(isFromIban, noneOf(isToIban, hasPayee)),
    rules: [
      ['withBalance', CREDIT, isToAccount, hasBalance],
      ['plain', LIKELY_CREDIT],
    ],
  },
  {
    // A bank shows the user by account digits and the other party by name.
    id: 'transfer',
    when: 'transfer',
    rules: [
      ['byOtherPerson', LIKELY_CREDIT, isSentByOtherPerson],
      [
        'betweenNames',
        LIKELY_DEBIT,
        hasPayee,
        [allOf('name:from', '!send'), allOf('name:by', isStatedBefore(['by'], ['to']), noneOf(isFromAccount))],
      ],
      ['toName', DEBIT, hasPayee],
      ['fromName', CREDIT, 'name:from', [isToAccount, noneOf(isFromAccount, 'posted', 'own')]],
      ['fromNamedAccount', LIKELY_CREDIT, 'name:from'],
      ['fromWalletNumber', LIKELY_CREDIT, isFromAccount, hasWalletNumber, noneOf(isToAccount, hasFee)],
      [
        'betweenAccounts',
        LIKELY_DEBIT,
        isFromAccount,
        isToAccount,
        [noneOf('completed', 'ownTransfer', isToIban, isFromCard), allOf(hasBalance, isStatedBefore(['to'], ['from']))],
      ],
      ['fromAccount', DEBIT, isFromAccount],
      // The sender of a transfer pays its fee.
      ['withFee', DEBIT, 'completed', hasFee],
      ['toPayeeAccount', LIKELY_DEBIT, isToAccount, ['completed', 'name:descriptor', isToIban, isOwnPayment]],
      ['toAccount', LIKELY_CREDIT, [isToAccount, isInAccount]],
      ['sent', DEBIT, 'send'],
      ['plain', LIKELY_DEBIT],
    ],
  },
  {
    id: 'payment',
    when: ['payment', 'send'],
    rules: [
      ['byOtherPerson', LIKELY_CREDIT, isSentByOtherPerson],
      ['toAccount', LIKELY_CREDIT, hasOnlyDestination, noneOf(hasPayee, 'name:nameLabel')],
      ['toPayee', DEBIT, [allOf('bill', '!name:from'), isFromAccount, hasMerchant, hasPayee]],
      ['fromNamedAccount', DEBIT, 'name:from', ['send', 'card', allOf('bill', 'completed')]],
      ['ownFromName', LIKELY_DEBIT, 'name:from', ['own', 'success']],
      ['fromName', LIKELY_CREDIT, 'name:from'],
      [
        'possibleRepayment',
        LIKELY_CREDIT,
        'card',
        ['for', 'creditCard', isToAccount],
        '!name:for',
        '!name:afterAmount',
      ],
      ['noPayee', LIKELY_DEBIT, [isToAccount, allOf(['own', 'card'], '!send')]],
      ['plain', DEBIT],
    ],
  },
  {
    id: 'noVerb',
    rules: [
      ['fee', DEBIT, isFeeAmount],
      [
        'toAccount',
        LIKELY_CREDIT,
        [hasOnlyDestination, allOf(isInAccount, noneOf(hasMerchant, 'text:card'))],
        '!name:to',
        '!completed',
      ],
      // A credit has a description too.
      ['describedIncome', LIKELY_CREDIT, 'text:description', 'text:salary'],
      ['described', LIKELY_DEBIT, 'text:description', '!text:card', '!name:at'],
      [
        'unknownWordAtMerchant',
        LIKELY_DEBIT,
        hasMerchant,
        ['bill', 'otp', 'text:planned', hasUnknownKind],
        ['!transaction', isAmountField],
      ],
      ['atMerchant', DEBIT, hasMerchant],
      ['cardTransaction', DEBIT, 'transaction', ['text:card', 'name:with']],
      ['cardAndName', DEBIT, ['text:card', 'with'], hasAccountDigits, hasUnlabelledName],
      ['fromAccount', DEBIT, [allOf('transaction', 'completed'), 'loan'], isFromAccount, noneOf(isToAccount)],
      ['fromName', LIKELY_CREDIT, 'name:from', noneOf('text:card', isFromAccount)],
      [
        'plain',
        LIKELY_DEBIT,
        [
          isFromAccount,
          'text:card',
          'text:bill',
          'text:transaction',
          'text:atm',
          'investment',
          hasUnlabelledName,
          'name:to',
        ],
      ],
    ],
  },
];
