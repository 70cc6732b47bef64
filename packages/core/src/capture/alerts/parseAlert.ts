import { MAX_ALERT_LENGTH } from '@safi/core/records';

import type { Alert, AlertContext, AlertResult } from './alert';
import { analyzeAlert } from './analysis/analyzeAlert';
import { isApplePayTap, parseApplePayTap } from './applePay';
import { identifySender } from './classification/identifySender';
import { buildParsedAlert } from './fields/buildParsedAlert';
import { readNotice } from './notices/readNotice';
import { matchBankPatterns } from './patterns/matchBankPatterns';
import { readTransaction } from './readTransaction';
import { REJECTION_RULES } from './rules/rejectionRules';
import { createEvidence } from './rules/ruleTable';

/** Raise it in a release that reads any text differently, so that waiting captures are parsed again. */
export const PARSER_VERSION = 1;
const PATTERN_CONFIDENCE = 0.95;

/**
 * Reads a bank's SMS or notification, and appends the ids of the deciding rules to `ruleIds`.
 * Any text gives a result; one over `MAX_ALERT_LENGTH` is `unparseable`.
 */
export function parseAlert(alert: Alert, context: AlertContext, ruleIds: string[] = []): AlertResult {
  if (alert.text.length > MAX_ALERT_LENGTH) return { isTransaction: false, reason: 'unparseable' };
  if (isApplePayTap({ channel: alert.channel, sender: alert.sender, rawText: alert.text }))
    return parseApplePayTap(alert, context);
  const sender = identifySender(alert, context);
  const evidence = createEvidence(analyzeAlert(alert.text), sender, ruleIds);
  const reason = REJECTION_RULES.findResult(evidence) ?? 'accepted';

  // A bank pattern overrules the general parser, except that it can never keep a one-time code.
  const patternFields = reason === 'otp' ? undefined : matchBankPatterns(alert, context.bankPatterns);
  if (patternFields) ruleIds.push(`pattern.${patternFields.values.patternId}`);
  else if (reason !== 'accepted') {
    const notice = readNotice(alert, evidence, sender, reason);
    return { isTransaction: false, reason, ...(notice && { notice }) };
  }
  const reading = patternFields
    ? { ...patternFields, confidence: PATTERN_CONFIDENCE }
    : readTransaction(alert.text, evidence, sender);
  if (!reading) return { isTransaction: false, reason: 'unparseable' };
  return {
    isTransaction: true,
    parsed: buildParsedAlert(alert, evidence.tokens, sender, reading),
    confidence: reading.confidence,
  };
}
