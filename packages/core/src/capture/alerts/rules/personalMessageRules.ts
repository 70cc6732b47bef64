import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import { hasTag } from '../tokens/token';
import { allOf, createRuleTable, noneOf, type Condition, type Evidence } from './ruleTable';
import { hasSelectedAmount, isQuestion } from './wordingConditions';

const BANKING_CUES: readonly Cue[] = [
  'account',
  'card',
  'own',
  'credit',
  'purchase',
  'payment',
  'withdrawal',
  'deposit',
  'refund',
  'topup',
  'earning',
  'fee',
  'promotion',
  'reminder',
];

/** A program writes "12.50", "1,200" or "EGP 50" where a person writes "$12" or "50 جنيه". */
function hasFormattedAmount({ amounts, tokens }: AlertAnalysis): boolean {
  return amounts.some(
    ({ digits, firstIndex, lastIndex }) =>
      /[.,]/.test(digits) || tokens[firstIndex]?.letterCase === 'upper' || tokens[lastIndex]?.letterCase === 'upper',
  );
}

/** A bank quotes a payer's informal note only after the amount. */
function hasChatOpening({ tokens, selection }: AlertAnalysis): boolean {
  return tokens.slice(0, selection?.amount.firstIndex ?? 0).some((token) => hasTag(token, 'chat'));
}

const hasSeveralChatWords: Condition = ({ tokens }) => tokens.filter((token) => hasTag(token, 'chat')).length > 1;
const isWrittenAsChat: Condition = [hasChatOpening, isQuestion];
const isInformal: Condition = [
  'text:chat',
  ({ tokens }) => tokens[0]?.letterCase === 'lower' || tokens.at(-1)?.text === '?',
];
const hasPersonalSender: Condition = ['sender:person', 'sender:contactName'];
const hasReceiptWording: Condition = ['success', 'amount', 'reference', 'transaction'];
const hasBankWording: Condition = [
  ({ allCues }) => hasAnyCue(allCues, BANKING_CUES),
  allOf('movement', ['name:at', 'name:from', 'name:to', 'name:subject', 'name:object']),
];

/** Decides whether a text that mentions money was written by a person. */
export const PERSONAL_MESSAGE_RULES = createRuleTable<boolean>('personal', [
  {
    id: 'withDigits',
    when: allOf('sender:person', hasAccountDigits),
    rules: [['chat', true, isWrittenAsChat, hasSeveralChatWords]],
  },
  {
    id: 'withoutDigits',
    when: noneOf('sender:institution', 'sender:app', 'sender:unknown', hasAccountDigits),
    rules: [
      ['chat', true, '!sender:missing', isWrittenAsChat],
      ['balance', false, hasBalance],
      ['informalReceipt', true, hasReceiptWording, hasPersonalSender, 'text:chat'],
      ['receipt', false, hasReceiptWording],
      ['chatWithoutAmount', true, noneOf(hasSelectedAmount), 'text:chat'],
      [
        'personalSender',
        true,
        hasSelectedAmount,
        hasPersonalSender,
        [isInformal, noneOf(allOf(hasFormattedAmount, hasBankWording))],
      ],
      ['informal', true, hasSelectedAmount, isInformal, noneOf(allOf(hasFormattedAmount, hasBankWording))],
      ['noBankStyle', true, hasSelectedAmount, noneOf(hasFormattedAmount, hasBankWording)],
    ],
  },
]);

export function isPersonalMessage(evidence: Evidence): boolean {
  return PERSONAL_MESSAGE_RULES.findResult(evidence) === true;
}
