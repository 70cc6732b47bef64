import { hasAccountDigits, hasBalance, hasFee } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { CREDIT_WORD_TAGS, isCreditWordInName } from '../classification/isCreditWordInName';
import {
  hasAccount,
  hasOwnAccount,
  hasWalletNumber,
  isFromAccount,
  isFromCard,
  isFromIban,
  isToAccount,
  isToIban,
  isToOwnAccount,
  isToOwnBank,
} from './accountConditions';
import { PARTY_RULE_GROUPS } from './directionPartyRules';
import { DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import { VERB_RULE_GROUPS } from './directionVerbRules';
import { isCardRepayment } from './repaymentRules';
import { allOf, createEvidence, createRuleTable, noneOf, type Evidence, type RuleGroup } from './ruleTable';
import {
  hasAdjacentTags,
  hasTokenWithTags,
  isBeforeAmount,
  isFeeAmount,
  isOwnPayment,
  isRefund,
  isStatedBefore,
} from './wordingConditions';

/** Rules for wordings whose direction depends on the kind of sender. */
const SENDER_RULE_GROUPS: readonly RuleGroup<DirectionReading>[] = [
  {
    // A sender that writes "to your bank account" does not hold that account, so the money leaves the sender.
    id: 'toOwnBank',
    when: allOf(
      isToOwnBank,
      noneOf(isRefund, 'salary', 'name:from', 'name:subject', 'name:by', 'receive', 'sentToUser'),
    ),
    rules: [
      ['sentByWallet', DEBIT, 'institution:wallet', ['transfer', 'withdrawal']],
      // The directory lists some wallets under their bank.
      ['fromBank', LIKELY_CREDIT, 'institution:bank', noneOf('credit', hasAccountDigits)],
      // Some payment apps hold no money, and report on the bank account itself.
      ['sentByUser', DEBIT, 'sender:institution', '!institution:bank', ['byUser', 'withdrawal']],
      [
        'payout',
        LIKELY_DEBIT,
        '!institution:bank',
        ['institution:wallet', 'institution:paymentApp', 'transfer', 'withdrawal', 'text:wallet'],
      ],
    ],
  },
  {
    // "You transferred $5 to your account" is a credit when a bank writes it, and a payout when a payment app does.
    id: 'userTransfer',
    when: allOf('byUser', '!institution:bank', isToOwnAccount, noneOf('wallet', isFromAccount, 'name:from')),
    rules: [
      ['payout', DEBIT, 'sender:institution', hasAccountDigits],
      ['plain', LIKELY_DEBIT],
    ],
  },
  {
    // A lender holds no money for the user, so what it receives, the user paid.
    id: 'lender',
    rules: [['receipt', LIKELY_DEBIT, 'institution:bnpl', 'receive', noneOf('earning', isRefund)]],
  },
];

/** Ordered from the strongest evidence to the weakest. */
export const DIRECTION_RULES = createRuleTable('direction', [
  ...SENDER_RULE_GROUPS,
  ...VERB_RULE_GROUPS,
  ...PARTY_RULE_GROUPS,
]);

/** True when the text reads as spending once its words for a credit are taken as the merchant's name. */
function isSpendingWithoutCreditWords(evidence: Evidence): boolean {
  const cues = new Set(evidence.cues);
  CREDIT_WORD_TAGS.forEach((tag) => cues.delete(tag));
  const reading = DIRECTION_RULES.findResult(createEvidence({ ...evidence, cues }, evidence.sender));
  return (
    reading?.direction === 'debit' &&
    (reading.isCertain || hasAnyCue(evidence.allCues, ['card', 'transaction', 'payment']))
  );
}

const hasOwnSubject = hasAccount(({ side, isOwn }) => !side && isOwn);
const hasAccountWithoutSide = hasAccount(({ side, last4 }) => !side && last4);

/** Overrides a credit that other words of the text contradict. */
export const CREDIT_CONFLICT_RULES = createRuleTable<DirectionReading>('creditConflict', [
  {
    id: 'wordInName',
    when: allOf(isCreditWordInName, isSpendingWithoutCreditWords),
    rules: [
      // With no verb, "Acme Refund" is more often a refund from Acme than a merchant.
      ['refund', LIKELY_CREDIT, ['refund', 'reversal'], '!past'],
      ['plain', LIKELY_DEBIT],
    ],
  },
  {
    id: 'outgoingWord',
    rules: [
      ['spending', LIKELY_CREDIT, ['withdrawal', 'spend'], noneOf('earning', isRefund)],
      [
        'byUser',
        LIKELY_DEBIT,
        [allOf('byUser', 'refund'), allOf('send', 'deposit', noneOf(hasOwnAccount, hasAccountDigits, 'toUser'))],
      ],
      // A fee with no amount of its own is what the text reports: "Inward remittance fee".
      [
        'fee',
        LIKELY_DEBIT,
        'fee',
        noneOf('posted', isRefund),
        [isFeeAmount, allOf(isBeforeAmount('fee'), noneOf(hasFee))],
      ],
      // In "ACME CREDIT PAYMENT", the word can belong to a lender's name.
      [
        'creditPayment',
        LIKELY_CREDIT,
        'payment',
        hasAdjacentTags('credit', 'payment'),
        noneOf('posted', 'incoming', 'name:from', isFromAccount, isCardRepayment),
      ],
      ['loanPayment', LIKELY_DEBIT, 'loan', 'account', ['payment', 'text:due'], noneOf(isRefund)],
    ],
  },
  {
    // The text does not say that the money reached the user, and it names a source or another destination.
    id: 'otherDestination',
    when: noneOf(
      isToOwnAccount,
      'incoming',
      'sentToUser',
      'toUser',
      'name:subject',
      allOf(isRefund, 'text:returned'),
      isCardRepayment,
    ),
    rules: [
      [
        'fromAccount',
        LIKELY_DEBIT,
        isFromAccount,
        noneOf(
          'credit',
          'receive',
          'refund',
          'purchase',
          'name:from',
          'name:at',
          isFromIban,
          allOf(hasWalletNumber, noneOf(hasOwnAccount)),
          allOf(hasOwnSubject, ['wallet', isFromCard]),
        ),
      ],
      [
        'unknownDestination',
        LIKELY_CREDIT,
        'credit',
        isFromAccount,
        noneOf(isToAccount, isFromIban, hasOwnAccount, hasAccountWithoutSide, 'name:from'),
      ],
      ['paymentFromAccount', LIKELY_CREDIT, 'payment', '!posted', isFromAccount, noneOf(isToAccount)],
      [
        'receivedBy',
        LIKELY_DEBIT,
        'receive',
        'by',
        [noneOf('name:from'), hasTokenWithTags('from', 'by')],
        noneOf(hasOwnAccount, isToAccount),
      ],
      // A remittance that the user sent "has been received" too.
      ['receivedByPayee', LIKELY_DEBIT, 'receive', 'text:otherParty', noneOf(hasOwnAccount, hasBalance, isToAccount)],
      [
        'unknownReceiver',
        LIKELY_CREDIT,
        'transfer',
        ['receive', 'send'],
        noneOf(hasOwnAccount, hasBalance, hasAccountDigits, 'name:from'),
      ],
      ['iban', LIKELY_CREDIT, isToIban, noneOf('name:from', 'salary')],
      ['phoneNumber', LIKELY_CREDIT, hasWalletNumber, noneOf('from', hasOwnAccount)],
      [
        'ownPayment',
        LIKELY_DEBIT,
        isOwnPayment,
        noneOf(hasOwnAccount, hasBalance, isRefund, 'salary', 'earning', 'card', 'name:by'),
      ],
      [
        'paidSalary',
        LIKELY_CREDIT,
        'salary',
        isStatedBefore(['payment'], ['salary']),
        noneOf('credit', 'receive', 'own', isToAccount),
      ],
    ],
  },
]);
