import { CREDIT, DEBIT, type DirectionReading } from '../rules/directionReading';
import { CREDIT_CONFLICT_RULES, DIRECTION_RULES } from '../rules/directionRules';
import type { Evidence } from '../rules/ruleTable';

export function findDirection(evidence: Evidence): DirectionReading | undefined {
  const stated = DIRECTION_RULES.findResult(evidence);
  const reading = (stated?.direction === 'credit' && CREDIT_CONFLICT_RULES.findResult(evidence)) || stated;
  const sign = evidence.selection?.amount.sign;
  if (!reading || !sign) return reading;
  // A sign settles uncertain wording, and makes contrary wording uncertain.
  const signed = sign === '-' ? DEBIT : CREDIT;
  return reading.isCertain ? { ...reading, isCertain: reading.direction === signed.direction } : signed;
}
