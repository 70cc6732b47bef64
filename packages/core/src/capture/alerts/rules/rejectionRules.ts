import type { RejectionReason } from '../alert';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasLabelledAmount, isAmountField } from '../analysis/evidence';
import { isAdvertisement } from '../analysis/readSentences';
import { isOneTimeCode } from '../classification/isOneTimeCode';
import { isUnknownProse } from '../classification/movementEvidence';
import { FAILURE_TAGS } from '../vocabulary/tags';
import { isFromAccount } from './accountConditions';
import { isPersonalMessage } from './personalMessageRules';
import { allOf, createRuleTable, noneOf, type Condition } from './ruleTable';
import {
  hasAnyAmount,
  hasMerchant,
  hasSelectedAmount,
  hasSeveralAmounts,
  hasTime,
  isAmountOnHold,
  isBeforeAmount,
  isFeeAmount,
  isStatedBefore,
  opensWithAmount,
} from './wordingConditions';

/** In "500 MB was added. Get double for $5", the verb reports a quantity, and the only amount is advertised. */
function isOfferAfterQuantity({ cues, selection }: AlertAnalysis): boolean {
  return (
    selection !== undefined &&
    cues.has('unit') &&
    !selection.sentence.cues.has('unit') &&
    isAdvertisement(selection.sentence)
  );
}

function hasPartyBesideAmount({ names, selection }: AlertAnalysis): boolean {
  const lastIndex = selection?.sentence.lastIndex ?? -1;
  return names.some(({ position, firstIndex }) => firstIndex <= lastIndex && ['at', 'from', 'to'].includes(position));
}

/** An advertised price is round or ends in 95 or 99, so "$54.20, 2% back" may be a purchase and its reward. */
const hasIrregularFraction: Condition = ({ selection }) => /\.(?!00|95|99)\d\d$/.test(selection?.amount.digits ?? '');
const isMoneyReturned: Condition = [
  'text:returned',
  allOf(['refund', 'reversal'], noneOf('declined', 'negated', 'cancelled')),
];
const hasFailure: Condition = [
  // A cancelled card purchase returns money; a cancelled transfer or order moves none.
  allOf('cancelled', noneOf('text:credit', 'text:refund', 'text:reversal', 'text:card', 'text:purchase')),
  // A receipt can charge a fee for a failure, or warn of failures in its closing remarks.
  allOf('declined', noneOf(allOf('posted', 'fee'))),
  allOf(['text:declined', allOf('negated', '!past')], noneOf('posted', allOf('past', hasBalance))),
];
/** In "was charged … for a declined cheque" and "Reversal of failed purchase", what failed is another transaction. */
const isOtherFailure: Condition = [
  isStatedBefore(['refund', 'reversal'], FAILURE_TAGS),
  allOf(isFeeAmount, hasBalance),
  allOf('completed', noneOf(FAILURE_TAGS)),
  allOf('posted', isStatedBefore(['debit', 'credit', 'receive', 'sentToUser'], FAILURE_TAGS)),
];
const isAnnouncement: Condition = ['text:notice', 'text:acknowledged', 'text:chat', 'text:unit'];
const hasFinancialNoun: Condition = [
  'account',
  'card',
  'amount',
  'transaction',
  'payment',
  'salary',
  'refund',
  'transfer',
];

// In "£4.20 🛍 You've spent £31 today", the total only follows the purchase.
const isSpendingSummary = allOf(
  'spend',
  ['period', 'today'],
  noneOf('at', 'with', hasAccountDigits, allOf(hasSeveralAmounts, opensWithAmount)),
);
// After the balance, "subject to clearing" is a standard closing remark.
const isUnclearedDeposit = allOf('uncleared', 'deposit', '!debit', '!cash', isStatedBefore(['uncleared'], ['balance']));
const isOrderStatus = allOf(
  ['text:delivery', allOf('order', 'own', noneOf('text:movement', 'text:card', 'text:account'))],
  noneOf('sender:institution', 'text:posted', 'text:past', hasAccountDigits, hasBalance),
);
const isAwaited = allOf('!posted', '!past', [
  allOf('acknowledged', noneOf(isAmountOnHold)),
  allOf('inTransit', noneOf('send', 'transfer', 'payment')),
  allOf(['refund', 'earning'], '!inTransit', 'completed', 'text:future'),
]);
const isApplicationReceived = allOf(
  'application',
  ['receive', 'receivedFromUser'],
  isBeforeAmount('application'),
  noneOf('debit', 'returned', 'name:from'),
);
const hasReceiptFields: Condition = [
  hasBalance,
  allOf(hasAccountDigits, 'name:at', '!bill'),
  allOf('completed', '!acknowledged', ['name:to', 'name:in', 'name:on', 'name:business']),
];

/** A receipt in the form of a list has no verb, and can run on into a due date or an advertisement. */
const isListReceipt = allOf('movement', hasAccountDigits, [
  hasTime,
  allOf('!due', [hasBalance, allOf(hasMerchant, '!promotion')]),
]);
const isReceiptLike: Condition = [hasBalance, allOf('movement', [hasAccountDigits, hasTime])];
/** Another sentence decides only when the amount's own says nothing. */
const isUnexplainedAmount = noneOf(isReceiptLike, hasPartyBesideAmount);
const isReminder: Condition = ['reminder', allOf('text:reminder', isUnexplainedAmount)];
const isPromotion: Condition = ['promotion', allOf('text:promotion', isUnexplainedAmount)];

/** Decides why a text is not a transaction. A text that no rule rejects may be one. */
export const REJECTION_RULES = createRuleTable<RejectionReason | 'accepted'>('rejection', [
  { id: 'secret', rules: [['oneTimeCode', 'otp', isOneTimeCode]] },
  {
    id: 'failure',
    when: allOf(hasFailure, noneOf(isMoneyReturned)),
    rules: [
      ['ofOtherTransaction', 'unparseable', isOtherFailure, noneOf(isPersonalMessage)],
      ['plain', 'declined'],
    ],
  },
  {
    id: 'personal',
    when: isPersonalMessage,
    rules: [
      ['request', 'request', 'text:request', '!completed'],
      ['plain', 'notice'],
    ],
  },
  {
    // The verb of "your statement was sent" and "we received your request" is not about money.
    id: 'otherSubject',
    rules: [
      [
        'statement',
        'reminder',
        'statement',
        ['text:due', 'text:minimum'],
        noneOf('debit', allOf('send', '!transfer'), allOf('completed', isFromAccount)),
        isStatedBefore(['statement'], ['movement', 'fee']),
      ],
      [
        'creditLimit',
        'balance',
        'creditLimit',
        'limitChange',
        noneOf('movement', 'fee', 'promotion', 'future', 'negation'),
      ],
      [
        'paymentRequest',
        'request',
        'request',
        ['receive', 'sentToUser'],
        isBeforeAmount('request'),
        noneOf('success', 'credit', hasBalance),
      ],
      [
        'completedApplication',
        'unparseable',
        isApplicationReceived,
        ['name:subject', allOf('success', '!text:future')],
      ],
      ['application', 'notice', isApplicationReceived],
      // A changed total may repeat a purchase that is already in the ledger, so the user decides.
      ['changedTotal', 'unparseable', 'text:adjusted', hasAnyAmount],
    ],
  },
  {
    id: 'noAmount',
    when: noneOf(hasSelectedAmount),
    rules: [
      ['request', 'request', 'request'],
      ['completed', 'unparseable', 'completed', [hasAnyAmount, hasFinancialNoun], noneOf(isAnnouncement)],
      ['reminder', 'reminder', ['reminder', 'planned', allOf('next', 'future')]],
      ['promotion', 'promotion', 'promotion'],
      [
        'movement',
        'unparseable',
        ['movement', 'name:at'],
        noneOf(isAnnouncement),
        [hasAccountDigits, allOf(hasAnyAmount, '!balance')],
      ],
      // An amount beside a balance can belong to a verb that the vocabulary lacks.
      ['unknownVerb', 'unparseable', hasSeveralAmounts, hasLabelledAmount, noneOf(isAnnouncement)],
      ['balance', 'balance', ['balance', allOf('limit', 'available')], hasAnyAmount],
      ['plain', 'notice'],
    ],
  },
  {
    // The money that such a text mentions has an alert of its own.
    id: 'reportedElsewhere',
    when: [isSpendingSummary, isUnclearedDeposit, isOrderStatus, isAwaited],
    rules: [
      ['withReceiptFields', 'unparseable', 'movement', noneOf('period', 'uncleared', 'planned'), hasReceiptFields],
      ['plain', 'notice'],
    ],
  },
  {
    id: 'anyVerb',
    rules: [
      ['offerAfterQuantity', 'promotion', isOfferAfterQuantity, noneOf(hasAccountDigits, hasBalance)],
      ['posted', 'accepted', ['posted', 'past']],
      ['completedRequest', 'unparseable', 'request', 'text:completed'],
      ['request', 'request', 'request'],
      ['completed', 'accepted', 'completed'],
    ],
  },
  {
    id: 'noCompletedVerb',
    rules: [
      ['receiptWithRequest', 'unparseable', 'text:request', noneOf(hasBalance), isListReceipt],
      ['request', 'request', 'text:request', noneOf(hasBalance)],
      ['amountOnHold', 'accepted', isAmountOnHold],
      ['plannedOffer', 'promotion', 'planned', 'text:promotion', '!text:due'],
      ['planned', 'reminder', 'planned'],
      ['listReceipt', 'accepted', isListReceipt],
      // With account digits, one such word is too little to discard a text on.
      ['receiptWithOtherPurpose', 'unparseable', 'movement', ['reminder', 'promotion'], '!due', hasAccountDigits],
      ['refundReminder', 'unparseable', isReminder, 'refund'],
      ['reminder', 'reminder', isReminder],
      // An advertisement in another sentence says nothing about a labelled amount.
      ['labelledAmount', 'accepted', 'movement', 'amount', '!promotion', '!notice'],
      ['possibleReward', 'unparseable', isPromotion, [hasIrregularFraction, allOf('text:movement', isAmountField)]],
      ['promotion', 'promotion', isPromotion],
      ['receiptFields', 'accepted', isReceiptLike],
      ['noticeAtMerchant', 'unparseable', 'notice', 'movement', 'name:at'],
      ['notice', 'notice', 'notice', noneOf(allOf('investment', isFromAccount))],
      ['unpaidBill', 'reminder', 'bill', 'own', noneOf('text:movement', isFromAccount)],
      ['unknownProse', 'unparseable', isUnknownProse],
    ],
  },
]);
