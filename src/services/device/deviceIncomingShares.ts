import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';

import type { IncomingShares, SharedItem } from '../incomingShares';
import { SHARED_DIRECTORY_NAME } from './deviceFiles';

// The share type cannot identify a file: Android reports a CSV file as `text`.
const FILE_URI = /^(content|file):\/\//;

/** Copies a file, because `clearSharedPayloads` deletes the library's copy. */
async function readSharedItem({ value, contentUri, originalName }: ResolvedSharePayload): Promise<SharedItem> {
  if (!contentUri || !FILE_URI.test(value)) return { kind: 'text', text: value };
  const source = new File(contentUri);
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
  await source.copy(copy);
  return { kind: 'file', file: { uri: copy.uri, name: originalName ?? source.name, sizeBytes: copy.size } };
}

export const deviceIncomingShares: IncomingShares = {
  readItems: async () => {
    const values = getSharedPayloads().map(({ value }) => value);
    // Resolving a shared web link would request it.
    if (!values.some((value) => FILE_URI.test(value))) return values.map((text) => ({ kind: 'text', text }));
    return Promise.all((await getResolvedSharedPayloadsAsync()).map(readSharedItem));
  },
  clearItems: clearSharedPayloads,
};
