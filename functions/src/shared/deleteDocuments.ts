import type { Database, FilterField } from './database';

/** Deletes each document of `collectionPath` whose `field` equals `value`. */
export async function deleteDocuments(
  database: Database,
  collectionPath: string,
  field: FilterField,
  value: string,
): Promise<void> {
  const documents = await database.listDocuments(collectionPath, { field, operator: '==', value });
  for (const { id } of documents) await database.deleteRecursively(`${collectionPath}/${id}`);
}
