import { z } from 'zod';

import { generateScalarCheck, type JsonSchema } from './generateScalarCheck';

/** A rules expression, with the source of the functions that it calls. */
interface Condition {
  expression: string;
  functions?: string[];
}

function toPascalCase(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Rules have no loops, so each index up to `maxItems` has its own condition. */
function generateListConditions({ items, minItems = 0, maxItems }: JsonSchema, name: string): Condition[] {
  if (maxItems === undefined) throw new Error(`${name}: an array needs max()`);

  const itemConditions = Array.from({ length: maxItems }, (_, index) => {
    const { expression, functions } = generateCondition(items as JsonSchema, `value[${index}]`, `${name}Item`);
    return { expression: `(size <= ${index} || ${expression})`, functions };
  });
  return [{ expression: `value is list && size >= ${minItems} && size <= ${maxItems}` }, ...itemConditions];
}

function generateMapConditions({ properties, required = [] }: JsonSchema, name: string): Condition[] {
  if (!properties) throw new Error(`${name}: an object needs fixed keys`);

  const checkedFields = Object.keys(properties).filter((field) => field !== 'syncedAt');
  const fieldConditions = checkedFields.map((field) => {
    const condition = generateCondition(properties[field] as JsonSchema, `value.${field}`, name + toPascalCase(field));
    // Reading a missing field fails, so a required field needs no presence check.
    if (required.includes(field)) return condition;
    return { ...condition, expression: `(!("${field}" in value) || ${condition.expression})` };
  });
  return [{ expression: `value.keys().hasOnly(${JSON.stringify(Object.keys(properties))})` }, ...fieldConditions];
}

/** `value` is the expression to check, and `name` is the name of its function when it is a list or a map. */
function generateCondition(schema: JsonSchema, value: string, name: string): Condition {
  const isList = schema.type === 'array';
  if (!isList && schema.type !== 'object') return { expression: generateScalarCheck(schema, value, name) };

  const conditions = isList ? generateListConditions(schema, name) : generateMapConditions(schema, name);
  const source = [
    `function ${name}(value) {`,
    ...(isList ? ['  let size = value.size();'] : []),
    `  return ${conditions.map(({ expression }) => expression).join('\n    && ')};`,
    '}',
  ].join('\n');
  const calledFunctions = conditions.flatMap(({ functions = [] }) => functions);
  return { expression: `${name}(${value})`, functions: [...calledFunctions, source] };
}

export function getValidatorName(collection: string): string {
  return `isValid${toPascalCase(collection)}`;
}

/**
 * Returns the rules functions that check the fields, types and sizes of one record of `collection`.
 * A `refine` has no equivalent in rules and is skipped. `syncedAt` is allowed here and checked in rules/sync.rules.
 */
export function generateValidators(collection: string, recordSchema: z.ZodObject): string[] {
  const schema = z.toJSONSchema(recordSchema.safeExtend({ syncedAt: z.unknown() })) as JsonSchema;
  return [...new Set(generateCondition(schema, 'value', getValidatorName(collection)).functions)];
}
