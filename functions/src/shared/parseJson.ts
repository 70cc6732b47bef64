import type { z } from 'zod';

/** Returns undefined when `text` is not JSON or `schema` refuses it. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
