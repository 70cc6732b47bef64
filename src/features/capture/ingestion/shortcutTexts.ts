import { ALERTS_PER_COMMIT, createCapture } from '@safi/core/capture';
import { splitIntoChunks } from '@safi/core/primitives';
import type { Capture, Draft } from '@safi/core/records';

import { getPastTextQueueId, type CaptureQueue } from '@/services/bankCapture';
import { readEntries } from './drainQueue';
import type { FindOptions } from './pastTexts';

/** Returns the bank texts that the iPhone shortcut saved, oldest first. Deletes other texts and repeats from its queue. */
export async function findShortcutTexts(
  queue: CaptureQueue,
  accountId: string,
  { alertContext, onProgress, signal }: Omit<FindOptions, 'since'>,
): Promise<Draft<Capture>[]> {
  const queueId = getPastTextQueueId(accountId);
  const chunks = splitIntoChunks(await queue.listEntryIds(queueId), ALERTS_PER_COMMIT);
  const capturesById = new Map<string, Draft<Capture>>();
  for (const [index, entryIds] of chunks.entries()) {
    if (signal?.aborted) break;
    const rejectedIds: string[] = [];
    for (const { id, message } of await readEntries(queue, queueId, entryIds)) {
      const receivedAt = message.sentAt ?? message.receivedAt;
      const result = createCapture({ channel: 'sms', sender: '', text: message.text, receivedAt }, alertContext);
      if (result.isKept && !capturesById.has(result.capture.id)) capturesById.set(result.capture.id, result.capture);
      else rejectedIds.push(id);
    }
    await queue.deleteEntries(queueId, rejectedIds);
    onProgress?.({ ratio: (index + 1) / chunks.length, textCount: capturesById.size });
  }
  return [...capturesById.values()].sort((first, second) => first.receivedAt - second.receivedAt);
}
