import { DAY_MS } from '@safi/core/calendar';
import { z } from 'zod';

import { defineLocalValue } from '@/preferences/localValue';
import type { SmsInbox } from '@/services/bankCapture';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { captureChoices } from './captureChoices';
import { ingestAlerts, type IngestContext } from './ingestAlerts';
import { readInbox } from './readInbox';

/** Android 17 can hide a message from the inbox for hours after it arrives. */
const SCAN_OVERLAP_MS = DAY_MS;

const lastScanInstant = defineLocalValue('lastSmsScanAt', z.int(), 0);

/** Ingests the texts that the receiver missed, as it does after a force stop. Reads none from before the consent. */
export async function scanRecentTexts(context: IngestContext, sms: SmsInbox, storage: KeyValueStorage): Promise<void> {
  const { store, clock } = context;
  const { smsEnabledAt } = await captureChoices.readValue(storage, store.userId);
  if (smsEnabledAt === undefined || (await sms.getPermission()) !== 'granted') return;

  const startedAt = clock.getNow();
  // Consent that was given with the clock ahead would block every scan until that time.
  if (smsEnabledAt > startedAt) {
    await captureChoices.updateValue(storage, store.userId, (choices) => ({ ...choices, smsEnabledAt: startedAt }));
    return;
  }

  const storedScanAt = await lastScanInstant.readValue(storage, store.userId);
  // After the clock is set back, the time of the last scan is unknown.
  const lastScanAt = storedScanAt > startedAt ? 0 : storedScanAt;
  await readInbox(sms, {
    since: Math.max(smsEnabledAt, lastScanAt - SCAN_OVERLAP_MS),
    onPage: (alerts) => ingestAlerts(context, alerts, 'history'),
  });
  if (!store.isClosed()) await lastScanInstant.updateValue(storage, store.userId, () => startedAt);
}
