import { COLLECTIONS, type CollectionName } from '@safi/core/records';
import { z } from 'zod';

import type { JsonSchema } from '../../scripts/rules/generateScalarCheck';

/** One match for each `regex()` of the record schemas. */
const PATTERN_SAMPLES = ['2027-01-15', '2027-01', '08:30', 'EG', 'EGP', '1234'];

export type Fields = Record<string, unknown>;

function buildLargestString({ pattern, maxLength = 0 }: JsonSchema) {
  if (pattern === undefined) return 'ص'.repeat(maxLength);
  const sample = PATTERN_SAMPLES.find((candidate) => new RegExp(pattern).test(candidate));
  if (sample === undefined) throw new Error(`PATTERN_SAMPLES has no match for ${pattern}`);
  return sample;
}

function buildLargestValue(schema: JsonSchema, itemCount?: number): unknown {
  if (schema.const !== undefined || schema.enum) return schema.const ?? schema.enum?.at(-1);
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([field, value]) => [
          field,
          buildLargestValue(value as JsonSchema, itemCount),
        ]),
      );
    case 'array':
      return Array.from({ length: Math.max(schema.minItems ?? 0, itemCount ?? schema.maxItems ?? 0) }, () =>
        buildLargestValue(schema.items as JsonSchema, itemCount),
      );
    case 'string':
      return buildLargestString(schema);
    case 'boolean':
      return false;
    default:
      return schema.maximum ?? 1;
  }
}

/**
 * Returns a record with every optional field and the longest strings and lists: the costliest one to validate.
 * `itemCount` shortens every list, but not below its minimum.
 */
export function buildLargestRecord(collection: CollectionName, itemCount?: number): Fields {
  return buildLargestValue(z.toJSONSchema(COLLECTIONS[collection].schema) as JsonSchema, itemCount) as Fields;
}
