import type { CollectionName, RecordOf } from '../collections';

export interface Migration<Value> {
  /** Applies to a record whose `schemaVersion` is lower. */
  version: number;
  /** Must be idempotent: a record keeps its `schemaVersion` until its next edit. */
  migrate: (record: Value) => Value;
}

/** In order of `version`. A new optional field needs no migration. */
export const MIGRATIONS: { readonly [Name in CollectionName]?: readonly Migration<RecordOf<Name>>[] } = {};
