import { SCHEMA_VERSION } from '@safi/core/records';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { readJson } from './chunks';

export const METADATA_KEY = 'metadata';

const syncPositionSchema = z.object({ syncedAt: z.number(), id: z.string() });

const pullCursorSchema = z.object({
  /** Every document up to this position is stored. The next pull starts after it. */
  settled: syncPositionSchema,
  /** The last document read, and the device time at which it was first read. */
  newest: syncPositionSchema,
  newestReadAt: z.number(),
  /** Absent in a cursor of version 1, which stripped fields from the documents before it. */
  schemaVersion: z.number().optional(),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

const accountMetadataSchema = z.object({
  activeLedgerId: z.string().optional(),
  hasCompletedFirstPull: z.boolean(),
  cursorsByPath: z.record(z.string(), pullCursorSchema),
  /** The unreadable values that a full sync has made up for. */
  recoveredKeys: z.array(z.string()).readonly(),
  /** Absent from version 1 until the first complete pull after the upgrade. */
  schemaVersion: z.number().optional(),
});
export type AccountMetadata = z.infer<typeof accountMetadataSchema>;

const INITIAL_METADATA: AccountMetadata = {
  hasCompletedFirstPull: false,
  cursorsByPath: {},
  recoveredKeys: [],
  schemaVersion: SCHEMA_VERSION,
};

/** Metadata holds no record, so a missing or unreadable value costs one full pull and may be replaced. */
export async function readMetadata(accountStorage: KeyValueStorage): Promise<AccountMetadata> {
  return accountMetadataSchema.safeParse(await readJson(accountStorage, METADATA_KEY)).data ?? INITIAL_METADATA;
}
