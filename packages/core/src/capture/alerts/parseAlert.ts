import { MAX_ALERT_LENGTH } from '@safi/core/records';

import type { Alert, AlertContext, AlertResult } from './alert';
import { analyzeAlert } from './analysis/analyzeAlert';
import { findRejection } from './classification/findRejection';
import { identifySender } from './classification/identifySender';
import { buildParsedAlert } from './fields/buildParsedAlert';
import { readNotice } from './notices/readNotice';
import { matchBankPatterns } from './patterns/matchBankPatterns';
import { readTransaction } from './readTransaction';

const PATTERN_CONFIDENCE = 0.95;

/** Reads a bank's SMS or notification. Any text gives a result; one over `MAX_ALERT_LENGTH` is `unparseable`. */
export function parseAlert(alert: Alert, context: AlertContext): AlertResult {
  if (alert.text.length > MAX_ALERT_LENGTH) return { isTransaction: false, reason: 'unparseable' };
  const analysis = analyzeAlert(alert.text);
  const sender = identifySender(alert, context);
  const reason = findRejection(analysis, sender.kind);

  // A bank pattern overrules the general parser, except that it can never keep a one-time code.
  const patternFields = reason === 'otp' ? undefined : matchBankPatterns(alert, context.bankPatterns);
  if (reason && !patternFields) {
    const notice = readNotice(alert, analysis, sender, reason);
    return { isTransaction: false, reason, ...(notice && { notice }) };
  }
  const reading = patternFields
    ? { ...patternFields, confidence: PATTERN_CONFIDENCE }
    : readTransaction(alert.text, analysis, sender);
  if (!reading) return { isTransaction: false, reason: 'unparseable' };
  return {
    isTransaction: true,
    parsed: buildParsedAlert(alert, analysis.tokens, sender, reading),
    confidence: reading.confidence,
  };
}
