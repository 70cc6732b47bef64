import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance } from '../analysis/evidence';
import { isFreeStandingNumber, USUAL_CODE_LENGTH } from '../classification/codeCandidates';
import { hasMovementEvidence } from '../classification/movementEvidence';
import { hasTag } from '../tokens/token';
import { SIGN_BY_LEDGER_MARK } from '../vocabulary/functionWords';
import { allOf, createRuleTable, noneOf, type Condition } from './ruleTable';
import { hasDate, hasMinusSign, hasPlusSign, hasTime, isBeforeAmount, isQuestion, isRefund } from './wordingConditions';

/** What a reading is uncertain about. */
type Uncertainty = 'amount' | 'direction' | 'sender' | 'movement';

/** منتهية means "ending in" before digits, and "expired" at the end of a sentence. */
function endsWithExpired({ tokens }: AlertAnalysis): boolean {
  return tokens.some(
    (token, index) => hasTag(token, 'possibleExpiry') && (tokens[index + 1]?.kind ?? 'break') === 'break',
  );
}

/** Beside account digits, an unlabelled number is usually a reference or a phone number. */
function hasPossibleCode(analysis: AlertAnalysis): boolean {
  const isAnyLength = !hasAccountDigits(analysis);
  return analysis.tokens.some(
    ({ text }, index) => (isAnyLength || text.length === USUAL_CODE_LENGTH) && isFreeStandingNumber(analysis, index),
  );
}

/** Matches "Your account is using £20 of its overdraft": the amount's sentence has a verb that moves no money. */
function hasOtherPredicate({ selection }: AlertAnalysis): boolean {
  const cues = selection?.sentence.cues;
  return cues !== undefined && cues.has('auxiliary') && !cues.has('movement') && !cues.has('success');
}

/** "Dr" gives an amount the same sign as a minus, but always means a debit. */
function hasLedgerMark({ tokens }: AlertAnalysis): boolean {
  return tokens.some(({ text }) => SIGN_BY_LEDGER_MARK.has(text));
}

const hasOtherPurpose: Condition = [
  'promotion',
  'notice',
  allOf('reminder', noneOf(allOf('completed', 'due', ['posted', 'payment']))),
];
const hasFailureWord: Condition = ['text:declined', 'text:memoFailure', 'negated', allOf('text:negated', '!posted')];
/** The title of a bank's notification states the direction: "Money out". */
const hasDirectionTitle = allOf(
  ['sender:institution', allOf('sender:app', ['debit', 'incoming'])],
  ({ tokens }) => hasTag(tokens[0], 'movement') && tokens[1]?.text === '\n',
);
const hasDetail: Condition = [hasPlusSign, hasMinusSign, hasTime, hasDirectionTitle, 'text:amount', 'text:reference'];
const hasParty: Condition = ['name:at', 'name:from', 'name:to', 'name:with'];

/** Each group that applies lowers the confidence by one step. */
export const CONFIDENCE_RULES = createRuleTable<Uncertainty>('confidence', [
  { id: 'amount', rules: [['guessed', 'amount', ({ reading }) => !reading?.money.amount.isCertain]] },
  { id: 'otherAmount', rules: [['competing', 'amount', ({ reading }) => reading?.money.hasCompetingAmount === true]] },
  {
    id: 'direction',
    rules: [
      ['unsure', 'direction', ({ reading }) => !reading?.direction.isCertain],
      // A card issuer reports a refund in its purchase's sentence: "You made a -$5.00 transaction".
      [
        'negativePurchase',
        'direction',
        hasMinusSign,
        'success',
        ['transaction', 'purchase'],
        noneOf('debit', hasBalance),
      ],
      [
        'negativeCardAmount',
        'direction',
        hasMinusSign,
        ['creditCard', allOf('card', ['completed', 'transaction'], noneOf(hasBalance))],
        noneOf(isRefund, hasLedgerMark),
      ],
      [
        'refundWordInName',
        'direction',
        'text:possibleRefund',
        ({ reading }) => reading?.direction.direction === 'debit',
      ],
    ],
  },
  { id: 'style', rules: [['noBankSignal', 'sender', ({ reading }) => reading?.signalCount === 0]] },
  {
    id: 'sender',
    rules: [
      ['person', 'sender', 'sender:person'],
      ['chat', 'sender', 'text:chat', noneOf('sender:institution', hasAccountDigits, hasBalance)],
    ],
  },
  {
    id: 'conflictingWording',
    rules: [
      [
        'notYet',
        'movement',
        [
          'request',
          'acknowledged',
          allOf('planned', '!posted'),
          allOf('application', '!atm', [
            '!completed',
            allOf('send', '!success', isBeforeAmount('application'), noneOf(hasAccountDigits)),
          ]),
        ],
      ],
      // A pending card purchase already holds the money; a pending transfer may never happen.
      ['pendingTransfer', 'movement', 'text:pending', '!at', ['transfer', 'payment', 'deposit', 'withdrawal']],
      ['failure', 'movement', hasFailureWord, '!text:returned'],
      ['code', 'movement', ['otp', allOf('code', 'codeInstruction')], noneOf('posted', hasBalance)],
      // In a payment app, a charge by another person is a request.
      ['chargeByPerson', 'movement', 'institution:paymentApp', 'debit', 'toUser'],
      ['question', 'movement', isQuestion],
      ['summary', 'movement', ['spend', allOf('earning', '!posted')], 'period'],
      ['savingsPot', 'movement', 'savingsPot', ['transfer', 'withdrawal', 'topup']],
      // A decline can use a receipt's template, so without a verb that posts the money, any word for a fault counts.
      [
        'possibleFailure',
        'movement',
        [
          'possibleFailure',
          'negation',
          allOf(['text:possibleFailure', 'text:negation'], '!completed'),
          allOf('text:possibleExpiry', endsWithExpired),
        ],
        noneOf('posted', 'fee', 'refund', 'reversal'),
      ],
    ],
  },
  {
    id: 'verb',
    rules: [
      ['unknown', 'movement', noneOf(hasMovementEvidence)],
      ['inLaterSentence', 'movement', 'completed', hasOtherPredicate, noneOf(isBeforeAmount('movement'))],
    ],
  },
  {
    // The weaker the verb, or the more the wording fits an offer or a reminder, the more fields a receipt needs.
    id: 'otherPurpose',
    when: allOf(hasOtherPurpose, ['completed', hasBalance]),
    rules: [
      ['withVerb', 'movement', 'completed', noneOf(hasBalance, allOf(hasAccountDigits, hasDate))],
      ['withBalance', 'movement', noneOf('completed', hasTime)],
    ],
  },
  {
    id: 'noVerb',
    when: noneOf('completed', hasBalance),
    rules: [
      [
        'possibleCode',
        'movement',
        ['text:code', 'text:otp', 'text:codeInstruction', allOf(noneOf(hasTime), hasPossibleCode)],
      ],
      [
        'otherPurpose',
        'movement',
        [hasOtherPurpose, allOf(['text:promotion', 'text:notice', 'text:reminder'], noneOf(hasAccountDigits))],
      ],
      ['noFields', 'movement', noneOf(hasAccountDigits, hasDetail, hasParty)],
    ],
  },
]);
