import { reportError } from '@/diagnostics';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** In UTF-16 code units, each at most 3 bytes of UTF-8, so a value stays under 256 KB in any script. */
const MAX_CHUNK_LENGTH = 64_000;

/** One stored value: a JSON array. */
export interface Chunk<Item> {
  key: string;
  items: readonly Item[];
}

interface ReadChunksResult<Item> {
  chunks: Chunk<Item>[];
  unreadableKeys: string[];
}

/** Splits `items`, in order, into lists that each fit one stored value. */
export function splitByLength<Item>(items: readonly Item[]): Item[][] {
  const lists: Item[][] = [];
  let currentList: Item[] = [];
  let freeLength = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length + ','.length;
    if (itemLength > freeLength) {
      currentList = [];
      lists.push(currentList);
      freeLength = MAX_CHUNK_LENGTH;
    }
    currentList.push(item);
    freeLength -= itemLength;
  }
  return lists;
}

/** Removes the value when `items` is empty. */
export function writeChunk(storage: KeyValueStorage, { key, items }: Chunk<unknown>): Promise<void> {
  return items.length === 0 ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(items));
}

/** Returns undefined for a value that is missing, cannot be read or is not JSON. */
export async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  try {
    const json = await storage.getItem(key);
    return json === null ? undefined : JSON.parse(json);
  } catch (error) {
    reportError('readStoredJson', error);
    return undefined;
  }
}

/** `isItem` is a quick check of the shape. Every record passed its schema before it was stored. */
export async function readChunks<Item>(
  storage: KeyValueStorage,
  keys: readonly string[],
  isItem: (value: unknown) => value is Item,
): Promise<ReadChunksResult<Item>> {
  const values = await Promise.all(keys.map((key) => readJson(storage, key)));
  const result: ReadChunksResult<Item> = { chunks: [], unreadableKeys: [] };
  keys.forEach((key, index) => {
    const items = values[index];
    if (Array.isArray(items) && items.every(isItem)) result.chunks.push({ key, items });
    else result.unreadableKeys.push(key);
  });
  return result;
}
