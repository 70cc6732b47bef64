import { hasAccountDigits, hasBalance, hasToken } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import type { MoneyFields } from '../fields/readMoneyFields';
import { CONFIDENCE_RULES } from '../rules/confidenceRules';
import type { DirectionReading } from '../rules/directionReading';
import type { Evidence } from '../rules/ruleTable';

interface ConfidenceResult {
  confidence: number;
  /** Nothing but the direction lowers `confidence`. */
  isDirectionUnsure: boolean;
}

const BANK_WORDING_CUES: readonly Cue[] = [
  'amount',
  'account',
  'card',
  'reference',
  'transaction',
  'success',
  'purchase',
  'payment',
  'withdrawal',
  'refund',
  'credit',
];
const CERTAIN_PERCENT = 87;
const PERCENT_PER_BANK_SIGNAL = 3;
const UNCERTAIN_PERCENT = 85;
const PERCENT_PER_UNCERTAINTY = 15;
const MIN_PERCENT = 20;

/** Counts the features that a bank's text has and a personal message lacks. */
function countBankSignals(evidence: Evidence): number {
  return [
    evidence.sender.kind === 'institution' || evidence.sender.kind === 'app',
    hasAccountDigits(evidence),
    hasBalance(evidence),
    hasAnyCue(evidence.allCues, BANK_WORDING_CUES) || hasToken(evidence, 'date'),
  ].filter(Boolean).length;
}

/** The confidence is 0.85 or more only when no rule of `CONFIDENCE_RULES` applies. */
export function calculateConfidence(
  evidence: Evidence,
  money: MoneyFields,
  direction: DirectionReading,
): ConfidenceResult {
  const signalCount = countBankSignals(evidence);
  evidence.reading = { money, direction, signalCount };
  const uncertainties = CONFIDENCE_RULES.listResults(evidence);
  const percent =
    uncertainties.length === 0
      ? CERTAIN_PERCENT + PERCENT_PER_BANK_SIGNAL * signalCount
      : Math.max(MIN_PERCENT, UNCERTAIN_PERCENT - PERCENT_PER_UNCERTAINTY * uncertainties.length);
  return {
    confidence: percent / 100,
    isDirectionUnsure: uncertainties.length === 1 && uncertainties[0] === 'direction',
  };
}
