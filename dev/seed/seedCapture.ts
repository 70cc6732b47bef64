import type { Instant } from '@safi/core/calendar';
import { createCapture } from '@safi/core/capture';
import type { RecordChange } from '@safi/core/records';

import { SEED_TIME_ZONE } from './seedContext';

/** Reads `text` with the app's parser and returns its capture, not yet posted. */
export function planSeedCapture(sender: string, text: string, receivedAt: Instant, walletId?: string): RecordChange {
  const result = createCapture(
    { text, sender, channel: 'sms', receivedAt },
    { country: 'EG', timeZone: SEED_TIME_ZONE },
  );
  if (!result.isKept) throw new Error(`sample text "${text}" was rejected with reason "${result.reason}"`);
  return { collection: 'captures', record: { ...result.capture, walletId } };
}
