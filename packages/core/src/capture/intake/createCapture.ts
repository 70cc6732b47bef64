import {
  deriveId,
  MAX_ALERT_LENGTH,
  MAX_NAME_LENGTH,
  type AccountData,
  type Capture,
  type Draft,
} from '@safi/core/records';

import type { Alert, AlertContext, RejectionReason } from '../alerts/alert';
import { parseAlert } from '../alerts/parseAlert';

export type CaptureRejection = Exclude<RejectionReason, 'unparseable'> | 'empty' | 'tooLong';
export type CaptureResult = { isKept: true; capture: Draft<Capture> } | { isKept: false; reason: CaptureRejection };

export function buildAlertContext(data: AccountData, bankPatterns: AlertContext['bankPatterns']): AlertContext {
  return {
    country: data.profile.country,
    timeZone: data.ledger.timeZone,
    bankPatterns,
    walletSenders: data.wallets.flatMap(({ senderPatterns }) => senderPatterns),
  };
}

export function deriveCaptureId({ channel, sender, text, receivedAt }: Alert): string {
  return deriveId(channel, sender.trim(), text.trim(), receivedAt);
}

/** Returns a pending capture, a failed one for a financial text that cannot be read, or the reason to keep nothing. */
export function createCapture(alert: Alert, context: AlertContext): CaptureResult {
  const { channel, receivedAt } = alert;
  const text = alert.text.trim();
  if (text === '') return { isKept: false, reason: 'empty' };
  if (text.length > MAX_ALERT_LENGTH) return { isKept: false, reason: 'tooLong' };

  const sender = alert.sender.trim().slice(0, MAX_NAME_LENGTH);
  const result = parseAlert({ text, sender, channel, receivedAt }, context);
  if (!result.isTransaction && result.reason !== 'unparseable') return { isKept: false, reason: result.reason };

  const id = deriveCaptureId(alert);
  const fields = { id, channel, rawText: text, sender, receivedAt, countsTowardQuota: false };
  return {
    isKept: true,
    capture: result.isTransaction
      ? { ...fields, state: 'pending', parsed: result.parsed, confidence: result.confidence }
      : { ...fields, state: 'failed', confidence: 0 },
  };
}
