import { sumBy } from '@safi/core/primitives';
import { z } from 'zod';

import type { JsonSchema } from './generateScalarCheck';

/** Rules have no loops, and ten maps would exceed the limit. The app validates every item that it pulls. */
export const MAX_CHECKED_ITEM_COUNT = 2;
/** What Firestore's 1,000 expressions allow after the ownership, role and Pro checks. */
const MAX_CHECKED_VALUE_COUNT = 58;

function countCheckedValues({ items, properties = {} }: JsonSchema): number {
  if (items) return 1 + MAX_CHECKED_ITEM_COUNT * countCheckedValues(items as JsonSchema);
  return 1 + sumBy(Object.values(properties) as JsonSchema[], countCheckedValues);
}

/** Keeps the length of a list and the field names of a map. */
function omitNestedChecks({ items, properties, ...schema }: JsonSchema): JsonSchema {
  return properties ? { ...schema, propertyNames: { enum: Object.keys(properties) } } : schema;
}

/**
 * Returns the part of `recordSchema` that the rules check: every top-level field, and as many maps and lists in full
 * as the limit allows. Maps lose their nested checks before lists, which hold amounts, and larger ones first.
 */
export function selectCheckedSchema(recordSchema: z.ZodObject): JsonSchema {
  const schema = z.toJSONSchema(recordSchema) as JsonSchema;
  const properties = schema.properties as Record<string, JsonSchema>;
  const omissionOrder = Object.entries(properties).sort(
    ([, first], [, second]) =>
      Number('items' in first) - Number('items' in second) || countCheckedValues(second) - countCheckedValues(first),
  );
  for (const [field, fieldSchema] of omissionOrder) {
    if (countCheckedValues(schema) > MAX_CHECKED_VALUE_COUNT) properties[field] = omitNestedChecks(fieldSchema);
  }
  return schema;
}
