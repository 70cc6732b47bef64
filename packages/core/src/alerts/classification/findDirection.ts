import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount } from '../analysis/evidence';
import {
  readContext,
  readOwnAccountSide,
  readPaymentParties,
  readSign,
  readTransferParties,
} from './directionFromParties';
import {
  readCardRepayment,
  readIncome,
  readOtherPersonsAction,
  readPostingVerb,
  readRefund,
  readSpending,
  readTopUp,
} from './directionFromVerbs';
import { LIKELY_CREDIT, type DirectionReading } from './directionReading';

/** Ordered from the strongest evidence to the weakest. */
const DIRECTION_RULES = [
  readRefund,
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

export function findDirection(analysis: AlertAnalysis): DirectionReading | undefined {
  const sign = readSign(analysis);
  for (const readDirection of DIRECTION_RULES) {
    const reading = readDirection(analysis);
    if (!reading) continue;
    if (!sign) return reading.direction === 'credit' && isPaymentFromAccount(analysis) ? LIKELY_CREDIT : reading;
    // A sign settles uncertain wording, and puts contrary wording in doubt.
    return reading.isCertain ? { ...reading, isCertain: reading.direction === sign.direction } : sign;
  }
  return undefined;
}
