import { MAX_ALERT_LENGTH } from '../records';
import type { Alert, AlertContext, AlertResult } from './alert';
import { analyzeAlert } from './analyzeAlert';
import { buildParsedAlert } from './buildParsedAlert';
import { findReference } from './findReference';
import { findRejection } from './findRejection';
import { identifySender } from './identifySender';
import { matchBankPatterns } from './matchBankPatterns';
import { readTransaction } from './readTransaction';
import { resolveTime } from './resolveTime';

const PATTERN_CONFIDENCE = 0.95;

/** Reads a bank's SMS or notification. Any text gives a result; one over `MAX_ALERT_LENGTH` is `unparseable`. */
export function parseAlert(alert: Alert, context: AlertContext): AlertResult {
  if (alert.text.length > MAX_ALERT_LENGTH) return { isTransaction: false, reason: 'unparseable' };
  const analysis = analyzeAlert(alert.text);
  const sender = identifySender(alert.sender, context);
  const reason = findRejection(analysis, sender.kind);

  // A bank pattern overrules the general parser, except that it can never keep a one-time code.
  const patternFields = reason === 'otp' ? undefined : matchBankPatterns(alert, context.bankPatterns);
  if (reason && !patternFields) return { isTransaction: false, reason };
  const reading = patternFields
    ? { ...patternFields, confidence: PATTERN_CONFIDENCE }
    : readTransaction(alert.text, analysis, sender);
  if (!reading) return { isTransaction: false, reason: 'unparseable' };

  const time = resolveTime(analysis.tokens, alert.receivedAt, sender.timeZone);
  const parsed = buildParsedAlert(alert.text, {
    values: { ...reading.values, occurredAt: time?.occurredAt, institutionId: sender.institutionId },
    spans: { ...reading.spans, time, reference: findReference(analysis.tokens) },
  });
  return { isTransaction: true, parsed, confidence: reading.confidence };
}
