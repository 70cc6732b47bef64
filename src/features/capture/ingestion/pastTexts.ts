import type { Instant } from '@safi/core/calendar';
import {
  createCapture,
  planWalletDecisions,
  type Alert,
  type AlertContext,
  type WalletDecision,
} from '@safi/core/capture';
import { splitIntoChunks } from '@safi/core/primitives';
import type { Capture, Draft } from '@safi/core/records';

import type { SmsInbox } from '@/services/bankCapture';
import { ALERTS_PER_COMMIT, ingestAlerts, type IngestContext } from './ingestAlerts';
import { readInbox } from './readInbox';

export interface PastTextsProgress {
  ratio: number;
  /** The bank texts found or saved so far. */
  textCount: number;
}

interface FindOptions {
  since: Instant;
  alertContext: AlertContext;
  onProgress?: (progress: PastTextsProgress) => void;
  signal?: AbortSignal;
}

interface SaveOptions extends Pick<FindOptions, 'onProgress'> {
  captures: readonly Draft<Capture>[];
  decisions: readonly WalletDecision[];
}

/** Returns the bank texts in the phone's inbox, oldest first. Stores nothing. */
export async function findPastTexts(sms: SmsInbox, options: FindOptions): Promise<Draft<Capture>[]> {
  const { since, alertContext, onProgress, signal } = options;
  const captures: Draft<Capture>[] = [];

  function collectCaptures(alerts: Alert[], ratio: number): void {
    for (const alert of alerts) {
      const result = createCapture(alert, alertContext);
      if (result.isKept) captures.push(result.capture);
    }
    onProgress?.({ ratio, textCount: captures.length });
  }

  await readInbox(sms, { since, signal, onPage: collectCaptures });
  return captures.sort((first, second) => first.receivedAt - second.receivedAt);
}

function toAlert({ rawText, sender, channel, receivedAt }: Draft<Capture>): Alert {
  return { text: rawText, sender, channel, receivedAt };
}

/** Saves the wallets first, so that each text is routed to its own. After a failure, a second call completes it. */
export async function savePastTexts(context: IngestContext, options: SaveOptions): Promise<void> {
  const { captures, decisions, onProgress } = options;
  await context.store.commitPersonalChanges((data) => planWalletDecisions(data, decisions));
  let textCount = 0;
  for (const alerts of splitIntoChunks(captures.map(toAlert), ALERTS_PER_COMMIT)) {
    await ingestAlerts(context, alerts, 'history');
    textCount += alerts.length;
    onProgress?.({ ratio: textCount / captures.length, textCount });
  }
}
