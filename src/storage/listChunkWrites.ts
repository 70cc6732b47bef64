import { splitByLength, type Chunk } from './chunks';

/**
 * Returns the chunks to write so that `storedChunks` hold exactly `items`, which are compared by identity.
 * An unchanged item never leaves its chunk, so a kill between two writes can lose or double only changed items.
 */
export function listChunkWrites<Item>(
  storedChunks: readonly Chunk<Item>[],
  items: readonly Item[],
  createKey: () => string,
): Chunk<Item>[] {
  const unstoredItems = new Set(items);
  const changedChunks = new Set<Chunk<Item>>();
  let smallestChunk: Chunk<Item> | undefined;

  for (const storedChunk of storedChunks) {
    const chunk = { key: storedChunk.key, items: storedChunk.items.filter((item) => unstoredItems.has(item)) };
    for (const item of chunk.items) unstoredItems.delete(item);
    if (chunk.items.length < storedChunk.items.length) changedChunks.add(chunk);
    if (!smallestChunk || chunk.items.length < smallestChunk.items.length) smallestChunk = chunk;
  }
  if (unstoredItems.size === 0) return [...changedChunks];

  const targetChunk = smallestChunk ?? { key: createKey(), items: [] };
  const [targetItems = [], ...overflowLists] = splitByLength([...targetChunk.items, ...unstoredItems]);
  if (targetItems.length > targetChunk.items.length) {
    targetChunk.items = targetItems;
    changedChunks.add(targetChunk);
  }
  return [...changedChunks, ...overflowLists.map((overflowItems) => ({ key: createKey(), items: overflowItems }))];
}
