import type { Capture, Draft } from '@safi/core/records';

import { isTrustedCapture, type TrustData } from './isTrustedCapture';

/** Returns `capture` with a current `isSenderUnconfirmed`, and the same object when that needs no change. */
export function markSenderTrust(data: TrustData, capture: Draft<Capture>): Draft<Capture> {
  if (capture.deleted) return capture;
  const isSenderUnconfirmed = isTrustedCapture(data, capture) ? undefined : true;
  return isSenderUnconfirmed === capture.isSenderUnconfirmed ? capture : { ...capture, isSenderUnconfirmed };
}
