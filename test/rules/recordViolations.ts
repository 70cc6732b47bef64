import { COLLECTIONS, type CollectionName } from '@safi/core/records';

import type { JsonSchema } from '../../scripts/rules/generateScalarCheck';
import { MAX_CHECKED_ITEM_COUNT, selectCheckedSchema } from '../../scripts/rules/selectCheckedSchema';
import type { Fields } from './largestRecord';

/** A copy of a valid value that violates one constraint. */
interface Violation {
  description: string;
  value: unknown;
}

function listStringViolations({ pattern, enum: options, minLength, maxLength }: JsonSchema): Violation[] {
  const violations = [];
  if (pattern || options) violations.push({ description: 'is malformed', value: '/' });
  if (minLength) violations.push({ description: 'is too short', value: 'a'.repeat(minLength - 1) });
  if (maxLength) violations.push({ description: 'is too long', value: '💳'.repeat(maxLength + 1) });
  return violations;
}

function listNumberViolations({ minimum = NaN, maximum = NaN, exclusiveMinimum, exclusiveMaximum }: JsonSchema) {
  // An unbounded integer has the safe-integer range, which the rules do not check.
  return [
    { description: 'is too small', value: Number(exclusiveMinimum ?? minimum - 1) },
    { description: 'is too large', value: Number(exclusiveMaximum ?? maximum + 1) },
  ].filter(({ value }) => Number.isSafeInteger(value));
}

function listArrayViolations({ items, minItems }: JsonSchema, longestList: unknown[]): Violation[] {
  const itemViolations = longestList.slice(0, items ? MAX_CHECKED_ITEM_COUNT : 0).flatMap((item, index) =>
    listViolations(items as JsonSchema, item).map(({ description, value }) => ({
      description: `${index} ${description}`,
      value: longestList.map((validItem, itemIndex) => (itemIndex === index ? value : validItem)),
    })),
  );
  return [
    { description: 'has too many items', value: [...longestList, longestList[0]] },
    ...(minItems ? [{ description: 'has too few items', value: longestList.slice(0, minItems - 1) }] : []),
    ...itemViolations,
  ];
}

function listObjectViolations({ properties = {} }: JsonSchema, fields: Fields): Violation[] {
  const fieldViolations = Object.entries(properties).flatMap(([field, schema]) =>
    listViolations(schema as JsonSchema, fields[field]).map(({ description, value }) => ({
      description: `${field} ${description}`,
      value: { ...fields, [field]: value },
    })),
  );
  return [{ description: 'has an unknown field', value: { ...fields, unknownField: true } }, ...fieldViolations];
}

function listViolations(schema: JsonSchema, validValue: unknown): Violation[] {
  const typeViolation = { description: 'has another type', value: schema.type === 'string' ? true : 'text' };
  switch (schema.type) {
    case 'object':
      return [typeViolation, ...listObjectViolations(schema, validValue as Fields)];
    case 'array':
      return [typeViolation, ...listArrayViolations(schema, validValue as unknown[])];
    case 'string':
      return [typeViolation, ...listStringViolations(schema)];
    case 'boolean':
      return [typeViolation];
    default:
      return [typeViolation, ...listNumberViolations(schema)];
  }
}

/** Returns one invalid copy of `largestRecord` for each type, bound and pattern that the rules of `collection` check. */
export function listRecordViolations(collection: CollectionName, largestRecord: Fields): Violation[] {
  return listObjectViolations(selectCheckedSchema(COLLECTIONS[collection].schema), largestRecord);
}
