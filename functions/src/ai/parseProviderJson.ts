import { ApiError } from '@safi/core/api';
import type { z } from 'zod';

export function parseProviderJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ApiError('aiInvalidReply', 'the reply is not JSON that matches its schema', { cause: error });
  }
}
