// Firestore evaluates at most 1,000 expressions for one write, and counts every operator, name and literal.
// Each check therefore takes its cheapest form. test/rules writes the largest record of every collection.

import type { z } from 'zod';

import {
  findValidDefault,
  generateMatch,
  generateScalarCheck,
  getStringPattern,
  type JsonSchema,
} from './generateScalarCheck';
import { MAX_CHECKED_ITEM_COUNT, selectCheckedSchema } from './selectCheckedSchema';

/** A rules expression, with the source of the functions that it calls. */
interface Condition {
  expression: string;
  functions?: string[];
}

const UNIT_SEPARATOR = '\u001f';

function toPascalCase(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Joins a list of strings, so that one pattern checks every item. Returns undefined for other items. */
function generateJoinedItemsCheck(itemSchema: JsonSchema): string | undefined {
  // The check is exact when no item can contain the terminator. Ids, codes and dates contain no slash.
  const terminator = itemSchema.pattern === undefined ? UNIT_SEPARATOR : '/';
  const itemPattern = getStringPattern(itemSchema, `[^${terminator}]`)?.replace(/^\^|\$$/g, '');
  if (itemPattern === undefined) return undefined;
  const literal = JSON.stringify(terminator);
  const patternCheck = generateMatch(`value.concat([""]).join(${literal})`, `((${itemPattern})${terminator})*`);
  // `join` converts an item of another type to a string, which then differs from the item.
  const typeCheck = `value.hasOnly(value.join(${literal}).split(${literal}).concat([""]))`;
  return `${patternCheck} && ${typeCheck}`;
}

function generateListConditions({ items, minItems = 0, maxItems }: JsonSchema, name: string): Condition[] {
  if (maxItems === undefined) throw new Error(`${name}: an array needs max()`);
  const itemSchema = items as JsonSchema;
  const listConditions = [
    { expression: `value is list && value.size() <= ${maxItems}` },
    ...(minItems > 0 ? [{ expression: `value.size() >= ${minItems}` }] : []),
  ];

  if (!items) return listConditions;

  const joinedCheck = generateJoinedItemsCheck(itemSchema);
  if (joinedCheck !== undefined) return [...listConditions, { expression: joinedCheck }];

  const itemConditions = Array.from({ length: Math.min(maxItems, MAX_CHECKED_ITEM_COUNT) }, (_, index) => {
    const condition = generateCondition(itemSchema, `value[${index}]`, `${name}Item`);
    if (index < minItems) return condition;
    return { ...condition, expression: `(value.size() <= ${index} || ${condition.expression})` };
  });
  return [...listConditions, ...itemConditions];
}

function generateOptionalFieldCondition(schema: JsonSchema, field: string, name: string): Condition {
  const validDefault = findValidDefault(schema);
  if (validDefault !== undefined) {
    return generateCondition(schema, `value.get("${field}", ${JSON.stringify(validDefault)})`, name);
  }
  const condition = generateCondition(schema, `value.${field}`, name);
  return { ...condition, expression: `("${field}" in value ? ${condition.expression} : true)` };
}

function generateMapConditions(
  { properties = {}, propertyNames, required = [] }: JsonSchema,
  name: string,
): Condition[] {
  const fields = (propertyNames as JsonSchema | undefined)?.enum ?? Object.keys(properties);
  if (fields.length === 0) throw new Error(`${name}: an object needs fixed keys`);

  const fieldConditions = Object.keys(properties)
    .filter((field) => field !== 'syncedAt')
    .map((field) => {
      const fieldSchema = properties[field] as JsonSchema;
      const fieldName = name + toPascalCase(field);
      // Reading a missing field fails, so a required field needs no presence check.
      return required.includes(field)
        ? generateCondition(fieldSchema, `value.${field}`, fieldName)
        : generateOptionalFieldCondition(fieldSchema, field, fieldName);
    });
  return [{ expression: `value.keys().hasOnly("${fields.join(' ')}".split(" "))` }, ...fieldConditions];
}

/** `value` is the expression to check, and `name` is the name of its function when it is a list or a map. */
function generateCondition(schema: JsonSchema, value: string, name: string): Condition {
  const isList = schema.type === 'array';
  if (!isList && schema.type !== 'object') return { expression: generateScalarCheck(schema, value, name) };

  const conditions = isList ? generateListConditions(schema, name) : generateMapConditions(schema, name);
  const body = conditions.map(({ expression }) => expression).join('\n    && ');
  const calledFunctions = conditions.flatMap(({ functions = [] }) => functions);
  return {
    expression: `${name}(${value})`,
    functions: [...calledFunctions, `function ${name}(value) {\n  return ${body};\n}`],
  };
}

export function getValidatorName(collection: string): string {
  return `isValid${toPascalCase(collection)}`;
}

/**
 * Returns the rules functions that check the fields, types and sizes of one record of `collection`.
 * A `refine` has no equivalent in rules and is skipped. `syncedAt` is allowed here and checked in rules/sync.rules.
 */
export function generateValidators(collection: string, recordSchema: z.ZodObject): string[] {
  const checkedSchema = selectCheckedSchema(recordSchema);
  const schema = { ...checkedSchema, properties: { ...checkedSchema.properties, syncedAt: {} } };
  return [...new Set(generateCondition(schema, 'value', getValidatorName(collection)).functions)];
}
