import type { Instant } from '@safi/core/calendar';
import { listPastCaptures, type Alert, type AlertContext } from '@safi/core/capture';
import type { Capture, Draft } from '@safi/core/records';

import type { SmsInbox } from '@/services/bankCapture';
import { readInbox } from './readInbox';

export interface PastTextsProgress {
  ratio: number;
  /** The bank texts found so far. */
  textCount: number;
}

export interface FindOptions {
  since: Instant;
  alertContext: AlertContext;
  onProgress?: (progress: PastTextsProgress) => void;
  signal?: AbortSignal;
}

/** Returns the bank texts in the phone's inbox, oldest first. Stores nothing. */
export async function findPastTexts(sms: SmsInbox, options: FindOptions): Promise<Draft<Capture>[]> {
  const { since, alertContext, onProgress, signal } = options;
  const captures: Draft<Capture>[] = [];

  function collectCaptures(alerts: Alert[], ratio: number): void {
    captures.push(...listPastCaptures(alerts, alertContext));
    onProgress?.({ ratio, textCount: captures.length });
  }

  await readInbox(sms, { since, signal, onPage: collectCaptures });
  return captures.sort((first, second) => first.receivedAt - second.receivedAt);
}
