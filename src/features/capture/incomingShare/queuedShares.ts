import { MAX_PASTE_LENGTH } from '@safi/core/capture';
import { z } from 'zod';

import { reportError } from '@/diagnostics';
import { defineLocalValue } from '@/preferences/localValue';
import type { DeviceServices } from '@/services/deviceServices';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { NEXT_USER_ID } from '@/session/nextUserId';

const queuedShareSchema = z.object({
  id: z.string(),
  receivedAt: z.int(),
  item: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('text'), text: z.string() }),
    z.object({
      kind: z.literal('file'),
      file: z.object({ uri: z.string(), name: z.string(), sizeBytes: z.number() }),
    }),
    z.object({ kind: z.literal('oversizedText') }),
    z.object({ kind: z.literal('unreadable') }),
  ]),
});
export type QueuedShare = z.infer<typeof queuedShareSchema>;

/** The shares that wait for a signed-in, unlocked app, oldest first. Stored under `NEXT_USER_ID`. */
export const queuedShares = defineLocalValue('queuedShares', z.array(queuedShareSchema), []);

type ShareServices = Pick<DeviceServices, 'incomingShares' | 'storage' | 'clock' | 'idGenerator'>;

async function readItems({ incomingShares }: ShareServices): Promise<QueuedShare['item'][]> {
  try {
    const items = await incomingShares.readItems();
    return items.map((item) =>
      item.kind === 'text' && item.text.length > MAX_PASTE_LENGTH ? { kind: 'oversizedText' } : item,
    );
  } catch (error) {
    reportError('readIncomingShares', error);
    return [{ kind: 'unreadable' }];
  }
}

function enqueueItems({ storage, clock, idGenerator }: ShareServices, items: QueuedShare['item'][]): Promise<void> {
  const shares = items.map((item) => ({ id: idGenerator.createId(), receivedAt: clock.getNow(), item }));
  return queuedShares.updateValue(storage, NEXT_USER_ID, (earlierShares) => [...earlierShares, ...shares]);
}

/** Delivers `text` to the Review Inbox, as if another app had shared it. */
export function enqueueSharedText(services: ShareServices, text: string): Promise<void> {
  return enqueueItems(services, [{ kind: 'text', text }]);
}

/** Moves the system's share into storage. The system's copy is cleared only after the write. */
export async function enqueueIncomingShares(services: ShareServices): Promise<void> {
  const items = await readItems(services);
  if (items.length === 0) return;
  await enqueueItems(services, items);
  services.incomingShares.clearItems();
}

export function releaseShare(storage: KeyValueStorage, shareId: string): Promise<void> {
  return queuedShares.updateValue(storage, NEXT_USER_ID, (shares) => shares.filter(({ id }) => id !== shareId));
}
