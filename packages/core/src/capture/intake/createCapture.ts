import { sumBy } from '@safi/core/primitives';
import {
  deriveId,
  MAX_ALERT_LENGTH,
  MAX_NAME_LENGTH,
  type AccountData,
  type Capture,
  type Draft,
} from '@safi/core/records';

import type { Alert, AlertContext, AlertResult, RejectionReason } from '../alerts/alert';
import { parseAlert, PARSER_VERSION } from '../alerts/parseAlert';
import { listConfirmedSenders } from '../trust/senderDecisions';

export type CaptureRejection = Exclude<RejectionReason, 'unparseable'> | 'empty' | 'tooLong';
export type CaptureResult = { isKept: true; capture: Draft<Capture> } | { isKept: false; reason: CaptureRejection };

export function buildAlertContext(data: AccountData, bankPatterns: AlertContext['bankPatterns']): AlertContext {
  return {
    country: data.profile.country,
    timeZone: data.ledger.timeZone,
    bankPatterns,
    walletSenders: listConfirmedSenders(data.wallets, data.senderDecisions),
  };
}

/** The automations that one text triggers run within this time of each other. */
const AUTOMATION_WINDOW_MS = 5000;

export function deriveCaptureId({ channel, sender, text, receivedAt, isFromAutomation }: Alert): string {
  const instant = isFromAutomation ? receivedAt - (receivedAt % AUTOMATION_WINDOW_MS) : receivedAt;
  return deriveId(channel, sender.trim(), text.trim(), instant);
}

/** Returns the id that `alert` has if another automation delivered it in the previous window. */
export function derivePreviousRunId(alert: Alert): string | undefined {
  if (!alert.isFromAutomation) return undefined;
  return deriveCaptureId({ ...alert, receivedAt: alert.receivedAt - AUTOMATION_WINDOW_MS });
}

/** A pattern's version only rises, so their sum orders the published sets. */
export function getParserVersions({
  bankPatterns = [],
}: AlertContext): Required<Pick<Capture, 'parserVersion' | 'patternsVersion'>> {
  return { parserVersion: PARSER_VERSION, patternsVersion: sumBy(bankPatterns, ({ version }) => version) };
}

/** Returns the fields of a capture that follow from the parser's `result`. */
export function getParserFields(result: AlertResult): Pick<Capture, 'state' | 'parsed' | 'notice' | 'confidence'> {
  if (result.isTransaction) return { state: 'pending', parsed: result.parsed, confidence: result.confidence };
  return result.notice
    ? { state: 'informational', notice: result.notice, confidence: 0 }
    : { state: 'failed', confidence: 0 };
}

/** Returns the alert that `capture` was created from. */
export function getCaptureAlert({ rawText, sender, channel, receivedAt, dateOrder }: Draft<Capture>): Alert {
  return { text: rawText, sender, channel, receivedAt, dateOrder };
}

/** Returns a pending, informational or failed capture, or the reason to keep nothing. */
export function createCapture(alert: Alert, context: AlertContext): CaptureResult {
  const { channel, receivedAt, deliveredAt, dateOrder } = alert;
  const text = alert.text.trim();
  if (text === '') return { isKept: false, reason: 'empty' };
  if (text.length > MAX_ALERT_LENGTH) return { isKept: false, reason: 'tooLong' };

  const sender = alert.sender.trim().slice(0, MAX_NAME_LENGTH);
  const result = parseAlert({ ...alert, text, sender }, context);
  if (!result.isTransaction && !result.notice && result.reason !== 'unparseable')
    return { isKept: false, reason: result.reason };

  const fields = { id: deriveCaptureId(alert), channel, rawText: text, sender, receivedAt, countsTowardQuota: false };
  return {
    isKept: true,
    capture: {
      ...fields,
      ...(deliveredAt !== undefined && { deliveredAt }),
      ...(dateOrder && { dateOrder }),
      ...getParserFields(result),
      ...getParserVersions(context),
    },
  };
}
