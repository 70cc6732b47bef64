import type { Instant } from '@safi/core/calendar';
import { ALERTS_PER_COMMIT, type Alert } from '@safi/core/capture';

import type { SmsInbox } from '@/services/bankCapture';
import { decodeEntry } from './decodeEntry';

interface ReadInboxOptions {
  since: Instant;
  /** `ratio` is the scanned part of the inbox, from 0 to 1. */
  onPage: (alerts: Alert[], ratio: number) => Promise<void> | void;
  signal?: AbortSignal;
}

/** Passes the messages that the native filter admits to `onPage`, until the inbox ends or `signal` aborts. */
export async function readInbox(sms: SmsInbox, { since, onPage, signal }: ReadInboxOptions): Promise<void> {
  let afterId = 0;
  let scannedCount = 0;
  while (!signal?.aborted) {
    const page = await sms.readPage(since, afterId, ALERTS_PER_COMMIT);
    const isLastPage = page.remainingCount === 0;
    afterId = page.lastId;
    scannedCount += page.scannedCount;
    const alerts = page.entries.flatMap((content) => decodeEntry(content) ?? []);
    await onPage(alerts, isLastPage ? 1 : scannedCount / (scannedCount + page.remainingCount));
    if (isLastPage) return;
  }
}
