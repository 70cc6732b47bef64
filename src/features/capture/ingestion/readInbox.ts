import type { Instant } from '@safi/core/calendar';
import { ALERTS_PER_COMMIT, type Alert } from '@safi/core/capture';
import { splitIntoChunks } from '@safi/core/primitives';

import { createErrorReporter } from '@/diagnostics';
import type { SmsInbox } from '@/services/bankCapture';
import { decodeEntry, listAlerts } from './decodeEntry';

interface ReadInboxOptions {
  since: Instant;
  /** `ratio` is the scanned part of the inbox, from 0 to 1. */
  onPage: (alerts: Alert[], ratio: number) => Promise<void> | void;
  signal?: AbortSignal;
}

async function readPages(readPage: SmsInbox['readPage'], { since, onPage, signal }: ReadInboxOptions): Promise<void> {
  let afterId = 0;
  let scannedCount = 0;
  while (!signal?.aborted) {
    const page = await readPage(since, afterId, ALERTS_PER_COMMIT);
    const isLastPage = page.remainingCount === 0;
    afterId = page.lastId;
    scannedCount += page.scannedCount;
    const alerts = page.entries.flatMap((content) => decodeEntry(content) ?? []).flatMap(listAlerts);
    await onPage(alerts, isLastPage ? 1 : scannedCount / (scannedCount + page.remainingCount));
    if (isLastPage) return;
  }
}

/** Passes the RCS messages and texts that the native filter admits to `onPage`, until they end or `signal` aborts. */
export async function readInbox(sms: SmsInbox, options: ReadInboxOptions): Promise<void> {
  const rcsAlerts: Alert[] = [];
  // The storage of RCS is undocumented, so a phone that refuses the query must still have its texts read.
  await readPages(sms.readRcsPage, { ...options, onPage: (alerts) => void rcsAlerts.push(...alerts) }).catch(
    createErrorReporter('readRcsPage'),
  );
  for (const alerts of splitIntoChunks(rcsAlerts, ALERTS_PER_COMMIT)) await options.onPage(alerts, 0);
  await readPages(sms.readPage, options);
}
