import { DAY_MS, MINUTE_MS, type Instant } from '@safi/core/calendar';
import { buildApplePayAlert, type Alert } from '@safi/core/capture';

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

/** Returns undefined when `content` is unreadable. */
export function decodeEntry(content: string): NativeMessage | undefined {
  try {
    return nativeMessageSchema.parse(JSON.parse(content));
  } catch (error) {
    reportError('decodeQueueEntry', error);
    return undefined;
  }
}

/** Returns the alert of `message`, or an empty list for a test or an empty run. */
export function listAlerts(message: NativeMessage): Alert[] {
  const { channel, sender, text, amount = '', sentAt } = message;
  if (channel === 'test' || channel === 'emptyRun') return [];

  const receivedAt = selectInstant(message);
  const alert =
    channel === 'applePay'
      ? buildApplePayAlert({ card: sender, merchant: text, amount, receivedAt })
      : { channel, sender, text, receivedAt };
  const deliveredAt = message.receivedAt - receivedAt > MAX_CLOCK_SKEW_MS ? message.receivedAt : undefined;
  return [{ ...alert, deliveredAt, isFromAutomation: sentAt === undefined }];
}
