import { idSchema } from '@safi/core/records';

import type { IdGenerator } from '@/services/idGenerator';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const DEVICE_ID_KEY = 'deviceId';

/** Returns the id of this installation, which all its accounts share. The first call creates it. */
export async function loadDeviceId(storage: KeyValueStorage, idGenerator: IdGenerator): Promise<string> {
  // Every record holds this id, so an invalid one would fail every commit.
  const storedId = idSchema.safeParse(await storage.getItem(DEVICE_ID_KEY)).data;
  if (storedId) return storedId;
  const deviceId = idGenerator.createId();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
