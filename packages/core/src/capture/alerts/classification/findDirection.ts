import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import {
  readContext,
  readOwnAccountSide,
  readPaymentParties,
  readSign,
  readTransferParties,
} from './directionFromParties';
import {
  readBankCharge,
  readCardRepayment,
  readIncome,
  readOtherPersonsAction,
  readPostingVerb,
  readRefund,
  readSpending,
  readTopUp,
} from './directionFromVerbs';
import { LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import { CREDIT_WORD_TAGS, isCreditWordInName } from './isCreditWordInName';
import { isRefund } from './isRefund';

const SPENDING_CUES: readonly Cue[] = ['card', 'transaction', 'payment'];

/** Ordered from the strongest evidence to the weakest. */
const DIRECTION_RULES = [
  readRefund,
  readBankCharge,
  readCardRepayment,
  readOtherPersonsAction,
  readPostingVerb,
  readIncome,
  readSpending,
  readTopUp,
  readOwnAccountSide,
  readSign,
  readTransferParties,
  readPaymentParties,
  readContext,
];

/** "Credit Karma Payment of $5 from account 4410" speaks against a credit, whatever its first word. */
function isPaymentFromAccount(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  return cues.has('payment') && !cues.has('posted') && hasAccount(analysis, 'from') && !hasAccount(analysis, 'to');
}

/** A withdrawal or a spending verb speaks against a credit, unless the text returns or rewards it. */
function hasOutgoingWording(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  return hasAnyCue(cues, ['withdrawal', 'spend']) && !cues.has('earning') && !isRefund(analysis);
}

function applyDirectionRules(analysis: AlertAnalysis): DirectionReading | undefined {
  for (const readDirection of DIRECTION_RULES) {
    const reading = readDirection(analysis);
    if (reading) return reading;
  }
  return undefined;
}

/** True when the text reads as spending once its words for a credit are taken as the merchant's name. */
function isSpendingWithoutCreditWords(analysis: AlertAnalysis): boolean {
  const cues = new Set(analysis.cues);
  CREDIT_WORD_TAGS.forEach((tag) => cues.delete(tag));
  const reading = applyDirectionRules({ ...analysis, cues });
  return reading?.direction === 'debit' && (reading.isCertain || hasAnyCue(analysis.allCues, SPENDING_CUES));
}

function readWording(analysis: AlertAnalysis): DirectionReading | undefined {
  const reading = applyDirectionRules(analysis);
  if (reading?.direction !== 'credit') return reading;
  if (isCreditWordInName(analysis) && isSpendingWithoutCreditWords(analysis)) {
    // With no verb, "Acme Refund" is more often a refund from Acme than a merchant.
    const isBareRefund = hasAnyCue(analysis.cues, ['refund', 'reversal']) && !analysis.cues.has('past');
    return isBareRefund ? LIKELY_CREDIT : LIKELY_DEBIT;
  }
  return isPaymentFromAccount(analysis) || hasOutgoingWording(analysis) ? LIKELY_CREDIT : reading;
}

export function findDirection(analysis: AlertAnalysis): DirectionReading | undefined {
  const reading = readWording(analysis);
  const sign = readSign(analysis);
  if (!reading || !sign) return reading;
  // A sign settles uncertain wording, and puts contrary wording in doubt.
  return reading.isCertain ? { ...reading, isCertain: reading.direction === sign.direction } : sign;
}
