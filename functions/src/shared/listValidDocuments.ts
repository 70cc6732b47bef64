import type { z } from 'zod';

import type { Database, DocumentFilter } from './database';

/** Skips a document that `schema` refuses, so that one bad document does not fail every request. */
export async function listValidDocuments<Value>(
  database: Database,
  schema: z.ZodType<Value>,
  collectionPath: string,
  filter?: DocumentFilter,
): Promise<Value[]> {
  const documents = await database.listDocuments(collectionPath, filter);
  return documents.flatMap(({ id, data }) => {
    const result = schema.safeParse({ id, ...data });
    return result.success ? [result.data] : [];
  });
}
