import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** RE2 refuses a larger count in `{min,max}`. */
const MAX_REPETITION_COUNT = 1000;

function generateMatch(value: string, pattern: string): string {
  return `${value}.matches(${JSON.stringify(pattern)})`;
}

function generateStringCheck({ pattern, minLength = 0, maxLength }: JsonSchema, value: string, name: string): string {
  if (pattern !== undefined && maxLength === undefined) return generateMatch(value, pattern);
  if (maxLength === undefined) throw new Error(`${name}: a string needs max() or regex()`);

  // A request may evaluate 1,000 expressions. `matches` fails on another type, so it checks type and size in one.
  if (pattern === undefined && maxLength <= MAX_REPETITION_COUNT) {
    return generateMatch(value, `(?s).{${minLength},${maxLength}}`);
  }
  const typeCheck = pattern === undefined ? `${value} is string` : generateMatch(value, pattern);
  return `${typeCheck} && ${value}.size() >= ${minLength} && ${value}.size() <= ${maxLength}`;
}

function generateNumberCheck(schema: JsonSchema, value: string): string {
  const { minimum, exclusiveMinimum, maximum, exclusiveMaximum } = schema;
  const boundChecks = Object.entries({ '>=': minimum, '>': exclusiveMinimum, '<=': maximum, '<': exclusiveMaximum })
    .filter(([, bound]) => typeof bound === 'number')
    .map(([operator, bound]) => `${value} ${operator} ${bound}`);
  return [`${value} is ${schema.type === 'integer' ? 'int' : 'number'}`, ...boundChecks].join(' && ');
}

/** Returns the rules expression that checks the expression `value`. `name` identifies the field in errors. */
export function generateScalarCheck(schema: JsonSchema, value: string, name: string): string {
  if (schema.const !== undefined) return `${value} == ${JSON.stringify(schema.const)}`;
  if (schema.enum) return `${value} in ${JSON.stringify(schema.enum)}`;
  if (schema.type === 'boolean') return `${value} is bool`;
  if (schema.type === 'string') return generateStringCheck(schema, value, name);
  if (schema.type === 'integer' || schema.type === 'number') return generateNumberCheck(schema, value);
  throw new Error(`${name}: rules cannot be generated for the schema ${JSON.stringify(schema)}`);
}
