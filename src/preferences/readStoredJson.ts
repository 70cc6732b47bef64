import { reportError } from '@/diagnostics';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Returns undefined when `key` is absent or its value is not JSON. Rejects when `storage` fails. */
export async function readStoredJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const json = await storage.getItem(key);
  if (json === null) return undefined;
  try {
    return JSON.parse(json);
  } catch (error) {
    reportError('parseStoredJson', error);
    return undefined;
  }
}
