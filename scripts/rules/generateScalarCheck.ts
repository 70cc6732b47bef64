import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** RE2 refuses a larger count in `{min,max}`. */
const MAX_REPETITION_COUNT = 1000;
const WORD_PATTERN = /^\w+$/;

export function generateMatch(value: string, pattern: string): string {
  return `${value}.matches(${JSON.stringify(pattern)})`;
}

/** Returns one RE2 pattern that accepts the same strings as `schema`, or undefined when there is none. */
export function getStringPattern(schema: JsonSchema, anyCharacter = '(?s:.)'): string | undefined {
  const { type, pattern, minLength = 0, maxLength } = schema;
  if (type !== 'string') return undefined;
  if (schema.enum)
    return schema.enum.every((option) => WORD_PATTERN.test(`${option}`)) ? schema.enum.join('|') : undefined;
  if (maxLength === undefined) return pattern;
  if (pattern !== undefined || maxLength > MAX_REPETITION_COUNT) return undefined;
  return `${anyCharacter}{${minLength},${maxLength}}`;
}

function generateLongStringCheck(
  { pattern, minLength = 0, maxLength }: JsonSchema,
  value: string,
  name: string,
): string {
  if (maxLength === undefined) throw new Error(`${name}: a string needs max() or regex()`);
  const typeCheck = pattern === undefined ? `${value} is string` : generateMatch(value, pattern);
  // zod counts code points, and `size()` counts UTF-16 units.
  return `${typeCheck} && ${value}.size() >= ${minLength} && ${value}.size() <= ${2 * maxLength}`;
}

function generateNumberCheck(schema: JsonSchema, value: string): string {
  const { minimum, exclusiveMinimum, maximum, exclusiveMaximum } = schema;
  const boundChecks = Object.entries({ '>=': minimum, '>': exclusiveMinimum, '<=': maximum, '<': exclusiveMaximum })
    // zod reports the safe-integer range for an integer without bounds of its own.
    .filter(([, bound]) => typeof bound === 'number' && Math.abs(bound) < Number.MAX_SAFE_INTEGER)
    .map(([operator, bound]) => `${value} ${operator} ${bound}`);
  return [`${value} is ${schema.type === 'integer' ? 'int' : 'number'}`, ...boundChecks].join(' && ');
}

/** Returns the rules expression that checks the expression `value`. `name` identifies the field in errors. */
export function generateScalarCheck(schema: JsonSchema, value: string, name: string): string {
  // `matches` fails on another type, so one call checks type, size and options.
  const pattern = getStringPattern(schema);
  if (pattern !== undefined) return generateMatch(value, pattern);

  if (schema.const !== undefined) return `${value} == ${JSON.stringify(schema.const)}`;
  if (schema.enum) return `${value} in ${JSON.stringify(schema.enum)}`;
  if (schema.type === 'boolean') return `${value} is bool`;
  if (schema.type === 'string') return generateLongStringCheck(schema, value, name);
  if (schema.type === 'integer' || schema.type === 'number') return generateNumberCheck(schema, value);
  throw new Error(`${name}: rules cannot be generated for the schema ${JSON.stringify(schema)}`);
}

/** Returns a value that `schema` accepts, where one is obvious. */
export function findValidDefault(schema: JsonSchema): unknown {
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'boolean') return false;
  return schema.type === 'string' && schema.pattern === undefined ? 'x'.repeat(schema.minLength ?? 0) : undefined;
}
