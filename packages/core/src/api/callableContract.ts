import type { z } from 'zod';

interface CallableContract {
  request: z.ZodObject;
  response: z.ZodObject;
  /** The refusals that only this callable has. */
  errorCodes: readonly string[];
}

/** The callables of one feature area, by function name. */
export type CallableContracts = Record<string, CallableContract>;
