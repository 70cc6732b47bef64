import { memoizeByText } from '@safi/core/primitives';
import { z } from 'zod';

import { COLLECTIONS, type CollectionName, type StoredRecord } from '../collections';
import type { SyncedRecord } from '../schemas/fields';
import { FIRST_SCHEMA_VERSION, getSchemaVersion } from './schemaVersion';
import { VERSION_1_FIELDS, VERSION_1_SYNC_FIELDS } from './version1Fields';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Fields = Record<string, unknown>;
/** Dotted paths such as `link.id`. The items of a list share the path of the list. */
type FieldPaths = ReadonlySet<string>;

function listFieldPaths({ items, properties = {} }: JsonSchema, prefix = ''): string[] {
  if (items) return listFieldPaths(items as JsonSchema, prefix);
  return Object.entries(properties).flatMap(([field, schema]) => [
    prefix + field,
    ...listFieldPaths(schema as JsonSchema, `${prefix}${field}.`),
  ]);
}

const getCurrentPaths = memoizeByText(
  (collection) => new Set(listFieldPaths(z.toJSONSchema(COLLECTIONS[collection as CollectionName].schema))),
);

const getVersion1Paths = memoizeByText(
  (collection) =>
    new Set([VERSION_1_SYNC_FIELDS, VERSION_1_FIELDS[collection as CollectionName]].join(' ').split(/\s+/)),
);

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function containsValue(candidate: unknown, value: unknown): boolean {
  if (!isObject(candidate) || !isObject(value)) return candidate === value;
  return Object.keys(value).every((field) => containsValue(candidate[field], value[field]));
}

export function hasSameValue(first: unknown, second: unknown): boolean {
  return containsValue(first, second) && containsValue(second, first);
}

/** Compares two versions of a record without the fields that say who wrote them and when. */
export function hasSameContent(first: object, second: object): boolean {
  const writerFields = {
    createdBy: undefined,
    updatedAt: undefined,
    deviceId: undefined,
    schemaVersion: undefined,
    fieldEdits: undefined,
    originDeviceId: undefined,
  };
  return hasSameValue({ ...first, ...writerFields }, { ...second, ...writerFields });
}

/** An unchanged item is found by its values, and an edited one by its index if the list kept its length. */
function findBaseItem(items: readonly unknown[], baseItems: readonly unknown[], index: number): unknown {
  const sameIndexItem = items.length === baseItems.length ? baseItems[index] : undefined;
  return [sameIndexItem, ...baseItems].find((candidate) => containsValue(candidate, items[index])) ?? sameIndexItem;
}

function addUnknownFields(value: unknown, base: unknown, knownPaths: FieldPaths, prefix = ''): unknown {
  if (Array.isArray(value) && Array.isArray(base)) {
    return value.map((item, index) => addUnknownFields(item, findBaseItem(value, base, index), knownPaths, prefix));
  }
  if (!isObject(value) || !isObject(base)) return value;
  const entries = Object.keys(base).map((field) => [
    field,
    knownPaths.has(prefix + field)
      ? addUnknownFields(value[field], base[field], knownPaths, `${prefix}${field}.`)
      : (value[field] ?? base[field]),
  ]);
  return { ...value, ...Object.fromEntries(entries.filter(([, fieldValue]) => fieldValue !== undefined)) };
}

/**
 * Returns `written` with the fields of `base`, at any depth, that an app of `writerVersion` does not know.
 * A known field that `written` lacks was removed on purpose, and stays removed.
 */
export function overlayRecord(written: StoredRecord, base: SyncedRecord, writerVersion: number): StoredRecord {
  if (getSchemaVersion(base) <= writerVersion) return written;
  const { collection, record } = written;
  const knownPaths =
    writerVersion === FIRST_SCHEMA_VERSION ? getVersion1Paths(collection) : getCurrentPaths(collection);
  const fields = addUnknownFields(record, base, knownPaths) as SyncedRecord;
  const schemaVersion = Math.max(getSchemaVersion(record), getSchemaVersion(base));
  return { collection, record: { ...fields, schemaVersion } } as StoredRecord;
}
