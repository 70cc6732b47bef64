import { DAY_MS, MINUTE_MS, type Instant } from '@safi/core/calendar';
import type { Alert } from '@safi/core/capture';

import { reportError } from '@/diagnostics';
import { nativeMessageSchema, type NativeMessage } from '@/services/bankCapture';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
/** An SMS centre keeps a message for a phone that is switched off for about this long. */
const MAX_DELIVERY_DELAY_MS = 7 * DAY_MS;

/** Prefers `sentAt`, which is equal in the queue and in the SMS inbox, so that both derive one capture id. */
function selectInstant({ sentAt = 0, receivedAt }: NativeMessage): Instant {
  const delayMs = receivedAt - sentAt;
  return delayMs >= -MAX_CLOCK_SKEW_MS && delayMs <= MAX_DELIVERY_DELAY_MS ? sentAt : receivedAt;
}

/** Returns the alert of an entry, an empty list for a test, and undefined when `content` is unreadable. */
export function decodeEntry(content: string): Alert[] | undefined {
  try {
    const message = nativeMessageSchema.parse(JSON.parse(content));
    const { channel, sender, text } = message;
    return channel === 'test' ? [] : [{ channel, sender, text, receivedAt: selectInstant(message) }];
  } catch (error) {
    reportError('decodeQueueEntry', error);
    return undefined;
  }
}
