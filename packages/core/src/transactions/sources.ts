import type { Draft, Transaction } from '@safi/core/records';

/** True when a bank text or notification created the transaction or was matched to it. */
export function isCaptured({ source, matchedCaptureIds = [] }: Draft<Transaction>): boolean {
  return source === 'sms' || source === 'notification' || source === 'share' || matchedCaptureIds.length > 0;
}

export function countSourceCaptures({ captureId, matchedCaptureIds = [] }: Draft<Transaction>): number {
  return matchedCaptureIds.length + (captureId === undefined ? 0 : 1);
}
